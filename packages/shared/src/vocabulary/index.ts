export * from "./gear";
export * from "./hcl";
export { ROCK_FAMILIES, ROCK_FAMILY_LABELS, type RockFamily } from "./rockTable";
export * from "./rockSuggestions";
export * from "./rockTypes";
export * from "./sampleCodes";
export * from "./specimens";
export * from "./suggestions";
export * from "./textures";
