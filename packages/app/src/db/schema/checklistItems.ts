import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const checklistItems = sqliteTable("checklist_items", {
  id: text().primaryKey(),
  label: text().notNull(),
  checked: integer({ mode: "boolean" }).notNull(),
  order: integer().notNull(),
  updatedAt: text().notNull(),
});
