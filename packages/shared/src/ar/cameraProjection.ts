import type { Point, Size } from "../annotation";
import { normalizeAzimuth, toDegrees, toRadians } from "../common";
import { computeDotProduct, type DeviceFrame, type Vector3 } from "../orientation";

/** A typical main lens, in degrees along the long side. expo-camera does not report its own. */
const CAMERA_FIELD_OF_VIEW = 65;
const SENSOR_ASPECT_RATIO = 4 / 3;

/** Returns the focal length, in points, of a portrait feed that is cropped to fill `viewport`. */
export function computeFocalLength(viewport: Size): number {
  const feedHeight = Math.max(viewport.height, viewport.width * SENSOR_ASPECT_RATIO);
  return feedHeight / 2 / Math.tan(toRadians(CAMERA_FIELD_OF_VIEW / 2));
}

/** Converts a north-east-down vector to camera axes: x right, y down, z along the line of sight. */
function convertToCameraAxes(direction: Vector3, frame: DeviceFrame): Vector3 {
  return {
    x: computeDotProduct(direction, frame.xAxis),
    y: -computeDotProduct(direction, frame.yAxis),
    z: -computeDotProduct(direction, frame.zAxis),
  };
}

/**
 * Returns the point of `viewport` at which the back camera sees `direction`. The point can lie
 * outside the viewport. Returns null for a direction behind the camera.
 */
export function projectDirection(
  direction: Vector3,
  frame: DeviceFrame,
  viewport: Size,
): Point | null {
  const { x, y, z } = convertToCameraAxes(direction, frame);
  if (z <= 0) return null;
  const scale = computeFocalLength(viewport) / z;
  return { x: viewport.width / 2 + x * scale, y: viewport.height / 2 + y * scale };
}

/**
 * Returns the screen direction in which to turn towards `direction`, in degrees clockwise from
 * the right. A target behind the user gives left or right, not up and over.
 */
export function computeTurnAngle(direction: Vector3, frame: DeviceFrame): number {
  const { x, y, z } = convertToCameraAxes(direction, frame);
  return toDegrees(Math.atan2(Math.atan2(y, Math.hypot(x, z)), Math.atan2(x, z)));
}

/** Returns the line of sight: `heading` from true north and `pitch` above the horizon, in degrees. */
export function computeCameraAim({ zAxis }: DeviceFrame): { heading: number; pitch: number } {
  return {
    heading: normalizeAzimuth(toDegrees(Math.atan2(-zAxis.y, -zAxis.x))),
    pitch: toDegrees(Math.atan2(zAxis.z, Math.hypot(zAxis.x, zAxis.y))),
  };
}
