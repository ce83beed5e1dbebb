import {
  formatAltitude,
  formatAzimuth,
  formatCompassPoint,
  formatDistance,
  type ArTarget,
  type LengthUnit,
} from "@pendage/shared";

/** Smaller height differences are within the error of two GPS altitudes. */
const MIN_STATED_HEIGHT_M = 5;

/** Formats the distance and bearing of a target: "240 m · 045°". */
export function formatTargetRange(target: ArTarget, lengthUnit: LengthUnit): string {
  return `${formatDistance(target.distanceM, lengthUnit)} · ${formatAzimuth(target.bearing)}°`;
}

/** Formats the way to a target in full: "240 m · 045° NE · 12 m above". */
export function formatTargetRoute(target: ArTarget, lengthUnit: LengthUnit): string {
  const route = `${formatTargetRange(target, lengthUnit)} ${formatCompassPoint(target.bearing)}`;
  const heightM = target.heightDifferenceM ?? 0;
  if (Math.abs(heightM) < MIN_STATED_HEIGHT_M) return route;
  return `${route} · ${formatAltitude(Math.abs(heightM), lengthUnit)} ${heightM > 0 ? "above" : "below"}`;
}

export const AR_RANGE_LABELS: Record<LengthUnit, string> = { metres: "2 km", feet: "1.2 mi" };
