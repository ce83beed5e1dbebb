import type { SqlExecutor } from "../services/SqlExecutor";

/** Runs the synchronous `operation` atomically. Rolls back and rethrows if it or COMMIT fails. */
export function runTransaction<Data>(executor: SqlExecutor, operation: () => Data): Data {
  executor.execute("BEGIN IMMEDIATE");
  try {
    const data = operation();
    executor.execute("COMMIT");
    return data;
  } catch (error) {
    try {
      executor.execute("ROLLBACK");
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back; `error` is the cause.
    }
    throw error;
  }
}
