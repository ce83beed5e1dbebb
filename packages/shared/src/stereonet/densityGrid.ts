import { toRadians } from "../common";
import type { LineAttitude } from "../orientation";
import type { NetType } from "../schemas";
import { computeNetRadius, unprojectPoint } from "./projection";

/** A kernel weight below exp(-6), 0.25% of its maximum, is skipped. */
const KERNEL_CUTOFF_EXPONENT = 6;
/** Cells this far outside the primitive circle are computed too, so that contours reach it. */
const MARGIN_CELL_COUNT = 1.5;

interface CellDirections {
  north: Float64Array;
  east: Float64Array;
  down: Float64Array;
  /** Per row, the first computed column. The last one mirrors it. */
  firstColumns: Int32Array;
}

const cellDirectionsCache = new Map<string, CellDirections>();

function computeCellDirections(netType: NetType, gridSize: number): CellDirections {
  const north = new Float64Array(gridSize ** 2);
  const east = new Float64Array(gridSize ** 2);
  const down = new Float64Array(gridSize ** 2);
  const firstColumns = new Int32Array(gridSize).fill(gridSize);
  const maxRadius = 1 + (2 * MARGIN_CELL_COUNT) / gridSize;
  for (let row = 0; row < gridSize; row++) {
    for (let column = gridSize - 1; column >= 0; column--) {
      const point = { x: (2 * column + 1) / gridSize - 1, y: 1 - (2 * row + 1) / gridSize };
      if (Math.hypot(point.x, point.y) > maxRadius) continue;
      const vector = unprojectPoint(point, netType);
      north[row * gridSize + column] = vector.x;
      east[row * gridSize + column] = vector.y;
      down[row * gridSize + column] = vector.z;
      firstColumns[row] = column;
    }
  }
  return { north, east, down, firstColumns };
}

function getCellDirections(netType: NetType, gridSize: number): CellDirections {
  const key = `${netType}:${gridSize}`;
  const directions = cellDirectionsCache.get(key) ?? computeCellDirections(netType, gridSize);
  cellDirectionsCache.set(key, directions);
  return directions;
}

/** Returns the largest net distance per radian at `polarAngle`. It increases with `polarAngle`. */
function computeMaxScale(polarAngle: number, netType: NetType): number {
  const cosine = Math.cos(polarAngle / 2);
  return netType === "schmidt" ? Math.SQRT1_2 / cosine : 0.5 / (cosine * cosine);
}

/**
 * Returns, per cell, the sum over `lines` of exp(concentration * (|cos θ| - 1)).
 *
 * Each end of a line visits only the disc of cells that its truncated kernel can reach. That disc
 * shrinks as 1 / n, so the total number of visits is nearly independent of the number of lines.
 * The loops read typed arrays within bounds; `as number` avoids a check per read.
 */
function sumKernels(
  lines: readonly LineAttitude[],
  netType: NetType,
  gridSize: number,
  concentration: number,
): Float64Array {
  const { acos, ceil, cos, exp, floor, max, min, sin, sqrt, PI } = Math;
  const { north, east, down, firstColumns } = getCellDirections(netType, gridSize);
  const sums = new Float64Array(gridSize ** 2);
  const cutoffCosine = max(0, 1 - KERNEL_CUTOFF_EXPONENT / concentration);
  const cutoffAngle = acos(cutoffCosine);
  const cellsPerUnit = gridSize / 2;
  // A net unit spans less than 3 radians near the primitive circle, on both nets.
  const maxPolarAngle = PI / 2 + cutoffAngle + (3 * MARGIN_CELL_COUNT) / cellsPerUnit;

  for (const line of lines) {
    const trend = toRadians(line.trend);
    const plunge = toRadians(line.plunge);
    const cosTrend = cos(trend);
    const sinTrend = sin(trend);
    for (let sign = 1; sign >= -1; sign -= 2) {
      const polarAngle = PI / 2 - sign * plunge;
      if (polarAngle > maxPolarAngle) break;
      const x = sign * cos(plunge) * cosTrend;
      const y = sign * cos(plunge) * sinTrend;
      const z = sign * sin(plunge);
      // A cell exactly perpendicular to the line counts for the lower end only.
      const minCosine = sign > 0 ? cutoffCosine : cutoffCosine + Number.MIN_VALUE;

      const offset = sign * computeNetRadius(polarAngle, netType) * cellsPerUnit;
      const centerColumn = cellsPerUnit - 0.5 + offset * sinTrend;
      const centerRow = cellsPerUnit - 0.5 - offset * cosTrend;
      const farthestPolarAngle = max(polarAngle, min(polarAngle + cutoffAngle, PI / 2));
      const radius = cutoffAngle * computeMaxScale(farthestPolarAngle, netType) * cellsPerUnit;

      const lastRow = min(gridSize - 1, floor(centerRow + radius));
      for (let row = max(0, ceil(centerRow - radius)); row <= lastRow; row++) {
        const halfWidth = sqrt(radius * radius - (row - centerRow) * (row - centerRow));
        const edgeColumn = firstColumns[row] as number;
        const firstIndex = row * gridSize + max(edgeColumn, ceil(centerColumn - halfWidth));
        const lastIndex = row * gridSize + min(gridSize - 1 - edgeColumn, centerColumn + halfWidth);
        for (let index = firstIndex; index <= lastIndex; index++) {
          const cosine =
            x * (north[index] as number) +
            y * (east[index] as number) +
            z * (down[index] as number);
          if (cosine >= minCosine) (sums[index] as number) += exp(concentration * (cosine - 1));
        }
      }
    }
  }
  return sums;
}

/**
 * Returns the exponential Kamb density of `lines` (Vollmer 1995, 3σ), in standard deviations, at the
 * centres of `gridSize`² cells over [-1, 1]², in rows from north to south. Cells more than 1.5 cells
 * outside the primitive circle are 0.
 */
export function computeDensityGrid(
  lines: readonly LineAttitude[],
  netType: NetType,
  gridSize: number,
): number[] {
  if (!Number.isInteger(gridSize) || gridSize < 1) {
    throw new RangeError(`gridSize must be a positive integer, received ${gridSize}`);
  }
  const concentration = 2 * (1 + lines.length / 9);
  const standardDeviation = Math.sqrt(lines.length * (concentration / 2 - 1)) / concentration;
  const sums = sumKernels(lines, netType, gridSize, concentration);
  return Array.from(sums, (sum) => (sum > 0.5 ? (sum - 0.5) / standardDeviation : 0));
}
