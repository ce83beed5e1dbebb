/** Converts drizzle-kit's SQL files to one JSON module, which Metro bundles without a plugin. */
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";
import path from "node:path";

const appDirectory = path.join(__dirname, "../packages/app");
const migrations = readMigrationFiles({ migrationsFolder: path.join(appDirectory, "drizzle") }).map(
  (migration) => migration.sql.map((statement) => statement.trim()),
);
writeFileSync(
  path.join(appDirectory, "src/db/migrations.json"),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
