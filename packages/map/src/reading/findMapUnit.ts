import type { Coordinates } from "@pendage/shared";
import { getTileAtPoint, projectToTileGrid, type TileSource } from "../tiles";
import type { MapUnit } from "./mapUnit";
import {
  searchScaleBands,
  type MissingUnits,
  type TileQuery,
  type UnitLookupOptions,
} from "./scaleBandSearch";

export type MapUnitLookup = { status: "found"; unit: MapUnit; tileZoom: number } | MissingUnits;

function buildPointQuery(point: Coordinates, zoom: number): TileQuery {
  const tile = getTileAtPoint(point, zoom);
  const position = projectToTileGrid(point, zoom);
  const x = position.x - tile.x;
  const y = position.y - tile.y;
  return { tile, box: { minX: x, maxX: x, minY: y, maxY: y } };
}

/** Reads the unit at `point` from the finest world geology map that covers it. */
export async function findMapUnit(
  tileSource: TileSource,
  point: Coordinates,
  options: UnitLookupOptions = {},
): Promise<MapUnitLookup> {
  const listQueries = (zoom: number): TileQuery[] => [buildPointQuery(point, zoom)];
  const result = await searchScaleBands(tileSource, listQueries, Infinity, options);
  if (result.status !== "found") return result;
  const [unit] = result.units;
  return unit ? { status: "found", unit, tileZoom: result.tileZoom } : { status: "unmapped" };
}
