import { HCL_RESULTS, POSITION_SOURCES } from "@pendage/shared";
import { sql } from "drizzle-orm";
import { check, index, integer, real, sqliteTable, text, unique } from "drizzle-orm/sqlite-core";
import { projects } from "./projects";

export const stations = sqliteTable(
  "stations",
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    code: text().notNull(),
    name: text(),
    observedAt: text().notNull(),
    lat: real(),
    lon: real(),
    alt: real(),
    accuracyM: real(),
    positionSource: text({ enum: POSITION_SOURCES }),
    address: text(),
    isAddressManual: integer({ mode: "boolean" }).notNull(),
    rockType: text(),
    lithology: text().notNull(),
    chronoUnitId: text(),
    texture: text().notNull(),
    hclTest: text({ enum: HCL_RESULTS }),
    nextSampleNumber: integer().notNull(),
    updatedAt: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    unique("stations_project_code").on(table.projectId, table.code),
    index("stations_project_observed").on(table.projectId, table.observedAt),
    index("stations_project_age").on(table.projectId, table.chronoUnitId),
    check("stations_code", sql`length(code) > 0`),
    check("stations_position_pair", sql`(lat IS NULL) = (lon IS NULL)`),
    check("stations_position_range", sql`lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180`),
    check("stations_accuracy", sql`accuracyM >= 0`),
    check("stations_hcl_test", sql`hclTest IN ('none', 'weak', 'strong', 'powder')`),
  ],
);

/** Columns of every table whose rows belong to a station and are deleted with it. */
export const stationChildColumns = {
  id: text().primaryKey(),
  stationId: text()
    .notNull()
    .references(() => stations.id, { onDelete: "cascade" }),
  updatedAt: text().notNull(),
};
