export * from "./buildMapStyle";
export * from "./geoJsonSources";
export * from "./mapAssets";
export * from "./palette";
export * from "./splitMapStyle";
export type { SourceOverride } from "./tileSources";
