import { toRadians } from "../common";
import type { LineAttitude, Vector3 } from "../orientation";
import type { NetType } from "../schemas";

/** A point on the unit net: x east, y north, and the primitive circle at radius 1. */
export interface NetPoint {
  x: number;
  y: number;
}

/** Returns the plot radius of a direction that is `polarAngle` radians from straight down. */
export function computeNetRadius(polarAngle: number, netType: NetType): number {
  return netType === "schmidt" ? Math.SQRT2 * Math.sin(polarAngle / 2) : Math.tan(polarAngle / 2);
}

/** Projects the lower-hemisphere `line` on a Schmidt (equal-area) or Wulff (equal-angle) net. */
export function projectLine(line: LineAttitude, netType: NetType): NetPoint {
  const radius = computeNetRadius(toRadians(90 - line.plunge), netType);
  const trend = toRadians(line.trend);
  return { x: radius * Math.sin(trend), y: radius * Math.cos(trend) };
}

/** Projects a unit `vector` (x north, y east, z down). An upward one falls outside the circle. */
export function projectVector(vector: Vector3, netType: NetType): NetPoint {
  const divisor = netType === "schmidt" ? Math.sqrt(1 + vector.z) : 1 + vector.z;
  return { x: vector.y / divisor, y: vector.x / divisor };
}

/** The inverse of `projectVector`. On a Schmidt net, `point` must be within radius √2. */
export function unprojectPoint(point: NetPoint, netType: NetType): Vector3 {
  const squaredRadius = point.x * point.x + point.y * point.y;
  const z = netType === "schmidt" ? 1 - squaredRadius : (1 - squaredRadius) / (1 + squaredRadius);
  const factor = netType === "schmidt" ? Math.sqrt(1 + z) : 1 + z;
  return { x: point.y * factor, y: point.x * factor, z };
}
