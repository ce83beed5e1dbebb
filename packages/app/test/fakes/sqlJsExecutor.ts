import type { Database } from "sql.js";
import type { SqlExecutor, SqlValue } from "../../src/services/SqlExecutor";

/** Real SQLite, compiled to WebAssembly. While `isStorageFull()` is true, COMMIT fails as on a full disk. */
export function createSqlJsExecutor(
  connection: Database,
  isStorageFull: () => boolean = () => false,
): SqlExecutor {
  return {
    execute(sql, parameters = []) {
      if (sql === "COMMIT" && isStorageFull()) throw new Error("database or disk is full");
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    // The connection holds the only copy of the data, so it stays open for the next start.
    close: () => undefined,
  };
}
