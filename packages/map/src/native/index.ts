export * from "./NativeMapView";
