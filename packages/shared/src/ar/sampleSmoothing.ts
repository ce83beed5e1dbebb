import { addVectors, scaleVector, type SensorSample, type Vector3 } from "../orientation";

const SMOOTHING_TIME_CONSTANT_MS = 120;

export type TimedSample = SensorSample & { timestampMs: number };

/**
 * Applies an exponential low-pass filter. It averages vectors, not angles, so it has no
 * discontinuity at north, and it weighs by elapsed time, so the sensor's rate does not matter.
 */
export function smoothTimedSample(previous: TimedSample | null, next: TimedSample): TimedSample {
  if (!previous || next.timestampMs < previous.timestampMs) return next;
  const decay = Math.exp((previous.timestampMs - next.timestampMs) / SMOOTHING_TIME_CONSTANT_MS);
  const blendVectors = (previousVector: Vector3, nextVector: Vector3): Vector3 =>
    addVectors(scaleVector(previousVector, decay), scaleVector(nextVector, 1 - decay));
  return {
    timestampMs: next.timestampMs,
    gravity: blendVectors(previous.gravity, next.gravity),
    magneticField: blendVectors(previous.magneticField, next.magneticField),
  };
}
