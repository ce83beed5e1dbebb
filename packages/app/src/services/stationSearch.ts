import {
  getChronoSearchText,
  getChronoUnit,
  getRockType,
  HCL_LABELS,
  normalizeSearchText,
  STRUCTURE_STYLES,
  type StructureType,
} from "@pendage/shared";
import type { Database } from "../db/database";
import { listStationSearchRows, type StationSearchRow } from "../db/stationListRepository";

function buildSearchText(row: StationSearchRow): string {
  const chronoUnit = getChronoUnit(row.chronoUnitId);
  const structureTypes = (row.structureTypes?.split(",") ?? []) as StructureType[];
  const parts = [
    row.text,
    getRockType(row.rockType)?.searchNames,
    chronoUnit && getChronoSearchText(chronoUnit),
    row.hclTest && `HCl ${HCL_LABELS[row.hclTest]}`,
    ...structureTypes.map((structureType) => STRUCTURE_STYLES[structureType].label),
  ];
  return normalizeSearchText(parts.flat().join(" "));
}

/** Returns each station's normalized text by id. It reads nothing unless `isSearching`. */
export function buildStationSearchIndex(
  database: Database,
  projectId: string,
  isSearching: boolean,
): Record<string, string> {
  if (!isSearching) return {};
  const rows = listStationSearchRows(database, projectId);
  return Object.fromEntries(rows.map((row) => [row.id, buildSearchText(row)]));
}
