import type { Ref } from "react";
import type { PermissionState } from "./PermissionState";

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export type FlashMode = "off" | "auto" | "on";

export interface CameraHandle {
  /** Returns the URI of a temporary image file. Call it after `onReady`, one call at a time. */
  takePicture(): Promise<string>;
}

/** The back camera's 4:3 feed, cropped to fill its parent. The camera runs while it is mounted. */
export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  flashMode?: FlashMode;
  /** From 0 (the main lens, not zoomed) to 1. */
  zoom?: number;
  onReady?: () => void;
  onError: (error: Error) => void;
}
