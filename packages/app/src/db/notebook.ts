import type { SqlExecutor } from "../services/SqlExecutor";
import { createDatabase, type Database } from "./database";
import { migrateDatabase } from "./migrate";
import { runTransaction } from "./transaction";

/** The open, migrated database, with change notification. */
export interface Notebook {
  /** For reads. Writes go through `write`. */
  database: Database;
  /**
   * Runs the synchronous `operation` in one transaction, then notifies subscribers. Throws if the
   * write fails. Do file I/O before or after it, and do not nest calls.
   */
  write<Data>(operation: (database: Database) => Data): Data;
  /** Returns a counter that increases with each committed write. */
  getRevision(): number;
  subscribe(listener: () => void): () => void;
}

/** Migrates the database behind `executor`. On failure, closes it unchanged and throws. */
export function openNotebook(executor: SqlExecutor, generateId: () => string): Notebook {
  try {
    migrateDatabase(executor);
  } catch (error) {
    executor.close();
    throw error;
  }

  const database = createDatabase(executor, generateId);
  const listeners = new Set<() => void>();
  let revision = 0;

  return {
    database,
    write(operation) {
      const data = runTransaction(executor, () => operation(database));
      revision += 1;
      for (const listener of [...listeners]) listener();
      return data;
    },
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
