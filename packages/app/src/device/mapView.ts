import { NativeMapView, setMapUserAgent } from "@pendage/map/native";
import type { MapView } from "../services/MapView";

export function createMapView(userAgent: string): MapView {
  setMapUserAgent(userAgent);
  return NativeMapView;
}
