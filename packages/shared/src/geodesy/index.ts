export { parseLatitude, parseLongitude } from "./angleParser";
export * from "./coordinateFormat";
export * from "./coordinateParser";
export * from "./coordinates";
export * from "./distance";
export * from "./geoid";
export * from "./gridProjections";
export * from "./lengthFormat";
