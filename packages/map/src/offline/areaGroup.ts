import { groupItems } from "@pendage/shared";
import type { Bounds } from "../layers";
import type { TileArea, TileAreaStatus } from "./TileArea";

/** One download as the user sees it: the areas of its layers, summed. */
export interface AreaGroup {
  id: string;
  name: string;
  bbox: Bounds;
  minZoom: number;
  maxZoom: number;
  createdAt: string;
  areas: TileArea[];
  tileCount: number;
  storedTileCount: number;
  failedTileCount: number;
  bytes: number;
  status: TileAreaStatus;
}

function combineStatuses(areas: TileArea[]): TileAreaStatus {
  const statuses = new Set(areas.map((area) => area.status));
  if (statuses.has("downloading")) return "downloading";
  if (statuses.has("queued")) return "queued";
  if (statuses.size > 1 || statuses.has("partial")) return "partial";
  return statuses.has("done") ? "done" : "failed";
}

function summarizeGroup(first: TileArea, areas: TileArea[]): AreaGroup {
  const sumField = (field: "tileCount" | "storedTileCount" | "failedTileCount" | "bytes"): number =>
    areas.reduce((total, area) => total + area[field], 0);
  return {
    id: first.groupId,
    name: first.name,
    bbox: first.bbox,
    minZoom: first.requestedMinZoom,
    maxZoom: first.requestedMaxZoom,
    createdAt: first.createdAt,
    areas,
    tileCount: sumField("tileCount"),
    storedTileCount: sumField("storedTileCount"),
    failedTileCount: sumField("failedTileCount"),
    bytes: sumField("bytes"),
    status: combineStatuses(areas),
  };
}

/** Groups `areas`, which are oldest first, into downloads, newest first. */
export function groupAreas(areas: readonly TileArea[]): AreaGroup[] {
  return [...groupItems(areas, (area) => area.groupId).values()]
    .flatMap((members) => (members[0] ? [summarizeGroup(members[0], members)] : []))
    .reverse();
}
