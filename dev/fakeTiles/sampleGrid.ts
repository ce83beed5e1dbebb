import { contours } from "d3-contour";
import type { TileCoordinates } from "@pendage/map";
import { hashCell } from "./noise";

/** A position within a tile: 0 to 1 from its north-west corner. */
export type TilePoint = [x: number, y: number];
/** Closed rings; each outer ring is followed by its holes. */
export type Rings = TilePoint[][];
/** A scalar function of a position, in the units of its `SampleGrid`. */
export type ScalarField = (x: number, y: number) => number;

export interface ScatteredPoint {
  point: TilePoint;
  /** A repeatable value in [0, 1), for choosing a name or an angle. */
  variant: number;
}

export interface SampleGrid {
  /** The number of field units in the side of the Mercator square. */
  worldSize: number;
  sampleField(field: ScalarField): number[];
  /** Returns the outline of the region where `values` is at least `threshold`. */
  traceRings(values: number[], threshold?: number): Rings;
  /** Returns one point per square of side `spacing`, for the squares that touch the tile. */
  scatterPoints(spacing: number, seed: number): ScatteredPoint[];
}

const EQUATOR_KM = 40_075;
const CELL_COUNT = 48;
/** Cells sampled beyond each edge, so that rings close outside the drawn tile. */
const MARGIN_CELL_COUNT = 2;
const GRID_SIZE = CELL_COUNT + 2 * MARGIN_CELL_COUNT;

/** Returns a grid over `tile` on which one field unit is `unitKm` Mercator kilometres. */
export function createSampleGrid(tile: TileCoordinates, unitKm: number): SampleGrid {
  const worldSize = EQUATOR_KM / unitKm;
  const tileSize = worldSize / 2 ** tile.z;
  const toTileFraction = (gridPosition: number): number =>
    (gridPosition - MARGIN_CELL_COUNT) / CELL_COUNT;
  const contourGenerator = contours().size([GRID_SIZE, GRID_SIZE]);

  return {
    worldSize,
    sampleField: (field) =>
      Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
        field(
          (tile.x + toTileFraction((index % GRID_SIZE) + 0.5)) * tileSize,
          (tile.y + toTileFraction(Math.floor(index / GRID_SIZE) + 0.5)) * tileSize,
        ),
      ),
    traceRings: (values, threshold = 0) =>
      values.some((value) => value >= threshold)
        ? contourGenerator
            .contour(values, threshold)
            .coordinates.flat()
            .map((ring) => ring.map(([x = 0, y = 0]) => [toTileFraction(x), toTileFraction(y)]))
        : [],
    scatterPoints(spacing, seed) {
      const points: ScatteredPoint[] = [];
      const squaresPerTile = tileSize / spacing;
      const [left, top] = [tile.x * squaresPerTile, tile.y * squaresPerTile];
      for (let column = Math.floor(left); column < left + squaresPerTile; column++) {
        for (let row = Math.floor(top); row < top + squaresPerTile; row++) {
          const x = column + 0.15 + 0.7 * hashCell(column, row, seed);
          const y = row + 0.15 + 0.7 * hashCell(column, row, seed + 1);
          points.push({
            point: [(x - left) / squaresPerTile, (y - top) / squaresPerTile],
            variant: hashCell(column, row, seed + 2),
          });
        }
      }
      return points;
    },
  };
}
