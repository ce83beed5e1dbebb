import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import type { CameraPreviewProps } from "../services/Camera";

/**
 * Android magnifies by `zoom` times the lens's maximum, about 10. iOS raises its maximum, which
 * can exceed 100, to the power `zoom`, so half of that range gives a similar limit.
 */
const MAX_NATIVE_ZOOM = Platform.OS === "ios" ? 0.5 : 1;

export function DeviceCameraPreview({
  ref,
  flashMode = "off",
  zoom = 0,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.95 });
      if (!picture) throw new Error("takePictureAsync returned no picture");
      return picture.uri;
    },
  }));

  // No `ratio`: on Android it would letterbox the feed, and the AR projection assumes a crop.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={flashMode}
      zoom={zoom * MAX_NATIVE_ZOOM}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
