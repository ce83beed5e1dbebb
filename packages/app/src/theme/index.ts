export * from "./metrics";
export * from "./palettes";
export * from "./themes";
export * from "./typography";
