import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { type Bounds, getTileBounds, intersectBounds } from "@pendage/map";
import { type LandMask, loadLandMask } from "./landMask";
import { createLandscape, getUnitKm } from "./landscape";
import { encodeRasterTile, renderRasterTile } from "./rasterTiles";
import type { TileRequest } from "./tileRequest";
import { renderBaseTile, renderGeologyTile } from "./vectorTiles";

/** Where the real source holds only its coarse maps, and answers empty tiles from zoom 6. */
const EAST_ASIA: Bounds = [90, 22, 131, 48];
/** Zooms 9 to 14 of the world geology are one map, between the two finest simulated scales. */
const FINEST_BAND_UNIT_KM = 2.5;

let landMaskPromise: Promise<LandMask> | undefined;

function isCovered({ layer, tile }: TileRequest): boolean {
  if (tile.z < layer.zooms[0] || tile.z > layer.zooms[1]) return false;
  return !layer.bounds || intersectBounds(getTileBounds(tile), layer.bounds).length > 0;
}

/** Returns the body for a tile outside a layer: blank from the WMS, null (404) from the others. */
async function createUncoveredContent({ service }: TileRequest): Promise<Uint8Array | null> {
  return service === "wms" ? encodeRasterTile([], "png") : null;
}

/** Returns the body that the source would answer with, or null where it would answer 404. */
export async function createTileContent(
  request: TileRequest,
  realTileDirectory?: string,
): Promise<Uint8Array | null> {
  if (!isCovered(request)) return createUncoveredContent(request);
  const { layer, tile } = request;
  if (layer.theme === "worldGeology" && realTileDirectory) {
    const tilePath = path.join(realTileDirectory, `${tile.z}/${tile.x}/${tile.y}.mvt`);
    return existsSync(tilePath) ? readFile(tilePath) : new Uint8Array();
  }

  const landMask = await (landMaskPromise ??= loadLandMask());
  if (layer.theme === "worldGeology") {
    const isUnmapped = tile.z >= 6 && intersectBounds(getTileBounds(tile), EAST_ASIA).length > 0;
    const unitKm = tile.z >= 9 ? FINEST_BAND_UNIT_KM : getUnitKm(tile.z);
    return isUnmapped
      ? new Uint8Array()
      : renderGeologyTile(createLandscape(tile, landMask, unitKm));
  }
  const landscape = createLandscape(tile, landMask, getUnitKm(tile.z));
  return layer.theme === "worldBase"
    ? renderBaseTile(landscape, tile.z)
    : renderRasterTile(landscape, layer.theme, layer.format);
}
