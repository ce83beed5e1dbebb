import { Camera as ExpoCamera } from "expo-camera";
import type { Camera } from "../services/Camera";
import { convertPermission } from "./convertPermission";

export function createDeviceCamera(): Camera {
  return {
    getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  };
}
