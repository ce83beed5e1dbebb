import { computeTileZoom, type MapViewport, type TileLayer } from "../layers";
import { getTileAtPoint, getTileRanges, iterateTiles, splitBounds } from "../tiles";
import type { TileCoordinates, TileSource } from "../tiles";

/** Each tile is requested once while its status stays cached. */
const MAX_CACHED_TILE_COUNT = 5000;

type TileStatus = "data" | "empty" | "unavailable";

export interface ScaleBandRequest {
  layer: TileLayer;
  viewport: MapViewport;
  /** The finest stored zoom while the map draws stored tiles, otherwise null. */
  storedMaxZoom: number | null;
}

/** Resolves to the `maxzoom` of the source that draws the finest scale band with data in view. */
export type ScaleBandFinder = (request: ScaleBandRequest) => Promise<number>;

/** Returns the tiles of `viewport` at `zoom`, the central one first. */
function listViewTiles(viewport: MapViewport, zoom: number): TileCoordinates[] {
  const centerTile = getTileAtPoint(viewport, zoom);
  const otherTiles = [...iterateTiles(getTileRanges(splitBounds(viewport.bounds), zoom))].filter(
    ({ x, y }) => x !== centerTile.x || y !== centerTile.y,
  );
  return [centerTile, ...otherTiles];
}

/**
 * Where no detailed map exists, the tiles of the finer bands are empty and the renderer draws
 * nothing. Lowering the source's `maxzoom` makes it enlarge the tiles of a coarser band instead.
 */
export function createScaleBandFinder(tileSource: Pick<TileSource, "getTile">): ScaleBandFinder {
  const statusCache = new Map<string, TileStatus>();

  async function getTileStatus(
    { layer, storedMaxZoom }: ScaleBandRequest,
    tile: TileCoordinates,
  ): Promise<TileStatus> {
    const storedOnly = storedMaxZoom !== null;
    const cacheKey = [layer.urlTemplate, storedOnly, tile.z, tile.x, tile.y].join("/");
    const cachedStatus = statusCache.get(cacheKey);
    if (cachedStatus) return cachedStatus;

    const bytes = await tileSource.getTile(layer, tile, { storedOnly });
    if (bytes === null) return "unavailable";
    if (statusCache.size >= MAX_CACHED_TILE_COUNT) statusCache.clear();
    const status = bytes.length > 0 ? "data" : "empty";
    statusCache.set(cacheKey, status);
    return status;
  }

  async function hasDataInView(request: ScaleBandRequest, zoom: number): Promise<boolean> {
    for (const tile of listViewTiles(request.viewport, zoom)) {
      const status = await getTileStatus(request, tile);
      if (status === "data") return true;
      // A failing server is not asked for the other tiles; a missing file says nothing about them.
      if (status === "unavailable" && request.storedMaxZoom === null) return false;
    }
    return false;
  }

  return async (request) => {
    const { layer, viewport, storedMaxZoom } = request;
    const finestZoom = storedMaxZoom ?? layer.maxZoom;
    const loadedZoom = Math.min(computeTileZoom(viewport.cameraZoom, "vector"), finestZoom);
    const coarserZooms = layer.scaleBandMaxZooms.filter((zoom) => zoom < loadedZoom).reverse();
    if (coarserZooms.length === 0 || (await hasDataInView(request, loadedZoom))) return finestZoom;
    for (const zoom of coarserZooms) {
      if (await hasDataInView(request, zoom)) return zoom;
    }
    return finestZoom;
  };
}
