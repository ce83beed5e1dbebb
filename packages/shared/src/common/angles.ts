export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns `degrees` in [0, 360). A value already in that range is returned unchanged. */
export function normalizeAzimuth(degrees: number): number {
  if (degrees > 0 && degrees < 360) return degrees;
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest signed rotation from `from` to `to`, in degrees in [-180, 180). */
export function computeAzimuthDelta(from: number, to: number): number {
  return normalizeAzimuth(to - from + 180) - 180;
}

/** Formats an azimuth as three digits: 5 is "005" and 359.96 is "000". */
export function formatAzimuth(degrees: number): string {
  return String(Math.round(normalizeAzimuth(degrees)) % 360).padStart(3, "0");
}
