export * from "./features";
export * from "./layers";
export * from "./offline";
export * from "./reading";
export * from "./style";
export * from "./tiles";
export * from "./view";
