import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ArScreen } from "../../src/components/ar/ArScreen";

export default function ArRoute(): ReactElement {
  const { projectId, stationId } = useLocalSearchParams<{
    projectId: string;
    stationId?: string;
  }>();
  return <ArScreen projectId={projectId} focusedStationId={stationId} />;
}
