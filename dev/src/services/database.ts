import type { PlatformServices } from "@pendage/app/src/services/Services";
import type { SqlExecutor } from "@pendage/app/src/services/SqlExecutor";
import { createSqlJsExecutor } from "@pendage/app/test/fakes/sqlJsExecutor";
import { get, set } from "idb-keyval";
import initSqlJs from "sql.js";
import { createStore } from "zustand";
import { storageSimulation } from "../simulatedPhone";
import { downloadUrl } from "./system";

const STORAGE_KEY = "notebook.db";

/** The page exposes this, so that a test can wait for IndexedDB before it reloads the page. */
export const databaseStatus = createStore(() => ({ pendingWriteCount: 0 }));

/** SQLite in memory, copied to IndexedDB after each commit. */
export async function createBrowserDatabase(): Promise<
  Pick<PlatformServices, "openDatabase" | "shareDatabaseFile">
> {
  const { Database } = await initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` });
  const connection = new Database(await get<Uint8Array>(STORAGE_KEY));
  const executor = createSqlJsExecutor(connection, () => storageSimulation.getState().isFull);
  let isCopyScheduled = false;

  async function copyToIndexedDb(): Promise<void> {
    isCopyScheduled = false;
    const bytes = connection.export();
    // export() reopens the connection, which turns foreign keys off.
    connection.run("PRAGMA foreign_keys = ON");
    await set(STORAGE_KEY, bytes);
    databaseStatus.setState((status) => ({ pendingWriteCount: status.pendingWriteCount - 1 }));
  }

  function scheduleCopy(): void {
    if (isCopyScheduled) return;
    isCopyScheduled = true;
    databaseStatus.setState((status) => ({
      pendingWriteCount: status.pendingWriteCount + 1,
    }));
    setTimeout(copyToIndexedDb);
  }

  const persistentExecutor: SqlExecutor = {
    ...executor,
    execute(sql, parameters) {
      const rows = executor.execute(sql, parameters);
      if (sql === "COMMIT") scheduleCopy();
      return rows;
    },
  };

  return {
    openDatabase: () => persistentExecutor,
    async shareDatabaseFile() {
      const bytes = (await get<Uint8Array<ArrayBuffer>>(STORAGE_KEY)) ?? "";
      downloadUrl(URL.createObjectURL(new Blob([bytes])), STORAGE_KEY);
    },
  };
}
