export * from "./bounds";
export * from "./createTileSource";
export * from "./tileAddress";
export * from "./tileContent";
export * from "./tileGrid";
export type * from "./TileSource";
