import {
  COLLECTION_NAMES,
  type CollectionName,
  type Measurement,
  type NotebookRecords,
  type StationChildren,
} from "@pendage/shared";
import { eq, getTableColumns, inArray, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./database";
import { checklistItems } from "./schema/checklistItems";
import { measurements } from "./schema/measurements";
import { fossils, minerals, samples } from "./schema/observations";
import { photos } from "./schema/photos";
import { projects } from "./schema/projects";
import { stations } from "./schema/stations";

/** The rows of one collection to write or delete. */
export interface CollectionChanges {
  upsertedRecords: { id: string }[];
  deletedIds: string[];
}

export type NotebookChanges = Record<CollectionName, CollectionChanges>;

type IdentifiedTable = SQLiteTable & { id: SQLiteColumn };

const TABLES: Record<CollectionName, IdentifiedTable> = {
  projects,
  stations,
  measurements,
  minerals,
  fossils,
  samples,
  photos,
  checklistItems,
};

/** With 20 columns, this stays far below SQLite's 32,766 parameters per statement. */
const BATCH_SIZE = 100;

/** Breaks ties between equal timestamps, so that a restore keeps the order of every list. */
const INSERTION_ORDER = sql`rowid`;

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Returns the projects, stations and checklist of the notebook, or one project and its stations. */
export function readParentRecords(
  { orm }: Database,
  projectId?: string,
): Pick<NotebookRecords, "projects" | "stations" | "checklistItems"> {
  const isWholeNotebook = projectId === undefined;
  return {
    projects: orm
      .select()
      .from(projects)
      .where(isWholeNotebook ? undefined : eq(projects.id, projectId))
      .orderBy(projects.createdAt, INSERTION_ORDER)
      .all(),
    stations: orm
      .select()
      .from(stations)
      .where(isWholeNotebook ? undefined : eq(stations.projectId, projectId))
      .orderBy(stations.observedAt, stations.code, INSERTION_ORDER)
      .all(),
    checklistItems: isWholeNotebook
      ? orm.select().from(checklistItems).orderBy(checklistItems.order, INSERTION_ORDER).all()
      : [],
  };
}

/** Yields the children of `stationIds` in batches, so that the caller can pause between them. */
export function* readStationChildren(
  { orm }: Database,
  stationIds: readonly string[],
): Generator<StationChildren> {
  for (const ids of splitIntoBatches(stationIds)) {
    yield {
      // The table's CHECK constraints guarantee one of the two shapes of `Measurement`.
      measurements: orm
        .select()
        .from(measurements)
        .where(inArray(measurements.stationId, ids))
        .orderBy(measurements.takenAt, INSERTION_ORDER)
        .all() as Measurement[],
      minerals: orm
        .select()
        .from(minerals)
        .where(inArray(minerals.stationId, ids))
        .orderBy(minerals.createdAt, INSERTION_ORDER)
        .all(),
      fossils: orm
        .select()
        .from(fossils)
        .where(inArray(fossils.stationId, ids))
        .orderBy(fossils.createdAt, INSERTION_ORDER)
        .all(),
      samples: orm
        .select()
        .from(samples)
        .where(inArray(samples.stationId, ids))
        .orderBy(samples.createdAt, INSERTION_ORDER)
        .all(),
      photos: orm
        .select()
        .from(photos)
        .where(inArray(photos.stationId, ids))
        .orderBy(photos.takenAt, INSERTION_ORDER)
        .all(),
    };
  }
}

type Row = Record<string, unknown>;

/** Builds an upsert of `rowCount` rows, and returns a function that runs it. */
function prepareUpsert(
  { orm }: Database,
  table: IdentifiedTable,
  rowCount: number,
): (rows: Row[]) => void {
  const columns = Object.entries(getTableColumns(table));
  // A bare placeholder would be encoded by its column, which turns a null boolean into 0.
  const placeholderRows = Array.from({ length: rowCount }, (_, index) =>
    Object.fromEntries(columns.map(([key]) => [key, sql`${sql.placeholder(key + index)}`])),
  );
  const set = Object.fromEntries(
    columns
      .filter(([key]) => key !== "id")
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  const statement = orm
    .insert(table)
    .values(placeholderRows)
    .onConflictDoUpdate({ target: table.id, set })
    .prepare();

  return (rows) => {
    const parameters: Row = {};
    rows.forEach((row, index) => {
      for (const [key, column] of columns) {
        parameters[key + index] = row[key] === null ? null : column.mapToDriverValue(row[key]);
      }
    });
    statement.run(parameters);
  };
}

/** Full batches share one statement, because Drizzle builds SQL more slowly than SQLite runs it. */
function upsertRows(database: Database, table: IdentifiedTable, rows: readonly Row[]): void {
  let runUpsert: ((batch: Row[]) => void) | undefined;
  for (const batch of splitIntoBatches(rows)) {
    if (!runUpsert || batch.length < BATCH_SIZE)
      runUpsert = prepareUpsert(database, table, batch.length);
    runUpsert(batch);
  }
}

/** Applies `changes`. Call it inside `Notebook.write`, whose COMMIT checks the foreign keys. */
export function applyNotebookChanges(database: Database, changes: NotebookChanges): void {
  const { orm } = database;
  // A line can precede the plane that it references. SQLite resets this at the end of the transaction.
  orm.run(sql`PRAGMA defer_foreign_keys = ON`);

  for (const name of COLLECTION_NAMES) {
    const table = TABLES[name];
    for (const ids of splitIntoBatches(changes[name].deletedIds)) {
      orm.delete(table).where(inArray(table.id, ids)).run();
    }
  }

  // Frees the codes that are about to be rewritten, since two stations may have swapped theirs.
  for (const ids of splitIntoBatches(changes.stations.upsertedRecords.map(({ id }) => id))) {
    orm.update(stations).set({ code: stations.id }).where(inArray(stations.id, ids)).run();
  }

  for (const name of COLLECTION_NAMES) {
    upsertRows(database, TABLES[name], changes[name].upsertedRecords);
  }
}
