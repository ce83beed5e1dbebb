export * from "./nearestTown";
