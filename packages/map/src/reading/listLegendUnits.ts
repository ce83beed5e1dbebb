import { clampNumber } from "@pendage/shared";
import type { Bounds } from "../layers";
import {
  countTiles,
  getTileRanges,
  iterateTiles,
  projectToTileGrid,
  splitBounds,
  type TileSource,
} from "../tiles";
import type { MapUnit } from "./mapUnit";
import {
  searchScaleBands,
  type TileQuery,
  type UnitLookupOptions,
  type UnitSearchResult,
} from "./scaleBandSearch";

const MAX_TILE_COUNT = 16;

function listViewQueries(bounds: Bounds, zoom: number): TileQuery[] {
  return splitBounds(bounds).flatMap((part) => {
    const [west, south, east, north] = part;
    const northWest = projectToTileGrid({ lat: north, lon: west }, zoom);
    // Derived from the width, because a longitude of 180 wraps to the western edge of the grid.
    const eastX = northWest.x + ((east - west) / 360) * 2 ** zoom;
    const southY = projectToTileGrid({ lat: south, lon: west }, zoom).y;
    return Array.from(iterateTiles(getTileRanges([part], zoom)), (tile) => ({
      tile,
      box: {
        minX: clampNumber(northWest.x - tile.x, 0, 1),
        maxX: clampNumber(eastX - tile.x, 0, 1),
        minY: clampNumber(northWest.y - tile.y, 0, 1),
        maxY: clampNumber(southY - tile.y, 0, 1),
      },
    }));
  });
}

function computeMidpointMa({ ageRange }: MapUnit): number {
  return ageRange ? (ageRange.startMa + ageRange.endMa) / 2 : Number.MAX_VALUE;
}

function compareByAge(a: MapUnit, b: MapUnit): number {
  return computeMidpointMa(a) - computeMidpointMa(b) || a.name.localeCompare(b.name);
}

/** Lists the world geology units within `bounds`, youngest first, with undated units last. */
export async function listLegendUnits(
  tileSource: TileSource,
  bounds: Bounds,
  tileZoom: number,
  options: UnitLookupOptions = {},
): Promise<UnitSearchResult> {
  let maxZoom = Math.max(0, Math.floor(tileZoom));
  while (countTiles(getTileRanges(splitBounds(bounds), maxZoom)) > MAX_TILE_COUNT) maxZoom--;
  const listQueries = (zoom: number): TileQuery[] => listViewQueries(bounds, zoom);
  const result = await searchScaleBands(tileSource, listQueries, maxZoom, options);
  if (result.status !== "found") return result;
  const units = [...new Map(result.units.map((unit) => [unit.id, unit])).values()];
  return { ...result, units: units.sort(compareByAge) };
}
