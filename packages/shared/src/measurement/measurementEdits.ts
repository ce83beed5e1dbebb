import { normalizeAzimuth } from "../common";
import {
  computeGeomagneticField,
  computeLineFromRake,
  computeRake,
  type GeodeticPosition,
  type PlaneAttitude,
} from "../orientation";
import type { LineMeasurement, Measurement, PlaneMeasurement } from "../schemas";

/** Returns the plane of `measurements` that `measurement` lies on, or null. */
export function findParentPlane(
  measurement: Pick<Measurement, "parentMeasurementId">,
  measurements: readonly Measurement[],
): PlaneMeasurement | null {
  const parent = measurements.find(({ id }) => id === measurement.parentMeasurementId);
  return parent?.kind === "plane" ? parent : null;
}

export function selectLinkedLines(
  planeId: string,
  measurements: readonly Measurement[],
): LineMeasurement[] {
  return measurements
    .filter((measurement) => measurement.kind === "line")
    .filter((line) => line.parentMeasurementId === planeId);
}

/** Returns `line` on `newPlane`, at the rake that it had on `oldPlane`. */
export function moveLineToPlane(
  line: LineMeasurement,
  oldPlane: PlaneAttitude,
  newPlane: PlaneAttitude,
): LineMeasurement {
  return { ...line, ...computeLineFromRake(newPlane, computeRake(oldPlane, line)) };
}

function rotateMeasurement(measurement: Measurement, degrees: number): Measurement {
  return measurement.kind === "plane"
    ? { ...measurement, dipDir: normalizeAzimuth(measurement.dipDir + degrees) }
    : { ...measurement, trend: normalizeAzimuth(measurement.trend + degrees) };
}

/**
 * Replaces each unverified declination by the model's value at `position` on the day of the
 * reading. A line turns with its plane. Returns only the measurements that change.
 */
export function correctDeclinations(
  measurements: readonly Measurement[],
  position: GeodeticPosition,
): Measurement[] {
  return measurements.flatMap((measurement) => {
    const reading = findParentPlane(measurement, measurements) ?? measurement;
    if (reading.isDeclinationVerified) return [];
    const { declination } = computeGeomagneticField(position, new Date(reading.takenAt));
    return {
      ...rotateMeasurement(measurement, declination - reading.declinationApplied),
      declinationApplied: measurement.source === "sensor" ? declination : 0,
      isDeclinationVerified: true,
    };
  });
}
