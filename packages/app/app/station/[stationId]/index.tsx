import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StationScreen } from "../../../src/components/station/StationScreen";

export default function StationRoute(): ReactElement {
  const { stationId, isNew } = useLocalSearchParams<{ stationId: string; isNew?: string }>();
  return <StationScreen stationId={stationId} isNew={isNew === "true"} />;
}
