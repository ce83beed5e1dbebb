import type { Fossil, Mineral, Sample } from "@pendage/shared";
import { asc, desc, eq, sql } from "drizzle-orm";
import { createTimestamp, type Database } from "./database";
import { markProjectEdited } from "./projectRepository";
import type { fossils, minerals, samples } from "./schema/observations";

// Queries that the mineral, fossil and sample repositories share.

type EntryTable = typeof minerals | typeof fossils | typeof samples;
type Entry = Mineral | Fossil | Sample;
type EntryFields = Pick<Entry, "id" | "stationId" | "createdAt" | "updatedAt">;

export function createEntryFields(database: Database, stationId: string): EntryFields {
  const createdAt = createTimestamp();
  return { id: database.generateId(), stationId, createdAt, updatedAt: createdAt };
}

/** Returns the rows of a station in the order of their creation. */
export function listEntries<Table extends EntryTable>(
  { orm }: Database,
  table: Table,
  stationId: string,
): Table["$inferSelect"][] {
  const entryTable: EntryTable = table;
  return orm
    .select()
    .from(entryTable)
    .where(eq(entryTable.stationId, stationId))
    .orderBy(asc(entryTable.createdAt), sql`rowid`)
    .all();
}

/** Returns the distinct values of `column` in the whole notebook, most recently added first. */
export function listRecentValues(
  { orm }: Database,
  column: typeof minerals.name | typeof fossils.taxon | typeof fossils.preservation,
): string[] {
  const rows = orm
    .select({ value: column })
    .from(column.table)
    .groupBy(column)
    .orderBy(desc(sql`max(rowid)`))
    .all();
  return rows.flatMap(({ value }) => (value ? [value] : []));
}

/** Inserts `entry`, or replaces the row that has its id. */
export function upsertEntry(database: Database, table: EntryTable, entry: Entry): void {
  const row = { ...entry, updatedAt: createTimestamp() };
  database.orm.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }).run();
  markProjectEdited(database, entry.stationId);
}

export function deleteEntry(database: Database, table: EntryTable, entry: Entry): void {
  database.orm.delete(table).where(eq(table.id, entry.id)).run();
  markProjectEdited(database, entry.stationId);
}
