import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { stationChildColumns } from "./stations";

const listEntryColumns = { ...stationChildColumns, createdAt: text().notNull() };

export const minerals = sqliteTable(
  "minerals",
  { ...listEntryColumns, name: text().notNull(), abundancePct: integer() },
  (table) => [
    index("minerals_station").on(table.stationId),
    check("minerals_abundance", sql`abundancePct BETWEEN 0 AND 100`),
  ],
);

export const fossils = sqliteTable(
  "fossils",
  { ...listEntryColumns, taxon: text().notNull(), preservation: text() },
  (table) => [index("fossils_station").on(table.stationId)],
);

export const samples = sqliteTable(
  "samples",
  { ...listEntryColumns, code: text().notNull(), description: text().notNull() },
  (table) => [index("samples_station").on(table.stationId)],
);
