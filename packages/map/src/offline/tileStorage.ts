import type { FileStore } from "@pendage/shared";
import type { TileLayer } from "../layers";
import { getLayerDirectory, getTilePath, TILE_ROOT_DIRECTORY } from "../tiles";
import { containsTile, type TileCoordinates, type TileRange } from "../tiles";
import { getExtentRanges, type TileExtent } from "./TileArea";

export interface TileInventory {
  storedTileCount: number;
  bytes: number;
  /** Coarsest zoom first. */
  missingTiles: TileCoordinates[];
}

/** Compares the files on disk with the tiles of `extent`, with one directory listing per column. */
export async function scanStoredTiles(
  fileStore: FileStore,
  extent: TileExtent,
): Promise<TileInventory> {
  const inventory: TileInventory = { storedTileCount: 0, bytes: 0, missingTiles: [] };
  for (const { z, minX, maxX, minY, maxY } of getExtentRanges(extent)) {
    for (let x = minX; x <= maxX; x++) {
      const entries = await fileStore.listDirectory(`${getLayerDirectory(extent.layer)}/${z}/${x}`);
      const byteCountsByName = new Map(entries.map((entry) => [entry.name, entry.byteCount]));
      for (let y = minY; y <= maxY; y++) {
        const byteCount = byteCountsByName.get(String(y));
        if (byteCount === undefined) {
          inventory.missingTiles.push({ z, x, y });
        } else {
          inventory.storedTileCount++;
          inventory.bytes += byteCount;
        }
      }
    }
  }
  return inventory;
}

/** Checks one tile per zoom: enough to notice that a restored phone came without its tiles. */
export async function hasSampleTiles(fileStore: FileStore, extent: TileExtent): Promise<boolean> {
  const byteCounts = await Promise.all(
    getExtentRanges(extent).map(({ z, maxX, maxY }) =>
      fileStore.getFileSize(getTilePath(extent.layer, { z, x: maxX, y: maxY })),
    ),
  );
  return !byteCounts.includes(null);
}

function getLayerRanges(layer: TileLayer, extents: readonly TileExtent[]): TileRange[] {
  return extents
    .filter((extent) => getLayerDirectory(extent.layer) === getLayerDirectory(layer))
    .flatMap(getExtentRanges);
}

/** Returns the bytes that the sizes of `extents` count more than once because they share tiles. */
export async function measureSharedByteCount(
  fileStore: FileStore,
  extents: readonly TileExtent[],
): Promise<number> {
  let byteCount = 0;
  for (const [index, extent] of extents.entries()) {
    const earlierRanges = getLayerRanges(extent.layer, extents.slice(0, index));
    for (const range of getExtentRanges(extent)) {
      const { z } = range;
      for (let x = range.minX; x <= range.maxX; x++) {
        const others = earlierRanges.filter((other) =>
          containsTile(other, { z, x, y: other.minY }),
        );
        if (others.length === 0) continue;
        const entries = await fileStore.listDirectory(
          `${getLayerDirectory(extent.layer)}/${z}/${x}`,
        );
        for (const entry of entries) {
          const tile = { z, x, y: Number(entry.name) };
          const isShared = containsTile(range, tile) && others.some((it) => containsTile(it, tile));
          if (isShared) byteCount += entry.byteCount;
        }
      }
    }
  }
  return byteCount;
}

async function pruneColumn(
  fileStore: FileStore,
  directory: string,
  column: { z: number; x: number },
  neededRanges: TileRange[],
): Promise<void> {
  const ranges = neededRanges.filter(({ minX, maxX }) => column.x >= minX && column.x <= maxX);
  if (ranges.length === 0) return fileStore.deletePath(directory);
  for (const { name } of await fileStore.listDirectory(directory)) {
    const isNeeded = ranges.some((range) => containsTile(range, { ...column, y: Number(name) }));
    if (!isNeeded) await fileStore.deletePath(`${directory}/${name}`);
  }
}

/** Deletes the stored tiles of `layer` that none of `neededExtents` contains. */
export async function deleteUnneededTiles(
  fileStore: FileStore,
  layer: TileLayer,
  neededExtents: readonly TileExtent[],
): Promise<void> {
  const layerDirectory = getLayerDirectory(layer);
  const layerRanges = getLayerRanges(layer, neededExtents);
  if (layerRanges.length === 0) return fileStore.deletePath(layerDirectory);
  for (const zoomEntry of await fileStore.listDirectory(layerDirectory)) {
    const z = Number(zoomEntry.name);
    const zoomRanges = layerRanges.filter((range) => range.z === z);
    for (const { name } of await fileStore.listDirectory(`${layerDirectory}/${zoomEntry.name}`)) {
      const directory = `${layerDirectory}/${zoomEntry.name}/${name}`;
      await pruneColumn(fileStore, directory, { z, x: Number(name) }, zoomRanges);
    }
  }
}

/** Deletes the layer directories that no extent uses, which an interrupted deletion leaves. */
export async function deleteOrphanLayers(
  fileStore: FileStore,
  neededExtents: readonly TileExtent[],
): Promise<void> {
  const neededDirectories = neededExtents.map((extent) => getLayerDirectory(extent.layer));
  for (const { name } of await fileStore.listDirectory(TILE_ROOT_DIRECTORY)) {
    const directory = `${TILE_ROOT_DIRECTORY}/${name}`;
    if (!neededDirectories.includes(directory)) await fileStore.deletePath(directory);
  }
}
