// The forward model of the sensors. It shares no code with the inverse in src/orientation.
import type { GeomagneticField, SensorSample, Vector3 } from "../../src";

/** A phone lying on a plane. Angles are in degrees, relative to true north. */
export interface PhonePose {
  dipDir: number;
  /** Over 90 is an overhang. */
  dip: number;
  /** The angle in the plane from the right-hand strike to the top edge: 90 points down the dip. */
  topEdgeRake: number;
  isFaceDown: boolean;
}

const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number) => Math.cos((degrees * Math.PI) / 180);

/** Expresses the vector of `length` along `trend` and `plunge` in the axes of the phone. */
function convertToDeviceAxes(pose: PhonePose, trend: number, plunge: number, length: number) {
  const alongStrike = -length * cos(plunge) * sin(trend - pose.dipDir);
  const alongDipDirection = length * cos(plunge) * cos(trend - pose.dipDir);
  const downward = length * sin(plunge);
  const downDip = alongDipDirection * cos(pose.dip) + downward * sin(pose.dip);
  const outOfPlane = alongDipDirection * sin(pose.dip) - downward * cos(pose.dip);
  const faceSign = pose.isFaceDown ? -1 : 1;
  return {
    x: faceSign * (downDip * cos(pose.topEdgeRake) - alongStrike * sin(pose.topEdgeRake)),
    y: alongStrike * cos(pose.topEdgeRake) + downDip * sin(pose.topEdgeRake),
    z: faceSign * outOfPlane,
  };
}

export function simulateSensorSample(pose: PhonePose, field: GeomagneticField): SensorSample {
  return {
    gravity: convertToDeviceAxes(pose, 0, 90, 1),
    magneticField: convertToDeviceAxes(pose, field.declination, field.inclination, field.intensity),
  };
}

/** Returns a seeded generator of normal deviates (Park-Miller, then Box-Muller). */
export function createGaussianGenerator(seed: number) {
  let state = seed;
  const generateUniform = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  return () => Math.sqrt(-2 * Math.log(generateUniform())) * cos(360 * generateUniform());
}

export function addNoise(vector: Vector3, deviation: number, generateGaussian: () => number) {
  return {
    x: vector.x + deviation * generateGaussian(),
    y: vector.y + deviation * generateGaussian(),
    z: vector.z + deviation * generateGaussian(),
  };
}
