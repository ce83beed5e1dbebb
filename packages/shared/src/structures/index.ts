export * from "./styles";
export * from "./symbols";
