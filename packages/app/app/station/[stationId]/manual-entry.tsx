import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ManualEntryScreen } from "../../../src/components/measurement/ManualEntryScreen";

export default function ManualEntryRoute(): ReactElement {
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return <ManualEntryScreen stationId={stationId} />;
}
