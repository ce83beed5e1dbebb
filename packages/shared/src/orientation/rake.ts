import { clampNumber, normalizeAzimuth, toDegrees, toRadians } from "../common";
import {
  computeStrike,
  convertLineToVector,
  type LineAttitude,
  type PlaneAttitude,
} from "./attitude";
import { computeDotProduct } from "./vector";

/** Keeps floating-point error from turning a rake of 0° into 180°. */
const DOWN_DIP_TOLERANCE = 1e-9;

/** Returns the angle in `plane` from its right-hand strike down to `line`, in [0, 180] degrees. */
export function computeRake(plane: PlaneAttitude, line: LineAttitude): number {
  const lineVector = convertLineToVector(line);
  const strikeVector = convertLineToVector({ trend: computeStrike(plane), plunge: 0 });
  const dipVector = convertLineToVector({ trend: plane.dipDir, plunge: plane.dip });
  const alongStrike = computeDotProduct(lineVector, strikeVector);
  const downDip = computeDotProduct(lineVector, dipVector);
  const sign = downDip < -DOWN_DIP_TOLERANCE ? -1 : 1;
  return toDegrees(Math.atan2(Math.abs(downDip), sign * alongStrike));
}

/** Returns the line of `plane` at `rake` degrees, in [0, 180], from its right-hand strike. */
export function computeLineFromRake(plane: PlaneAttitude, rake: number): LineAttitude {
  const dip = toRadians(plane.dip);
  const downDip = Math.sin(toRadians(rake));
  const angleFromStrike = Math.atan2(downDip * Math.cos(dip), Math.cos(toRadians(rake)));
  return {
    trend: normalizeAzimuth(computeStrike(plane) + toDegrees(angleFromStrike)),
    plunge: clampNumber(toDegrees(Math.asin(downDip * Math.sin(dip))), 0, 90),
  };
}
