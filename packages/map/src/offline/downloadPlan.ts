import type { Bounds, LayerPart, MapLayer, MapViewport, TileLayer } from "../layers";
import { wrapLongitude } from "../layers";
import { countTiles, getLayerBounds, intersectBounds, WORLD_BOUNDS } from "../tiles";
import { getExtentRanges, type TileArea, type TileExtent } from "./TileArea";

export const MAX_AREA_TILE_COUNT = 20_000;
export const MAX_DOWNLOAD_ZOOM = 18;
/** Left free by every download, so that stations and photos can still be saved. */
export const RESERVED_BYTE_COUNT = 50_000_000;

const WORLD_OVERVIEW_MAX_ZOOM = 2;
/** Measured mean tile sizes at zooms 0 to 5 of a banded layer, whose tiles hold whole continents. */
const COARSE_TILE_BYTE_COUNTS = [714_000, 258_000, 83_000, 706_000, 285_000, 120_000];

export interface DownloadRequest {
  mapLayers: readonly MapLayer[];
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface LayerPlan {
  mapLayer: MapLayer;
  extents: TileExtent[];
  tileCount: number;
  /** Why `extents` is empty; null when it is not. */
  emptyReason: "outsideBounds" | "belowMinZoom" | null;
}

export interface DownloadPlan {
  request: DownloadRequest;
  layers: LayerPlan[];
  tileCount: number;
  estimatedByteCount: number;
}

export type DownloadRefusal =
  | { kind: "noTiles" }
  | { kind: "tileLimit" }
  | { kind: "layerTerms"; layer: TileLayer }
  | { kind: "storage" };

function getFirstZoom(layer: TileLayer, requestedMinZoom: number): number {
  if (layer.scaleBandMaxZooms.length > 0) return 0;
  // Vector tiles are 512 px, so a view that loads rasters of zoom z loads them at z - 1 or z - 2.
  return layer.format === "mvt" ? requestedMinZoom - 2 : requestedMinZoom;
}

function planExtent(part: LayerPart, request: DownloadRequest): TileExtent[] {
  const layer = part.tileLayer;
  const maxZoom = Math.min(request.maxZoom, part.maxZoom ?? layer.maxZoom, MAX_DOWNLOAD_ZOOM);
  const firstZoom = getFirstZoom(layer, request.minZoom);
  // The finest part is drawn enlarged past its last zoom, so a finer range still needs that zoom.
  const clampedZoom = part.maxZoom === null ? Math.min(firstZoom, maxZoom) : firstZoom;
  const minZoom = Math.max(clampedZoom, part.minZoom);
  return minZoom <= maxZoom ? [{ layer, bbox: request.bounds, minZoom, maxZoom }] : [];
}

export function countExtentTiles(extent: TileExtent): number {
  return countTiles(getExtentRanges(extent));
}

function estimateByteCount(extent: TileExtent): number {
  const hasScaleBands = extent.layer.scaleBandMaxZooms.length > 0;
  return getExtentRanges(extent).reduce((total, range) => {
    const coarseByteCount = hasScaleBands ? COARSE_TILE_BYTE_COUNTS[range.z] : undefined;
    return total + countTiles([range]) * (coarseByteCount ?? extent.layer.averageTileByteCount);
  }, 0);
}

function planLayer(mapLayer: MapLayer, request: DownloadRequest): LayerPlan {
  const partsInBounds = mapLayer.parts.filter(
    (part) => intersectBounds(request.bounds, getLayerBounds(part.tileLayer)).length > 0,
  );
  const extents = partsInBounds.flatMap((part) => planExtent(part, request));
  const tileCount = extents.reduce((total, extent) => total + countExtentTiles(extent), 0);
  if (tileCount > 0) return { mapLayer, extents, tileCount, emptyReason: null };
  const emptyReason = partsInBounds.length === 0 ? "outsideBounds" : "belowMinZoom";
  return { mapLayer, extents, tileCount, emptyReason };
}

/** Clamps `request` to each layer and counts its tiles, in time independent of their number. */
export function planDownload(request: DownloadRequest): DownloadPlan {
  const layers = request.mapLayers.map((mapLayer) => planLayer(mapLayer, request));
  const extents = layers.flatMap((layer) => layer.extents);
  return {
    request,
    layers,
    tileCount: layers.reduce((total, layer) => total + layer.tileCount, 0),
    estimatedByteCount: extents.reduce((total, extent) => total + estimateByteCount(extent), 0),
  };
}

/** Plans the coarsest scale band of `worldGeology` for the whole world. */
export function planWorldOverview(worldGeology: MapLayer): DownloadPlan {
  return planDownload({
    mapLayers: [worldGeology],
    bounds: WORLD_BOUNDS,
    minZoom: 0,
    maxZoom: WORLD_OVERVIEW_MAX_ZOOM,
  });
}

export function isWorldOverview(area: Pick<TileExtent, "bbox" | "maxZoom">): boolean {
  const coversWorld = area.bbox.every((value, index) => value === WORLD_BOUNDS[index]);
  return coversWorld && area.maxZoom === WORLD_OVERVIEW_MAX_ZOOM;
}

/** Returns the whole view, including the side of the antimeridian that `viewport.bounds` omits. */
export function getDownloadBounds({ lon, bounds }: Pick<MapViewport, "lon" | "bounds">): Bounds {
  const [west, south, east, north] = bounds;
  if (west > -180 && east < 180) return bounds;
  const halfWidth = Math.max(lon - west, east - lon);
  if (halfWidth >= 180) return [-180, south, 180, north];
  return [wrapLongitude(lon - halfWidth), south, wrapLongitude(lon + halfWidth), north];
}

function exceedsLayerTerms(extent: TileExtent): boolean {
  const { maxTileCount, maxByteCount } = extent.layer.downloadTerms;
  return (
    countExtentTiles(extent) > (maxTileCount ?? Infinity) ||
    estimateByteCount(extent) > (maxByteCount ?? Infinity)
  );
}

/** Returns why `plan` cannot be downloaded, or null when it can. */
export function findRefusal(plan: DownloadPlan, freeByteCount: number): DownloadRefusal | null {
  if (plan.tileCount === 0) return { kind: "noTiles" };
  if (plan.tileCount > MAX_AREA_TILE_COUNT) return { kind: "tileLimit" };
  const extent = plan.layers.flatMap((layer) => layer.extents).find(exceedsLayerTerms);
  if (extent) return { kind: "layerTerms", layer: extent.layer };
  return plan.estimatedByteCount + RESERVED_BYTE_COUNT > freeByteCount ? { kind: "storage" } : null;
}

/** Returns `request` with the largest `maxZoom` that is not refused, or null when there is none. */
export function findFittingRequest(
  request: DownloadRequest,
  freeByteCount: number,
): DownloadRequest | null {
  for (let maxZoom = request.maxZoom; maxZoom >= 0; maxZoom--) {
    const candidate = { ...request, minZoom: Math.min(request.minZoom, maxZoom), maxZoom };
    if (findRefusal(planDownload(candidate), freeByteCount) === null) return candidate;
  }
  return null;
}

/** Returns the queued areas of `plan`, one per tile layer. */
export function createPlannedAreas(plan: DownloadPlan, groupId: string, name: string): TileArea[] {
  const createdAt = new Date().toISOString();
  return plan.layers
    .flatMap((layer) => layer.extents)
    .map((extent) => ({
      ...extent,
      id: `${groupId}/${extent.layer.id}`,
      groupId,
      name,
      layerId: extent.layer.id,
      requestedMinZoom: plan.request.minZoom,
      requestedMaxZoom: plan.request.maxZoom,
      tileCount: countExtentTiles(extent),
      storedTileCount: 0,
      failedTileCount: 0,
      bytes: 0,
      status: "queued",
      stopReason: null,
      retryAtMs: null,
      createdAt,
    }));
}
