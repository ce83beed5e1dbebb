import { toDegrees } from "../common";
import {
  addVectors,
  computeDotProduct,
  computeMagnitude,
  convertLineToVector,
  convertVectorToLine,
  scaleVector,
  type LineAttitude,
  type Vector3,
} from "../orientation";
import { computePrincipalAxes } from "./principalAxes";

/** A mean direction with its Fisher (1953) statistics. */
export interface MeanVector extends LineAttitude {
  count: number;
  /** The resultant length over `count`, in [0, 1]. */
  rBar: number;
  /** (n − 1) / (n − R). Infinity when all lines are parallel. */
  kappa: number;
  /** The half-angle of the 95% confidence cone, in degrees. Null when it covers the sphere. */
  alpha95: number | null;
}

export const MIN_MEAN_COUNT = 2;

const PARALLEL_TOLERANCE = 1e-12;

function computeFisherMean(vectors: readonly Vector3[]): MeanVector {
  const count = vectors.length;
  const sum = vectors.reduce(addVectors);
  const magnitude = computeMagnitude(sum);
  const resultant = magnitude / count > 1 - PARALLEL_TOLERANCE ? count : magnitude;
  const coneCosine = 1 - ((count - resultant) / resultant) * (20 ** (1 / (count - 1)) - 1);
  return {
    ...convertVectorToLine(sum),
    count,
    rBar: resultant / count,
    kappa: (count - 1) / (count - resultant),
    alpha95: coneCosine >= -1 ? toDegrees(Math.acos(coneCosine)) : null,
  };
}

/**
 * Returns the axial mean of `lines`, or null for fewer than two. Each vector that points away from
 * the first eigenvector is reversed before the sum, so 090/85 and 270/85 average to a vertical plane.
 */
export function computeMeanVector(lines: readonly LineAttitude[]): MeanVector | null {
  if (lines.length < MIN_MEAN_COUNT) return null;
  const firstAxis = convertLineToVector(computePrincipalAxes(lines)[0]);
  const alignedVectors = lines
    .map(convertLineToVector)
    .map((vector) => (computeDotProduct(vector, firstAxis) < 0 ? scaleVector(vector, -1) : vector));
  return computeFisherMean(alignedVectors);
}

/** Returns the plain sum of the downward unit vectors of `lines`, or null for fewer than two. */
export function computeLowerHemisphereSum(lines: readonly LineAttitude[]): MeanVector | null {
  return lines.length < MIN_MEAN_COUNT ? null : computeFisherMean(lines.map(convertLineToVector));
}
