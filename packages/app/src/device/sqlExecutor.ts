import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openDatabaseSync } from "expo-sqlite";
import type { SqlExecutor, SqlValue } from "../services/SqlExecutor";

const DATABASE_NAME = "notebook.db";

/**
 * Opens the notebook with SQLite's default rollback journal and full synchronization: a committed
 * write survives a power loss, and the whole notebook is always in the one file.
 */
export function openDeviceDatabase(): SqlExecutor {
  const connection = openDatabaseSync(DATABASE_NAME);
  return {
    execute(sql, parameters = []) {
      const statement = connection.prepareSync(sql);
      try {
        return statement.executeForRawResultSync(parameters).getAllSync() as SqlValue[][];
      } finally {
        statement.finalizeSync();
      }
    },
    close: () => connection.closeSync(),
  };
}

/** expo-sqlite keeps its files in `SQLite/` under the document directory on both platforms. */
export function shareDeviceDatabaseFile(): Promise<void> {
  const file = new File(Paths.document, "SQLite", DATABASE_NAME);
  return shareAsync(file.uri, { mimeType: "application/vnd.sqlite3" });
}
