import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StationListScreen } from "../../../src/components/station/StationListScreen";

export default function StationListRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <StationListScreen projectId={projectId} />;
}
