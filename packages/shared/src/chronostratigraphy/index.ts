export * from "./chart";
export { CHART_ATTRIBUTION, CHART_VERSION } from "./chartTable";
export * from "./chronoUnit";
export * from "./lookup";
