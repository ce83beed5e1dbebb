import type { Bounds, TileLayer } from "../layers";
import { getLayerBounds, getTileRanges, intersectBounds, type TileRange } from "../tiles";

export type TileAreaStatus = "queued" | "downloading" | "done" | "failed" | "partial";

/** Why an area is "partial" or "failed". */
export type StopReason =
  | "paused"
  | "offline"
  | "missingTiles"
  | "storageError"
  | "byteLimit"
  | "unreachable"
  | "invalidContent"
  | "refused"
  | "serverError";

/** The tiles of one layer in a box. */
export interface TileExtent {
  layer: TileLayer;
  bbox: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** One layer of a download. The areas that share a `groupId` are listed as one. */
export interface TileArea extends TileExtent {
  id: string;
  groupId: string;
  name: string;
  layerId: string;
  /** The range that the user chose. `minZoom` and `maxZoom` are clamped to the layer. */
  requestedMinZoom: number;
  requestedMaxZoom: number;
  tileCount: number;
  storedTileCount: number;
  failedTileCount: number;
  bytes: number;
  status: TileAreaStatus;
  stopReason: StopReason | null;
  /** While the server rate-limits the layer: when requests resume, in ms since the Unix epoch. */
  retryAtMs: number | null;
  createdAt: string;
}

export interface TileAreaRepository {
  listTileAreas(): TileArea[];
  insertTileAreas(areas: TileArea[]): void;
  updateTileAreas(areas: TileArea[]): void;
  deleteTileAreaGroup(groupId: string): void;
}

/** Returns the tile ranges of `extent` within the bounds of its layer, coarsest zoom first. */
export function getExtentRanges({ layer, bbox, minZoom, maxZoom }: TileExtent): TileRange[] {
  const boxes = intersectBounds(bbox, getLayerBounds(layer));
  const ranges: TileRange[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) ranges.push(...getTileRanges(boxes, zoom));
  return ranges;
}

export function isAreaActive(area: TileArea): boolean {
  return area.status === "queued" || area.status === "downloading";
}
