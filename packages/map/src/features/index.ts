export * from "./positionFeatures";
export * from "./sheetFeatures";
export * from "./stationFeatures";
