export * from "./arTargets";
export * from "./cameraProjection";
export * from "./markerLayout";
export * from "./sampleSmoothing";
