import { clampNumber, type Coordinates, toDegrees, toRadians } from "@pendage/shared";
import { type Bounds, clampViewBounds, type MapCamera, type MapViewport } from "../layers";
import { wrapLongitude } from "../layers";
import { MERCATOR_EXTENT_M, projectToTileGrid } from "../tiles";

/** The size of the map on screen, in points. */
export interface MapSize {
  width: number;
  height: number;
}

export const MAX_CAMERA_ZOOM = 19;
/** Shows a few outcrops, on the finest tiles of the 1:50,000 map. */
export const FIELD_CAMERA_ZOOM = 14;
export const WORLD_CAMERA: MapCamera = { lat: 30, lon: 10, cameraZoom: 0.8, bearing: 0 };

/** The side of the world at camera zoom 0, in points. */
const WORLD_SIZE = 512;
/** Keeps fitted points clear of the map's buttons. */
const FIT_PADDING = { horizontal: 76, vertical: 116 };
const MAX_FIT_CAMERA_ZOOM = 16;

/** Inverts `projectToTileGrid(point, 0)`. The longitude is not wrapped. */
function unprojectWorldPoint(x: number, y: number): Coordinates {
  const latRadians = Math.atan(Math.sinh(Math.PI * (1 - 2 * clampNumber(y, 0, 1))));
  return { lat: toDegrees(latRadians), lon: x * 360 - 180 };
}

/** Returns `camera` with the north-aligned box that contains everything on screen. */
export function computeViewport(camera: MapCamera, { width, height }: MapSize): MapViewport {
  const worldSize = WORLD_SIZE * 2 ** camera.cameraZoom;
  const sine = Math.abs(Math.sin(toRadians(camera.bearing)));
  const cosine = Math.abs(Math.cos(toRadians(camera.bearing)));
  const halfWidth = (width * cosine + height * sine) / 2 / worldSize;
  const halfHeight = (width * sine + height * cosine) / 2 / worldSize;
  const { x, y } = projectToTileGrid(camera, 0);
  const southWest = unprojectWorldPoint(x - halfWidth, y + halfHeight);
  const northEast = unprojectWorldPoint(x + halfWidth, y - halfHeight);
  return {
    ...camera,
    bounds: clampViewBounds([southWest.lon, southWest.lat, northEast.lon, northEast.lat]),
  };
}

/** Returns the north-up camera that shows `bounds`. West may exceed east across the antimeridian. */
export function computeBoundsCamera([west, south, east, north]: Bounds, size: MapSize): MapCamera {
  const top = projectToTileGrid({ lat: north, lon: 0 }, 0).y;
  const bottom = projectToTileGrid({ lat: south, lon: 0 }, 0).y;
  const lonSpan = east >= west ? east - west : east - west + 360;
  const computeZoom = (length: number, padding: number, worldFraction: number): number =>
    Math.log2(Math.max(length - 2 * padding, length / 2) / (worldFraction * WORLD_SIZE));
  const cameraZoom = Math.min(
    computeZoom(size.width, FIT_PADDING.horizontal, lonSpan / 360),
    computeZoom(size.height, FIT_PADDING.vertical, bottom - top),
  );
  return {
    lat: unprojectWorldPoint(0, (top + bottom) / 2).lat,
    lon: wrapLongitude(west + lonSpan / 2),
    cameraZoom: clampNumber(cameraZoom, 0, MAX_FIT_CAMERA_ZOOM),
    bearing: 0,
  };
}

function computeRange(values: readonly number[]): [minimum: number, maximum: number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/** Returns the north-up camera that shows every point, or null when `points` is empty. */
export function computeFitCamera(points: readonly Coordinates[], size: MapSize): MapCamera | null {
  if (points.length === 0) return null;
  const [south, north] = computeRange(points.map(({ lat }) => lat));
  const greenwichRange = computeRange(points.map(({ lon }) => lon));
  const pacificRange = computeRange(points.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
  const isPacificShorter =
    pacificRange[1] - pacificRange[0] < greenwichRange[1] - greenwichRange[0];
  const [west, east] = isPacificShorter ? pacificRange : greenwichRange;
  return computeBoundsCamera([west, south, east, north], size);
}

/** Returns the ground distance that one screen point covers at the centre of the map. */
export function computeMetresPerPoint({ lat, cameraZoom }: MapCamera): number {
  return (MERCATOR_EXTENT_M * Math.cos(toRadians(lat))) / (WORLD_SIZE * 2 ** cameraZoom);
}

/**
 * Returns `camera` panned so that `point` is at most `maxScreenY` points below the top of the map,
 * or null when it already is.
 */
export function computeRevealCamera(
  camera: MapCamera,
  size: MapSize,
  point: Coordinates,
  maxScreenY: number,
): MapCamera | null {
  const worldSize = WORLD_SIZE * 2 ** camera.cameraZoom;
  const center = projectToTileGrid(camera, 0);
  // The unit vector that points down the screen, in world coordinates (x east, y south).
  const downX = -Math.sin(toRadians(camera.bearing));
  const downY = Math.cos(toRadians(camera.bearing));
  const offsetX = wrapLongitude(point.lon - camera.lon) / 360;
  const offsetY = projectToTileGrid(point, 0).y - center.y;
  const screenY = size.height / 2 + (offsetX * downX + offsetY * downY) * worldSize;
  if (screenY <= maxScreenY) return null;

  const distance = (screenY - maxScreenY) / worldSize;
  const { lat, lon } = unprojectWorldPoint(
    center.x + downX * distance,
    center.y + downY * distance,
  );
  return { lat, lon: wrapLongitude(lon), cameraZoom: camera.cameraZoom, bearing: camera.bearing };
}
