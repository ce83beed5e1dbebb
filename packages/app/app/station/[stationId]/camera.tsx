import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CameraScreen } from "../../../src/components/photo/camera/CameraScreen";

export default function CameraRoute(): ReactElement {
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return <CameraScreen stationId={stationId} />;
}
