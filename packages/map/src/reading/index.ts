export * from "./findMapUnit";
export * from "./frenchSheets";
export * from "./listLegendUnits";
export * from "./lithologyLegend";
export * from "./mapScale";
export * from "./mapUnit";
export type { MissingUnits, UnitLookupOptions, UnitSearchResult } from "./scaleBandSearch";
export * from "./timeBar";
