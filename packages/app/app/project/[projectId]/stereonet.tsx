import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StereonetScreen } from "../../../src/components/stereonet/StereonetScreen";

export default function StereonetRoute(): ReactElement {
  const { projectId, stationId } = useLocalSearchParams<{
    projectId: string;
    stationId?: string;
  }>();
  return <StereonetScreen projectId={projectId} stationId={stationId} />;
}
