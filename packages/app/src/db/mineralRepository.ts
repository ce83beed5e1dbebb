import type { Mineral } from "@pendage/shared";
import type { Database } from "./database";
import { minerals } from "./schema/observations";
import {
  createEntryFields,
  deleteEntry,
  listEntries,
  listRecentValues,
  upsertEntry,
} from "./stationEntries";

export function listMinerals(database: Database, stationId: string): Mineral[] {
  return listEntries(database, minerals, stationId);
}

export function listRecentMineralNames(database: Database): string[] {
  return listRecentValues(database, minerals.name);
}

export function insertMineral(
  database: Database,
  stationId: string,
  values: Pick<Mineral, "name" | "abundancePct">,
): void {
  upsertMineral(database, { ...createEntryFields(database, stationId), ...values });
}

export function upsertMineral(database: Database, mineral: Mineral): void {
  upsertEntry(database, minerals, mineral);
}

export function deleteMineral(database: Database, mineral: Mineral): void {
  deleteEntry(database, minerals, mineral);
}
