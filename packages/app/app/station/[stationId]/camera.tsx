import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CameraScreen } from "../../../src/components/photo/camera/CameraScreen";

export default function CameraRoute(): ReactElement {
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return (
    <>
      {/* Dragging the zoom slider must not trigger the iOS back gesture. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <CameraScreen stationId={stationId} />
    </>
  );
}
