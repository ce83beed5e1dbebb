import { formatInteger } from "../common";
import type { LengthUnit } from "../schemas/settings";

export const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

/** Formats a height or an accuracy in whole metres or feet: "412 m", "1,352 ft". */
export function formatAltitude(lengthM: number, lengthUnit: LengthUnit): string {
  return lengthUnit === "metres"
    ? `${formatInteger(lengthM)} m`
    : `${formatInteger(lengthM / METRES_PER_FOOT)} ft`;
}

/** Formats a ground distance: "240 m", "1.2 km", "34 km"; "790 ft", "0.7 mi". */
export function formatDistance(distanceM: number, lengthUnit: LengthUnit): string {
  const isMetric = lengthUnit === "metres";
  const shortValue = isMetric ? distanceM : distanceM / METRES_PER_FOOT;
  if (Math.round(shortValue) < 1000) return formatAltitude(distanceM, lengthUnit);

  const longValue = distanceM / (isMetric ? 1000 : METRES_PER_MILE);
  const digits = longValue < 9.95 ? longValue.toFixed(1) : formatInteger(longValue);
  return `${digits} ${isMetric ? "km" : "mi"}`;
}
