import type { MapViewProps } from "@pendage/map";
import type { ComponentType } from "react";

/** The renderer of the map: MapLibre Native on a phone. */
export type MapView = ComponentType<MapViewProps>;
