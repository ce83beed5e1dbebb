import { PHOTO_KINDS, type AiLabel } from "@pendage/shared";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { stationChildColumns } from "./stations";

export const photos = sqliteTable(
  "photos",
  {
    ...stationChildColumns,
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    filePath: text().notNull(),
    thumbnailPath: text().notNull(),
    annotationPath: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    hasScale: integer({ mode: "boolean" }),
    isScaleWarningDismissed: integer({ mode: "boolean" }).notNull(),
    aiLabels: text({ mode: "json" }).$type<AiLabel[]>().notNull(),
    caption: text().notNull(),
    takenAt: text().notNull(),
  },
  (table) => [index("photos_station").on(table.stationId, table.takenAt)],
);
