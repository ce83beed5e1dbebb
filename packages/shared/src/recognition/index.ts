export * from "./assistantFields";
export * from "./assistantPrompt";
export * from "./modelInput";
export * from "./modelOutputs";
export * from "./specimenClasses";
export * from "./suggestions";
export * from "./transcript";
