import { EigenvalueDecomposition, Matrix } from "ml-matrix";
import { convertLineToVector, convertVectorToLine, type LineAttitude } from "../orientation";

export interface PrincipalAxis extends LineAttitude {
  eigenvalue: number;
}

export type PrincipalAxes = [PrincipalAxis, PrincipalAxis, PrincipalAxis];

export type DistributionShape = "cluster" | "girdle" | "dispersed";

const MIN_CLUSTER_EIGENVALUE_GAP = 0.5;

function computeOrientationTensor(lines: readonly LineAttitude[]): Matrix {
  const sums = { xx: 0, xy: 0, xz: 0, yy: 0, yz: 0, zz: 0 };
  for (const line of lines) {
    const { x, y, z } = convertLineToVector(line);
    sums.xx += x * x;
    sums.xy += x * y;
    sums.xz += x * z;
    sums.yy += y * y;
    sums.yz += y * z;
    sums.zz += z * z;
  }
  return new Matrix([
    [sums.xx, sums.xy, sums.xz],
    [sums.xy, sums.yy, sums.yz],
    [sums.xz, sums.yz, sums.zz],
  ]).div(lines.length);
}

/**
 * Returns the eigenvectors of the orientation tensor of `lines`, largest eigenvalue first. The
 * eigenvalues sum to 1. For poles to a folded surface, the third axis is the fold axis.
 */
export function computePrincipalAxes(lines: readonly LineAttitude[]): PrincipalAxes {
  if (lines.length === 0) throw new RangeError("lines must not be empty");
  const { eigenvectorMatrix, diagonalMatrix } = new EigenvalueDecomposition(
    computeOrientationTensor(lines),
    { assumeSymmetric: true },
  );
  const getAxis = (column: number): PrincipalAxis => ({
    ...convertVectorToLine({
      x: eigenvectorMatrix.get(0, column),
      y: eigenvectorMatrix.get(1, column),
      z: eigenvectorMatrix.get(2, column),
    }),
    eigenvalue: Math.max(0, diagonalMatrix.get(column, column)),
  });
  const axes: PrincipalAxes = [getAxis(0), getAxis(1), getAxis(2)];
  return axes.sort((a, b) => b.eigenvalue - a.eigenvalue);
}

/** Classifies by eigenvalues, because uniformly random axes still have a resultant length of 0.5. */
export function classifyDistribution([first, second, third]: PrincipalAxes): DistributionShape {
  if (first.eigenvalue - second.eigenvalue >= MIN_CLUSTER_EIGENVALUE_GAP) return "cluster";
  return 2 * (second.eigenvalue - third.eigenvalue) > 3 * third.eigenvalue ? "girdle" : "dispersed";
}
