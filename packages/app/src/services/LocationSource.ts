import type { PermissionState } from "./PermissionState";

export interface PositionFix {
  lat: number;
  lon: number;
  /** Metres above sea level on both platforms. */
  alt: number | null;
  accuracyM: number | null;
  /** When the fix was measured, in milliseconds since the Unix epoch. */
  timestampMs: number;
}

export interface LocationSource {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Returns false when location is switched off for the whole phone. */
  isEnabled(): Promise<boolean>;
  /** Reports fixes until the returned function is called. The first can be an old cached one. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: () => void): () => void;
}
