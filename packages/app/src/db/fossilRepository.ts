import type { Fossil } from "@pendage/shared";
import type { Database } from "./database";
import { fossils } from "./schema/observations";
import {
  createEntryFields,
  deleteEntry,
  listEntries,
  listRecentValues,
  upsertEntry,
} from "./stationEntries";

export function listFossils(database: Database, stationId: string): Fossil[] {
  return listEntries(database, fossils, stationId);
}

export function listRecentTaxa(database: Database): string[] {
  return listRecentValues(database, fossils.taxon);
}

export function listRecentPreservations(database: Database): string[] {
  return listRecentValues(database, fossils.preservation);
}

export function insertFossil(
  database: Database,
  stationId: string,
  values: Pick<Fossil, "taxon" | "preservation">,
): void {
  upsertFossil(database, { ...createEntryFields(database, stationId), ...values });
}

export function upsertFossil(database: Database, fossil: Fossil): void {
  upsertEntry(database, fossils, fossil);
}

export function deleteFossil(database: Database, fossil: Fossil): void {
  deleteEntry(database, fossils, fossil);
}
