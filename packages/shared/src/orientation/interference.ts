import { toDegrees } from "../common";
import type { GeomagneticField } from "./geomagneticField";
import type { SensorSample } from "./sensorSample";
import { computeCrossProduct, computeDotProduct, computeMagnitude } from "./vector";

/** The properties of the measured field that do not depend on how the phone is turned. */
export interface MeasuredField {
  /** In µT. */
  intensity: number;
  /** Degrees below the horizontal. */
  inclination: number;
  isCalibrationPoor: boolean;
}

export type InterferenceCause = "intensity" | "inclination" | "calibration";

const MAX_INTENSITY_ERROR_RATIO = 0.1;
const MAX_INCLINATION_ERROR = 5;
/** The range of the field at the Earth's surface, in µT, for use when there is no position. */
const EARTH_INTENSITY_RANGE = { minimum: 22, maximum: 67 };

/** Returns the mean field of `samples`, which must not be empty. */
export function computeMeasuredField(
  samples: readonly (SensorSample & { isCalibrationPoor: boolean })[],
): MeasuredField {
  let intensitySum = 0;
  let inclinationSum = 0;
  for (const { gravity, magneticField } of samples) {
    const horizontalComponent = computeMagnitude(computeCrossProduct(gravity, magneticField));
    intensitySum += computeMagnitude(magneticField);
    inclinationSum += Math.atan2(computeDotProduct(gravity, magneticField), horizontalComponent);
  }
  return {
    intensity: intensitySum / samples.length,
    inclination: toDegrees(inclinationSum / samples.length),
    isCalibrationPoor: samples.some((sample) => sample.isCalibrationPoor),
  };
}

/**
 * Returns why `measuredField` is suspect, or null. Null does not prove a reading accurate: a
 * disturbance across the field turns north while barely changing intensity and inclination.
 */
export function detectInterference(
  measuredField: MeasuredField,
  modelField: GeomagneticField | null,
): InterferenceCause | null {
  const { intensity, inclination, isCalibrationPoor } = measuredField;
  const minimum = modelField?.intensity ?? EARTH_INTENSITY_RANGE.minimum;
  const maximum = modelField?.intensity ?? EARTH_INTENSITY_RANGE.maximum;
  if (
    intensity < minimum * (1 - MAX_INTENSITY_ERROR_RATIO) ||
    intensity > maximum * (1 + MAX_INTENSITY_ERROR_RATIO)
  ) {
    return "intensity";
  }
  if (modelField && Math.abs(inclination - modelField.inclination) > MAX_INCLINATION_ERROR) {
    return "inclination";
  }
  return isCalibrationPoor ? "calibration" : null;
}
