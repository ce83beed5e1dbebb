import type { Bounds } from "./tileLayer";

export interface MapCamera {
  lat: number;
  lon: number;
  /** MapLibre's fractional camera zoom. `computeTileZoom` converts it. */
  cameraZoom: number;
  /** The azimuth at the top of the screen, in degrees. */
  bearing: number;
}

/** What the map shows once its camera has stopped. */
export interface MapViewport extends MapCamera {
  /** Longitudes are in [-180, 180] and west is below east; see `clampViewBounds`. */
  bounds: Bounds;
}

/**
 * Returns the zoom of the tiles that MapLibre loads at `cameraZoom`. Camera zooms count 512 px
 * tiles, so 256 px rasters load one level higher, rounded; vector tiles load at the floor.
 */
export function computeTileZoom(cameraZoom: number, tileKind: "raster" | "vector"): number {
  return Math.max(0, tileKind === "raster" ? Math.round(cameraZoom + 1) : Math.floor(cameraZoom));
}

/** Returns the lowest camera zoom at which MapLibre loads raster tiles of `tileZoom`. */
export function computeMinCameraZoom(tileZoom: number): number {
  return Math.max(0, tileZoom - 1.5);
}

/** Returns `lon` in [-180, 180). A renderer reports longitudes outside it on a world copy. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/**
 * Moves a renderer's view bounds to the primary world copy and cuts them at the antimeridian,
 * keeping the side that holds the centre.
 */
export function clampViewBounds([west, south, east, north]: Bounds): Bounds {
  const width = east >= west ? east - west : east - west + 360;
  const centerLon = wrapLongitude(west + width / 2);
  return [
    Math.max(centerLon - width / 2, -180),
    south,
    Math.min(centerLon + width / 2, 180),
    north,
  ];
}
