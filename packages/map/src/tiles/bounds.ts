import { clampNumber } from "@pendage/shared";
import { type Bounds, type TileLayer, wrapLongitude } from "../layers";

/** The latitude at which the Web Mercator square ends. */
export const MAX_MERCATOR_LATITUDE = 85.0511287798066;

export const WORLD_BOUNDS: Bounds = [-180, -MAX_MERCATOR_LATITUDE, 180, MAX_MERCATOR_LATITUDE];

export function getLayerBounds(layer: TileLayer): Bounds {
  return layer.bounds ?? WORLD_BOUNDS;
}

export function clampLatitude(lat: number): number {
  return clampNumber(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
}

/** Returns the width of `bounds` in degrees of longitude, at most 360. */
export function computeLongitudeSpan([west, , east]: Bounds): number {
  return Math.min(east >= west ? east - west : east - west + 360, 360);
}

export function computeBoundsCenter(bounds: Bounds): { lat: number; lon: number } {
  const [west, south, , north] = bounds;
  return { lat: (south + north) / 2, lon: wrapLongitude(west + computeLongitudeSpan(bounds) / 2) };
}

/**
 * Returns `bounds` as boxes inside the Mercator square with west < east: two across the
 * antimeridian, otherwise one. Accepts west > east, and longitudes outside [-180, 180].
 */
export function splitBounds(bounds: Bounds): Bounds[] {
  const south = clampLatitude(bounds[1]);
  const north = clampLatitude(bounds[3]);
  if (computeLongitudeSpan(bounds) === 360) return [[-180, south, 180, north]];
  const west = wrapLongitude(bounds[0]);
  const east = wrapLongitude(bounds[2]);
  if (west <= east) return [[west, south, east, north]];
  const westernPart: Bounds = [west, south, 180, north];
  return east === -180 ? [westernPart] : [westernPart, [-180, south, east, north]];
}

function hasArea([west, south, east, north]: Bounds): boolean {
  return west < east && south < north;
}

/** Returns the boxes that `first` and `second` share; none when they are disjoint. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds[] {
  return splitBounds(first)
    .flatMap((a) =>
      splitBounds(second).map((b): Bounds => [
        Math.max(a[0], b[0]),
        Math.max(a[1], b[1]),
        Math.min(a[2], b[2]),
        Math.min(a[3], b[3]),
      ]),
    )
    .filter(hasArea);
}

function subtractBox(box: Bounds, hole: Bounds): Bounds[] {
  const [overlap] = intersectBounds(box, hole);
  if (!overlap) return [box];
  const [west, south, east, north] = box;
  const remainders: Bounds[] = [
    [west, overlap[3], east, north],
    [west, south, east, overlap[1]],
    [west, overlap[1], overlap[0], overlap[3]],
    [overlap[2], overlap[1], east, overlap[3]],
  ];
  return remainders.filter(hasArea);
}

/** Returns the part of `boxes` that lies outside every box of `holes`. */
export function subtractBounds(boxes: readonly Bounds[], holes: readonly Bounds[]): Bounds[] {
  return holes
    .flatMap(splitBounds)
    .reduce(
      (remainders, hole) => remainders.flatMap((box) => subtractBox(box, hole)),
      boxes.flatMap(splitBounds),
    );
}
