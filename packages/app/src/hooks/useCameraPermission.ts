import { useEffect, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import type { PermissionState } from "../services/PermissionState";
import { useIsScreenActive } from "./useIsScreenActive";

interface CameraPermission {
  /** Null until it has been read. */
  permission: PermissionState | null;
  requestPermission: () => void;
}

/** Prompts on first use, and reads the permission again on return from the phone's Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const isScreenActive = useIsScreenActive();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (!isScreenActive) return;
    void camera
      .getPermission()
      .then((current) => (current === "undetermined" ? camera.requestPermission() : current))
      .then(setPermission);
  }, [camera, isScreenActive]);

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission),
  };
}
