import type { SqlExecutor } from "../services/SqlExecutor";
import bundledMigrations from "./migrations.json";
import { runTransaction } from "./transaction";

/**
 * Applies each migration after `PRAGMA user_version` in its own transaction.
 *
 * Drizzle's `migrate()` is not used: it turns foreign keys off inside a transaction, where the
 * pragma has no effect, so a migration that rebuilds a table would cascade to its child rows.
 */
export function migrateDatabase(
  executor: SqlExecutor,
  migrations: readonly string[][] = bundledMigrations,
): void {
  const storedVersion = Number(executor.execute("PRAGMA user_version")[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  executor.execute("PRAGMA foreign_keys = OFF");
  migrations.slice(storedVersion).forEach((statements, offset) => {
    const version = storedVersion + offset + 1;
    runTransaction(executor, () => {
      for (const statement of statements) executor.execute(statement);
      if (executor.execute("PRAGMA foreign_key_check").length > 0) {
        throw new Error(`Migration ${version} violates a foreign key`);
      }
      executor.execute(`PRAGMA user_version = ${version}`);
    });
  });
  executor.execute("PRAGMA foreign_keys = ON");
}
