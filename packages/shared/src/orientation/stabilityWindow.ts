import { computeAxisAngle } from "./attitude";
import type { DeviceFrame } from "./sensorSample";
import { addVectors, normalizeVector, type Vector3 } from "./vector";

export const COMPASS_MODES = ["plane", "line", "planeAndLine"] as const;
export type CompassMode = (typeof COMPASS_MODES)[number];

/** The two device axes that a reading uses: z is the plane's normal and y is the line. */
export type MeasuredAxes = Pick<DeviceFrame, "yAxis" | "zAxis">;
export type TimedAxes = MeasuredAxes & { timestampMs: number };

export const LOCK_DURATION_MS = 1500;
/** In degrees from the window's mean. */
const MAX_DEVIATION = 1;

/** Returns the largest angle between the axes of `a` and `b` that `mode` measures, in degrees. */
export function computeAxesSeparation(a: MeasuredAxes, b: MeasuredAxes, mode: CompassMode): number {
  return Math.max(
    mode === "line" ? 0 : computeAxisAngle(a.zAxis, b.zAxis),
    mode === "plane" ? 0 : computeAxisAngle(a.yAxis, b.yAxis),
  );
}

function computeMeanDirection(vectors: readonly Vector3[]): Vector3 {
  return normalizeVector(vectors.reduce(addVectors));
}

/** Device axes are directed, so their sum stays valid through north and through the vertical. */
export function computeMeanAxes(entries: readonly MeasuredAxes[]): MeasuredAxes {
  return {
    yAxis: computeMeanDirection(entries.map((entry) => entry.yAxis)),
    zAxis: computeMeanDirection(entries.map((entry) => entry.zAxis)),
  };
}

/** Returns the largest angle between an entry and the mean of `entries`, in degrees. */
export function computeMaxDeviation(entries: readonly MeasuredAxes[], mode: CompassMode): number {
  const meanAxes = computeMeanAxes(entries);
  return Math.max(...entries.map((entry) => computeAxesSeparation(entry, meanAxes, mode)));
}

export function getWindowDurationMs(entries: readonly { timestampMs: number }[]): number {
  return (entries.at(-1)?.timestampMs ?? 0) - (entries[0]?.timestampMs ?? 0);
}

/**
 * Appends `entry`, then drops the oldest entries until the rest are within 1° of their mean and
 * span no more than a lock needs.
 */
export function appendToStableWindow(
  stableWindow: readonly TimedAxes[],
  entry: TimedAxes,
  mode: CompassMode,
): TimedAxes[] {
  const entries = [...stableWindow, entry];
  while (getWindowDurationMs(entries.slice(1)) >= LOCK_DURATION_MS) entries.shift();
  while (computeMaxDeviation(entries, mode) > MAX_DEVIATION) entries.shift();
  return entries;
}
