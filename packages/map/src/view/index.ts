export * from "./camera";
export * from "./credits";
export * from "./layerVisibility";
export * from "./MapView";
export * from "./scaleBand";
export * from "./scaleBar";
export * from "./testTile";
