import type { TileLayer } from "../layers";
import { getTilePath, type TileCoordinates, type TileSource } from "../tiles";
import { decodeUnitTile, type UnitTile } from "./unitTile";

const MAX_CACHED_TILE_COUNT = 24;

const cachesBySource = new WeakMap<TileSource, Map<string, UnitTile>>();

async function readUnitTile(
  tileSource: TileSource,
  layer: TileLayer,
  coordinates: TileCoordinates,
  storedOnly: boolean,
): Promise<UnitTile | null> {
  try {
    const bytes = await tileSource.getTile(layer, coordinates, { storedOnly });
    return bytes && decodeUnitTile(bytes);
  } catch (error) {
    console.warn(`Tile ${getTilePath(layer, coordinates)} is unreadable`, error);
    return null;
  }
}

/**
 * Returns a decoded tile, or null when it is unavailable or corrupt. The most recently used tiles
 * stay decoded, so a second tap reads neither the network nor the file.
 */
export async function loadUnitTile(
  tileSource: TileSource,
  layer: TileLayer,
  coordinates: TileCoordinates,
  storedOnly: boolean,
): Promise<UnitTile | null> {
  const cache = cachesBySource.get(tileSource) ?? new Map<string, UnitTile>();
  cachesBySource.set(tileSource, cache);
  const key = getTilePath(layer, coordinates);
  const tile = cache.get(key) ?? (await readUnitTile(tileSource, layer, coordinates, storedOnly));
  if (!tile) return null;

  // A Map iterates in insertion order, so its first key is the least recently used.
  cache.delete(key);
  cache.set(key, tile);
  const [oldestKey] = cache.keys();
  if (cache.size > MAX_CACHED_TILE_COUNT && oldestKey) cache.delete(oldestKey);
  return tile;
}
