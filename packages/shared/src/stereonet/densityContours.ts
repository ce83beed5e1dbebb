import { contours } from "d3-contour";
import type { LineAttitude } from "../orientation";
import type { NetType } from "../schemas";
import { computeDensityGrid } from "./densityGrid";
import type { NetPoint } from "./projection";

/** The closed rings, holes included, around the region at or above one contour level. */
export type ContourRegion = NetPoint[][];

export interface DensityContours {
  /** The step between levels, in standard deviations, shared by all populations. */
  interval: number;
  /** Per population, its regions from the lowest level to the highest. */
  regions: ContourRegion[][];
}

export const MIN_CONTOUR_COUNT = 5;

const GRID_SIZE = 100;
const MAX_LEVEL_COUNT = 8;

function selectInterval(peakDensity: number): number {
  let interval = 2;
  while (peakDensity / interval >= MAX_LEVEL_COUNT + 1) interval *= 2;
  return interval;
}

/** Converts grid coordinates to the unit net, moving a point outside it to the primitive circle. */
function convertGridPoint([column = 0, row = 0]: number[]): NetPoint {
  const x = (2 * column) / GRID_SIZE - 1;
  const y = 1 - (2 * row) / GRID_SIZE;
  const divisor = Math.max(1, Math.hypot(x, y));
  return { x: x / divisor, y: y / divisor };
}

function traceRegions(grid: number[], interval: number): ContourRegion[] {
  const levelCount = Math.floor(Math.max(...grid) / interval);
  const levels = Array.from({ length: levelCount }, (_, index) => (index + 1) * interval);
  const traceContours = contours().size([GRID_SIZE, GRID_SIZE]).thresholds(levels);
  return traceContours(grid).map(({ coordinates }) =>
    coordinates.flat().map((ring) => ring.map(convertGridPoint)),
  );
}

/** Contours each of `populations` separately. One with fewer than five lines gets no region. */
export function computeDensityContours(
  populations: readonly (readonly LineAttitude[])[],
  netType: NetType,
): DensityContours {
  const grids = populations.map((lines) =>
    lines.length >= MIN_CONTOUR_COUNT ? computeDensityGrid(lines, netType, GRID_SIZE) : null,
  );
  const interval = selectInterval(Math.max(...grids.map((grid) => Math.max(0, ...(grid ?? [])))));
  return { interval, regions: grids.map((grid) => (grid ? traceRegions(grid, interval) : [])) };
}
