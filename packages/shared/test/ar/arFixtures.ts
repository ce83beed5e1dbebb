import type { ArLayout, ArStation } from "../../src/ar";
import { toRadians } from "../../src/common";
import { addVectors, scaleVector, type DeviceFrame, type Vector3 } from "../../src/orientation";

export const LAYOUT: ArLayout = {
  viewport: { width: 390, height: 800 },
  bounds: { x: 8, y: 100, width: 374, height: 600 },
  labelSize: { width: 150, height: 52 },
  arrowSize: { width: 100, height: 48 },
};

/** Returns the north-east-down unit vector at `bearing`, `elevation` degrees above the horizon. */
export function buildDirection(bearing: number, elevation = 0): Vector3 {
  const horizontal = Math.cos(toRadians(elevation));
  return {
    x: horizontal * Math.cos(toRadians(bearing)),
    y: horizontal * Math.sin(toRadians(bearing)),
    z: -Math.sin(toRadians(elevation)),
  };
}

/** Returns the frame of a phone whose back camera faces `heading`; `roll` is clockwise. */
export function buildFrame({ heading = 0, pitch = 0, roll = 0 }): DeviceFrame {
  const right = buildDirection(heading + 90);
  const up = buildDirection(heading, pitch + 90);
  const cosine = Math.cos(toRadians(roll));
  const sine = Math.sin(toRadians(roll));
  return {
    xAxis: addVectors(scaleVector(right, cosine), scaleVector(up, -sine)),
    yAxis: addVectors(scaleVector(right, sine), scaleVector(up, cosine)),
    zAxis: scaleVector(buildDirection(heading, pitch), -1),
  };
}

/** Returns a station on the equator, `eastM` metres from longitude 0. One degree is 111,319.49 m. */
export function buildStationEast(
  code: string,
  eastM: number,
  alt: number | null = null,
): ArStation {
  return { id: code, code, name: null, lat: 0, lon: eastM / 111_319.49, alt };
}
