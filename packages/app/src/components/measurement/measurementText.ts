import {
  computeRake,
  computeStrike,
  formatAzimuth,
  formatInclination,
  formatPlaneAttitude,
  STRUCTURE_STYLES,
  type AttitudeNotation,
  type Measurement,
  type PlaneMeasurement,
} from "@pendage/shared";

/** "Bedding, overturned", "Fault, normal" or "Foliation · S1". */
export function formatStructureName(measurement: Measurement): string {
  const { structureType, label, isOverturned, slipSense } = measurement;
  const qualifier = isOverturned ? "overturned" : slipSense;
  const typeLabel = STRUCTURE_STYLES[structureType].label;
  return [qualifier ? `${typeLabel}, ${qualifier}` : typeLabel, label].filter(Boolean).join(" · ");
}

/** Returns the angle that the attitude in `notation` does not show, or null. */
function formatComplement(
  measurement: Measurement,
  parentPlane: PlaneMeasurement | null,
  notation: AttitudeNotation,
): string | null {
  if (measurement.kind === "plane") {
    return notation === "dipDirectionDip"
      ? `strike ${formatAzimuth(computeStrike(measurement))}°`
      : `dips to ${formatAzimuth(measurement.dipDir)}°`;
  }
  if (!parentPlane) return null;
  const rake = formatInclination(computeRake(parentPlane, measurement));
  return `rake ${rake}° on ${formatPlaneAttitude(parentPlane, notation)}`;
}

/** "Bedding · strike 028°" or "Slickenline · rake 40° on 118/62 · entered manually". */
export function formatMeasurementSummary(
  measurement: Measurement,
  parentPlane: PlaneMeasurement | null,
  notation: AttitudeNotation,
): string {
  return [
    formatStructureName(measurement),
    formatComplement(measurement, parentPlane, notation),
    measurement.source === "manual" && "entered manually",
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Formats the bound of a lock window's scatter, rounded up to 0.1°: 0.21 is "0.3°". */
export function formatDeviation(angularDeviation: number): string {
  return `${(Math.max(Math.ceil(angularDeviation * 10), 1) / 10).toFixed(1)}°`;
}
