export * from "./angles";
export * from "./collections";
export * from "./color";
export * from "./dates";
export type * from "./FileStore";
export * from "./numbers";
export * from "./result";
export * from "./text";
export * from "./xml";
