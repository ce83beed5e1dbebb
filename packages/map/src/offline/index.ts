export * from "./areaGroup";
export * from "./boxFeatures";
export * from "./createTileDownloader";
export * from "./downloadPlan";
export * from "./sourceSelection";
export * from "./TileArea";
export type * from "./TileDownloader";
export { measureSharedByteCount } from "./tileStorage";
