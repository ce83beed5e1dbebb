export * from "./attitudeForm";
export * from "./measurementEdits";
export * from "./measurementValues";
