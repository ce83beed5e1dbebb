export * from "./fields";
export * from "./measurement";
export * from "./observation";
export * from "./photo";
export * from "./project";
export * from "./settings";
export * from "./station";
