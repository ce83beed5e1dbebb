import type { Bounds, StopReason, TileAreaStatus, TileLayer } from "@pendage/map";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const tileAreas = sqliteTable("tile_areas", {
  id: text("id").primaryKey(),
  groupId: text("group_id").notNull(),
  name: text("name").notNull(),
  layerId: text("layer_id").notNull(),
  /** The layer as it was at download time, so that a resumed download keeps its address. */
  layer: text("layer", { mode: "json" }).$type<TileLayer>().notNull(),
  bbox: text("bbox", { mode: "json" }).$type<Bounds>().notNull(),
  minZoom: integer("min_zoom").notNull(),
  maxZoom: integer("max_zoom").notNull(),
  requestedMinZoom: integer("requested_min_zoom").notNull(),
  requestedMaxZoom: integer("requested_max_zoom").notNull(),
  tileCount: integer("tile_count").notNull(),
  storedTileCount: integer("stored_tile_count").notNull(),
  failedTileCount: integer("failed_tile_count").notNull(),
  bytes: integer("bytes").notNull(),
  status: text("status").$type<TileAreaStatus>().notNull(),
  stopReason: text("stop_reason").$type<StopReason>(),
  retryAtMs: integer("retry_at_ms"),
  createdAt: text("created_at").notNull(),
});
