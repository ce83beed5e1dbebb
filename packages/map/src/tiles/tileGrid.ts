import { clampNumber, toDegrees, toRadians } from "@pendage/shared";
import { type Bounds, wrapLongitude } from "../layers";
import { clampLatitude } from "./bounds";

/** A tile of the XYZ grid in EPSG:3857. Row 0 is the northernmost. */
export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles. All four limits are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Absorbs rounding, in tiles, so that a box ending on a tile edge excludes the next tile. */
const EDGE_TOLERANCE = 1e-7;

function projectLongitude(lon: number, zoom: number): number {
  return ((lon + 180) / 360) * 2 ** zoom;
}

function projectLatitude(lat: number, zoom: number): number {
  return ((1 - Math.asinh(Math.tan(toRadians(clampLatitude(lat)))) / Math.PI) / 2) * 2 ** zoom;
}

function toTileIndex(gridPosition: number, zoom: number): number {
  return clampNumber(Math.floor(gridPosition), 0, 2 ** zoom - 1);
}

/** Returns the position of `point` in tiles at `zoom`. The fractions locate it within its tile. */
export function projectToTileGrid(
  point: { lat: number; lon: number },
  zoom: number,
): { x: number; y: number } {
  return {
    x: projectLongitude(wrapLongitude(point.lon), zoom),
    y: projectLatitude(point.lat, zoom),
  };
}

export function getTileAtPoint(point: { lat: number; lon: number }, zoom: number): TileCoordinates {
  const { x, y } = projectToTileGrid(point, zoom);
  return { z: zoom, x: toTileIndex(x, zoom), y: toTileIndex(y, zoom) };
}

export function getTileBounds({ z, x, y }: TileCoordinates): Bounds {
  const getLongitude = (column: number): number => (column / 2 ** z) * 360 - 180;
  const getLatitude = (row: number): number =>
    toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))));
  return [getLongitude(x), getLatitude(y + 1), getLongitude(x + 1), getLatitude(y)];
}

function getTileRange([west, south, east, north]: Bounds, z: number): TileRange {
  const minX = toTileIndex(projectLongitude(west, z) + EDGE_TOLERANCE, z);
  const minY = toTileIndex(projectLatitude(north, z) + EDGE_TOLERANCE, z);
  const maxX = Math.max(minX, toTileIndex(projectLongitude(east, z) - EDGE_TOLERANCE, z));
  const maxY = Math.max(minY, toTileIndex(projectLatitude(south, z) - EDGE_TOLERANCE, z));
  return { z, minX, maxX, minY, maxY };
}

/**
 * Returns disjoint ranges that cover `boxes` at `zoom`. `boxes` comes from `splitBounds` or
 * `intersectBounds`, so all have the same latitudes and none crosses the antimeridian.
 */
export function getTileRanges(boxes: readonly Bounds[], zoom: number): TileRange[] {
  const mergedRanges: TileRange[] = [];
  for (const range of boxes.map((box) => getTileRange(box, zoom)).sort((a, b) => a.minX - b.minX)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.minX <= previous.maxX)
      previous.maxX = Math.max(previous.maxX, range.maxX);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

export function countTiles(ranges: readonly TileRange[]): number {
  return ranges.reduce(
    (total, { minX, maxX, minY, maxY }) => total + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

export function containsTile(range: TileRange, { z, x, y }: TileCoordinates): boolean {
  return z === range.z && x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY;
}

export function* iterateTiles(ranges: readonly TileRange[]): Generator<TileCoordinates, void> {
  for (const { z, minX, maxX, minY, maxY } of ranges) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) yield { z, x, y };
    }
  }
}
