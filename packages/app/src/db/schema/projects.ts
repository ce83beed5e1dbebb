import { sql } from "drizzle-orm";
import { check, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const projects = sqliteTable(
  "projects",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    description: text().notNull(),
    nextStationNumber: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    lastEditedAt: text().notNull(),
  },
  () => [check("projects_name_length", sql`length(name) BETWEEN 1 AND 80`)],
);
