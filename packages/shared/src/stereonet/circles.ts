import { clampNumber, toRadians } from "../common";
import {
  computePole,
  convertLineToVector,
  type LineAttitude,
  type PlaneAttitude,
} from "../orientation";
import type { NetType } from "../schemas";
import { projectVector, type NetPoint } from "./projection";

const SEGMENTS_PER_HALF_TURN = 36;
const HORIZON_TOLERANCE = 1e-9;

/**
 * Returns the lower-hemisphere arc of the circle `coneAngle` degrees from `axis`, or an empty list
 * when the whole circle is above the horizon. `coneAngle` is in (0, 180).
 */
function computeLowerArc(axis: LineAttitude, coneAngle: number, netType: NetType): NetPoint[] {
  const center = convertLineToVector(axis);
  const steepest = convertLineToVector({ trend: axis.trend + 180, plunge: 90 - axis.plunge });
  const level = convertLineToVector({ trend: axis.trend + 90, plunge: 0 });
  const cosine = Math.cos(toRadians(coneAngle));
  const sine = Math.sin(toRadians(coneAngle));

  // Along the circle, z = centerDepth + depthAmplitude * cos(phase). The arc is where z >= 0.
  const centerDepth = cosine * center.z;
  const depthAmplitude = sine * steepest.z;
  if (centerDepth + depthAmplitude < -HORIZON_TOLERANCE) return [];
  const maxPhase =
    depthAmplitude < HORIZON_TOLERANCE
      ? Math.PI
      : Math.acos(clampNumber(-centerDepth / depthAmplitude, -1, 1));

  const segmentCount = Math.max(2, Math.round((2 * maxPhase * SEGMENTS_PER_HALF_TURN) / Math.PI));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const phase = maxPhase * ((2 * index) / segmentCount - 1);
    const steepestWeight = sine * Math.cos(phase);
    const levelWeight = sine * Math.sin(phase);
    const vector = {
      x: cosine * center.x + steepestWeight * steepest.x + levelWeight * level.x,
      y: cosine * center.y + steepestWeight * steepest.y + levelWeight * level.y,
      z: cosine * center.z + steepestWeight * steepest.z,
    };
    return projectVector(vector, netType);
  });
}

/** Returns the trace of `plane` from strike to strike. A horizontal plane is the primitive circle. */
export function computeGreatCircle(plane: PlaneAttitude, netType: NetType): NetPoint[] {
  return computeLowerArc(computePole(plane), 90, netType);
}

/**
 * Returns the trace of the double cone `coneAngle` degrees around `axis`: one closed curve, or two
 * arcs on opposite sides of the net when the cone crosses the horizon.
 */
export function computeSmallCircle(
  axis: LineAttitude,
  coneAngle: number,
  netType: NetType,
): NetPoint[][] {
  return [coneAngle, 180 - coneAngle]
    .map((angle) => computeLowerArc(axis, angle, netType))
    .filter((arc) => arc.length > 0);
}

/** Returns the great and small circles of an equatorial net, every 10°. */
export function computeNetGrid(netType: NetType): NetPoint[][] {
  const north = { trend: 0, plunge: 0 };
  const curves = [0, 90].map((dipDir) => computeGreatCircle({ dipDir, dip: 90 }, netType));
  for (let angle = 10; angle < 90; angle += 10) {
    curves.push(
      computeGreatCircle({ dipDir: 90, dip: angle }, netType),
      computeGreatCircle({ dipDir: 270, dip: angle }, netType),
      ...computeSmallCircle(north, angle, netType),
    );
  }
  return curves;
}
