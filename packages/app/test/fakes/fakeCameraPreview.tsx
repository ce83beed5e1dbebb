import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from "react";
import { View } from "react-native";
import type { CameraPreviewProps } from "../../src/services/Camera";
import type { FakeCamera } from "./fakeCamera";

/** Returns a preview that draws nothing and exposes its settings as its accessibility value. */
export function createFakeCameraPreview(camera: FakeCamera): ComponentType<CameraPreviewProps> {
  return function FakeCameraPreview({ ref, flashMode, zoom, onReady, onError }) {
    const reportStart = useEffectEvent(() => {
      if (camera.store.getState().isAvailable) onReady?.();
      else onError(new Error("Camera is in use by another app"));
    });
    useEffect(() => reportStart(), []);
    useImperativeHandle(ref, () => ({ takePicture: async () => "fake://camera/picture.jpg" }));
    return <View testID="camera-preview" aria-valuetext={`flash ${flashMode}, zoom ${zoom}`} />;
  };
}
