import { normalizeAzimuth, toDegrees, toRadians } from "../common";
import {
  computePlaneFromPole,
  convertVectorToLine,
  type LineAttitude,
  type PlaneAttitude,
} from "./attitude";
import {
  addVectors,
  computeCrossProduct,
  computeMagnitude,
  normalizeVector,
  scaleVector,
  type Vector3,
} from "./vector";

/** Vectors in device axes: x right, y to the top edge, z out of the screen. */
export interface SensorSample {
  /** Points to the ground, in g. */
  gravity: Vector3;
  /** In µT. */
  magneticField: Vector3;
}

/** One event of the orientation sensor, in the axes and units of `SensorSample`. */
export interface OrientationSample {
  /** From a monotonic clock with an arbitrary origin. */
  timestampMs: number;
  gravity: Vector3;
  /** Null when the magnetometer is missing or has stopped reporting. */
  magneticField: Vector3 | null;
  /** True when the operating system reports that the magnetometer needs calibration. */
  isCalibrationPoor: boolean;
}

/** The device axes as unit vectors in the frame x north, y east, z down. */
export interface DeviceFrame {
  xAxis: Vector3;
  yAxis: Vector3;
  zAxis: Vector3;
}

/** The sine of the smallest angle between gravity and the field that still defines north. */
const MIN_HORIZONTAL_FIELD_RATIO = 0.001;
/** Below this dip, in degrees, the down-slope direction on the screen is undefined. */
const MIN_DIRECTED_DIP = 0.01;

/** Returns false for the zero vector and for NaN or infinite components. */
export function hasDirection(vector: Vector3): boolean {
  const magnitude = computeMagnitude(vector);
  return Number.isFinite(magnitude) && magnitude > 0;
}

/**
 * Returns the device axes relative to true north, or null for a degenerate sample. `declination` is
 * in degrees, east positive.
 */
export function computeDeviceFrame(sample: SensorSample, declination: number): DeviceFrame | null {
  if (!hasDirection(sample.gravity) || !hasDirection(sample.magneticField)) return null;
  const down = normalizeVector(sample.gravity);
  const eastward = computeCrossProduct(down, normalizeVector(sample.magneticField));
  if (computeMagnitude(eastward) < MIN_HORIZONTAL_FIELD_RATIO) return null;

  const magneticEast = normalizeVector(eastward);
  const magneticNorth = computeCrossProduct(magneticEast, down);
  const north = addVectors(
    scaleVector(magneticNorth, Math.cos(toRadians(declination))),
    scaleVector(magneticEast, -Math.sin(toRadians(declination))),
  );
  const east = computeCrossProduct(down, north);
  return {
    xAxis: { x: north.x, y: east.x, z: down.x },
    yAxis: { x: north.y, y: east.y, z: down.y },
    zAxis: { x: north.z, y: east.z, z: down.z },
  };
}

/** Returns the plane perpendicular to `normal` (x north, y east, z down; either sense). */
export function computePlaneFromNormal(normal: Vector3): PlaneAttitude {
  return computePlaneFromPole(convertVectorToLine(normal));
}

/** Returns the plane of the screen, whichever face is up, or null for a degenerate sample. */
export function computePlaneAttitude(
  sample: SensorSample,
  declination: number,
): PlaneAttitude | null {
  const frame = computeDeviceFrame(sample, declination);
  return frame && computePlaneFromNormal(frame.zAxis);
}

/** Returns the line of the long axis, whichever end is up, or null for a degenerate sample. */
export function computeLineAttitude(
  sample: SensorSample,
  declination: number,
): LineAttitude | null {
  const frame = computeDeviceFrame(sample, declination);
  return frame && convertVectorToLine(frame.yAxis);
}

/** Returns the dip of the screen and the plunge of the long axis, which need no magnetometer. */
export function computeTilt(gravity: Vector3): { dip: number; plunge: number } {
  const { x, y, z } = gravity;
  return {
    dip: toDegrees(Math.atan2(Math.hypot(x, y), Math.abs(z))),
    plunge: toDegrees(Math.atan2(Math.abs(y), Math.hypot(x, z))),
  };
}

/** Returns the azimuth that the top edge points to, in degrees. */
export function computeTopEdgeAzimuth(frame: DeviceFrame): number {
  return normalizeAzimuth(toDegrees(Math.atan2(frame.yAxis.y, frame.yAxis.x)));
}

/**
 * Returns the azimuth to draw at the top of a dial that lies in the plane of the screen, so that
 * the dip direction on the dial points down the real slope. Defined for an upright phone too.
 */
export function computeDialAzimuth(frame: DeviceFrame): number {
  const plane = computePlaneFromNormal(frame.zAxis);
  if (plane.dip < MIN_DIRECTED_DIP) return computeTopEdgeAzimuth(frame);
  const downSlopeScreenAngle = toDegrees(Math.atan2(frame.xAxis.z, frame.yAxis.z));
  return normalizeAzimuth(plane.dipDir - downSlopeScreenAngle);
}
