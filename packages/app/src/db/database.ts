import { drizzle, type ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite/driver";
import type { SqlExecutor, SqlValue } from "../services/SqlExecutor";

/** The first parameter of every repository function. */
export interface Database {
  orm: ExpoSQLiteDatabase;
  generateId: () => string;
}

/**
 * Connects Drizzle's synchronous driver to `executor`. The driver never finalizes the statements
 * that it prepares, so it receives this client instead of the expo-sqlite connection. The client
 * returns rows as arrays only: read through the query builder, not through `orm.all(sql)`.
 */
export function createDatabase(executor: SqlExecutor, generateId: () => string): Database {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (parameters: SqlValue[]) => executor.execute(sql, parameters),
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => executor.execute(sql, parameters),
      }),
    }),
  };
  return { orm: drizzle(client as unknown as Parameters<typeof drizzle>[0]), generateId };
}

export function createTimestamp(): string {
  return new Date().toISOString();
}
