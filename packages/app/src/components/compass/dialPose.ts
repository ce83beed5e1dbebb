import {
  computeAzimuthDelta,
  computeDialAzimuth,
  computeTilt,
  computeTopEdgeAzimuth,
  normalizeVector,
  toDegrees,
  type CompassMode,
  type DeviceFrame,
  type Placement,
  type Vector3,
} from "@pendage/shared";

/**
 * The positions of the scale, the symbols and the bubble. Azimuths are in degrees and accumulate past 360, so that an
 * animation between two poses takes the short way through north.
 */
export type DialPose = Record<
  "topAzimuth" | "dipDir" | "dip" | "trend" | "bubbleX" | "bubbleY",
  number
>;

export const INITIAL_DIAL_POSE: DialPose = {
  topAzimuth: 0,
  dipDir: 90,
  dip: 0,
  trend: 0,
  bubbleX: 0,
  bubbleY: 0,
};

/** The sine of the tilt at which the bubble touches its rim: about 10°. */
const BUBBLE_RANGE = 0.17;

function unwrapAzimuth(previousAzimuth: number, azimuth: number): number {
  return previousAzimuth + computeAzimuthDelta(previousAzimuth, azimuth);
}

/** Returns the bubble's offset in the unit disc, x right and y down. It moves to the high side. */
function computeBubbleOffset(gravity: Vector3): Pick<DialPose, "bubbleX" | "bubbleY"> {
  const { x, y } = normalizeVector(gravity);
  const divisor = Math.max(Math.hypot(x, y), BUBBLE_RANGE);
  return { bubbleX: -x / divisor, bubbleY: y / divisor };
}

interface CompassPoseInput {
  mode: CompassMode;
  /** Relative to magnetic north. */
  frame: DeviceFrame;
  declination: number;
  /** The locked placement, or else the live one. */
  placement: Placement;
}

export function computeCompassPose(previousPose: DialPose, input: CompassPoseInput): DialPose {
  const { frame, placement } = input;
  const magneticTopAzimuth =
    input.mode === "line" ? computeTopEdgeAzimuth(frame) : computeDialAzimuth(frame);
  return {
    ...computeBubbleOffset({ x: frame.xAxis.z, y: frame.yAxis.z, z: frame.zAxis.z }),
    topAzimuth: unwrapAzimuth(previousPose.topAzimuth, magneticTopAzimuth + input.declination),
    dipDir: unwrapAzimuth(previousPose.dipDir, placement.plane.dipDir),
    dip: placement.plane.dip,
    trend: unwrapAzimuth(previousPose.trend, placement.line.trend),
  };
}

/** With no north, the dial stays upright and its arrows point down the slope of the screen. */
export function computeClinometerPose(previousPose: DialPose, gravity: Vector3): DialPose {
  return {
    ...computeBubbleOffset(gravity),
    topAzimuth: unwrapAzimuth(previousPose.topAzimuth, 0),
    dipDir: unwrapAzimuth(previousPose.dipDir, toDegrees(Math.atan2(gravity.x, gravity.y))),
    dip: computeTilt(gravity).dip,
    trend: unwrapAzimuth(previousPose.trend, gravity.y < 0 ? 180 : 0),
  };
}
