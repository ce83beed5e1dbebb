import type { Coordinates } from "@pendage/shared";
import type { Bounds } from "../layers";
import { FRENCH_SHEET_RUNS } from "./frenchSheetRuns";
import { IRREGULAR_FRENCH_SHEETS } from "./irregularFrenchSheets";

/** A sheet of the 1:50,000 geological map of France. */
export interface FrenchSheet {
  number: number;
  name: string;
  bounds: Bounds;
  /** The explanatory notice, a PDF. It is served over HTTP only: open it in the system browser. */
  noticeUrl: string;
}

// The sheet grid is 0.4 by 0.2 grads, laid out from the Paris meridian. These are WGS 84 degrees.
const GRID_WEST = -5.0435;
const GRID_NORTH = 51.12;
const CELL_WIDTH = 0.36;
const CELL_HEIGHT = 0.18;

let cachedSheets: FrenchSheet[] | undefined;

function createSheet(
  number: number,
  name: string,
  west: number,
  north: number,
  east: number,
  south: number,
): FrenchSheet {
  return {
    number,
    name,
    bounds: [
      GRID_WEST + west * CELL_WIDTH,
      GRID_NORTH - south * CELL_HEIGHT,
      GRID_WEST + east * CELL_WIDTH,
      GRID_NORTH - north * CELL_HEIGHT,
    ],
    noticeUrl: `http://ficheinfoterre.brgm.fr/Notices/${String(number).padStart(4, "0")}N.pdf`,
  };
}

function computeArea({ bounds: [west, south, east, north] }: FrenchSheet): number {
  return (east - west) * (north - south);
}

/** Returns every sheet in lookup order: whole cells, then irregular sheets from small to large. */
export function listFrenchSheets(): readonly FrenchSheet[] {
  cachedSheets ??= [
    ...FRENCH_SHEET_RUNS.flatMap(([firstNumber, firstColumn, row, names]) =>
      names.split("|").map((name, index) => {
        const column = firstColumn + index;
        return createSheet(firstNumber + index, name, column, row, column + 1, row + 1);
      }),
    ),
    ...IRREGULAR_FRENCH_SHEETS.map((sheet) => createSheet(...sheet)).sort(
      (a, b) => computeArea(a) - computeArea(b),
    ),
  ];
  return cachedSheets;
}

/** Returns the sheet that holds `point`, or null. An irregular sheet is tested by its bounding box. */
export function findFrenchSheet({ lat, lon }: Coordinates): FrenchSheet | null {
  const sheet = listFrenchSheets().find(
    ({ bounds: [west, south, east, north] }) =>
      lon >= west && lon <= east && lat >= south && lat <= north,
  );
  return sheet ?? null;
}
