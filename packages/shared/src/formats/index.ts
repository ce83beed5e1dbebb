export * from "./csv";
export type * from "./exportDocument";
export * from "./fileName";
export * from "./geoJson";
export * from "./gpx";
export * from "./kml";
export * from "./records";
export { REPORT_PAGE } from "./report/reportStyle";
export * from "./report/stationSheet";
