import type { TileCoordinates } from "./tileGrid";
import type { TileLayer } from "../layers";

export const TILE_ROOT_DIRECTORY = "tiles";

/** The side of the EPSG:3857 square, in metres. */
export const MERCATOR_EXTENT_M = 2 * Math.PI * 6378137;

function formatMercatorBounds({ z, x, y }: TileCoordinates): string {
  const sideM = MERCATOR_EXTENT_M / 2 ** z;
  const originM = MERCATOR_EXTENT_M / 2;
  return [
    x * sideM - originM,
    originM - (y + 1) * sideM,
    (x + 1) * sideM - originM,
    originM - y * sideM,
  ].join(",");
}

export function expandTileUrl(urlTemplate: string, tile: TileCoordinates): string {
  return urlTemplate
    .replaceAll("{z}", String(tile.z))
    .replaceAll("{x}", String(tile.x))
    .replaceAll("{y}", String(tile.y))
    .replaceAll("{bbox-epsg-3857}", formatMercatorBounds(tile));
}

/** Returns the 32-bit FNV-1a hash of `text` in hexadecimal. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(8, "0");
}

/** Returns `tiles/{layer}`. The name includes a hash of the address, so two addresses never mix. */
export function getLayerDirectory(layer: Pick<TileLayer, "id" | "urlTemplate">): string {
  return `${TILE_ROOT_DIRECTORY}/${layer.id}-${hashText(layer.urlTemplate)}`;
}

export function getTilePath(layer: TileLayer, { z, x, y }: TileCoordinates): string {
  return `${getLayerDirectory(layer)}/${z}/${x}/${y}`;
}
