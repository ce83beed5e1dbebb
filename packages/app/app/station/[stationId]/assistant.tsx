import { ASSISTANT_KINDS } from "@pendage/shared";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AssistantScreen } from "../../../src/components/assistant/AssistantScreen";

export default function AssistantRoute(): ReactElement {
  const params = useLocalSearchParams<{ stationId: string; kind?: string }>();
  const kind = ASSISTANT_KINDS.find((candidate) => candidate === params.kind) ?? "description";
  return <AssistantScreen stationId={params.stationId} kind={kind} />;
}
