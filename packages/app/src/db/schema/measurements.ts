import { MEASUREMENT_SOURCES, SLIP_SENSES, type StructureType } from "@pendage/shared";
import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from "drizzle-orm/sqlite-core";
import { stationChildColumns } from "./stations";

export const measurements = sqliteTable(
  "measurements",
  {
    ...stationChildColumns,
    kind: text({ enum: ["plane", "line"] }).notNull(),
    structureType: text().$type<StructureType>().notNull(),
    dipDir: real(),
    dip: real(),
    trend: real(),
    plunge: real(),
    isOverturned: integer({ mode: "boolean" }).notNull(),
    slipSense: text({ enum: SLIP_SENSES }),
    parentMeasurementId: text().references((): AnySQLiteColumn => measurements.id, {
      onDelete: "set null",
    }),
    source: text({ enum: MEASUREMENT_SOURCES }).notNull(),
    label: text(),
    declinationApplied: real().notNull(),
    isDeclinationVerified: integer({ mode: "boolean" }).notNull(),
    hasMagneticInterference: integer({ mode: "boolean" }).notNull(),
    angularDeviation: real(),
    takenAt: text().notNull(),
  },
  (table) => [
    index("measurements_station").on(table.stationId, table.takenAt),
    index("measurements_parent").on(table.parentMeasurementId),
    check(
      "measurements_kind_fields",
      sql`(kind = 'plane' AND dipDir + dip IS NOT NULL AND coalesce(trend, plunge) IS NULL) OR (kind = 'line' AND trend + plunge IS NOT NULL AND coalesce(dipDir, dip) IS NULL)`,
    ),
    check("measurements_plane", sql`dipDir >= 0 AND dipDir < 360 AND dip BETWEEN 0 AND 90`),
    check("measurements_line", sql`trend >= 0 AND trend < 360 AND plunge BETWEEN 0 AND 90`),
    check("measurements_source", sql`source IN ('sensor', 'manual')`),
  ],
);
