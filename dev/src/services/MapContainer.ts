import type { Map as MapLibreMap } from "maplibre-gl";

/** The container exposes its map, so that browser tests can ask what is drawn. */
export type MapContainer = HTMLDivElement & { map?: MapLibreMap };
