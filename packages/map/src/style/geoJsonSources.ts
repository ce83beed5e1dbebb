import type { SourceSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";

export const GEOJSON_SOURCE_IDS = [
  "land",
  "sheets",
  "mask",
  "savedAreas",
  "route",
  "position",
  "stations",
  "pin",
] as const;

export type GeoJsonSourceId = (typeof GEOJSON_SOURCE_IDS)[number];

/** The features of each GeoJSON source. The style itself holds empty collections. */
export type SourceData = Record<GeoJsonSourceId, FeatureCollection>;

export const STATION_SOURCE_ID = "stations" satisfies GeoJsonSourceId;

export const EMPTY_FEATURES: FeatureCollection = { type: "FeatureCollection", features: [] };

/** Stations are clustered up to this zoom, and drawn with their symbols above it. */
export const MAX_CLUSTER_ZOOM = 11;
const CLUSTER_RADIUS = 44;

export function isGeoJsonSourceId(sourceId: string): sourceId is GeoJsonSourceId {
  return GEOJSON_SOURCE_IDS.some((id) => id === sourceId);
}

export function buildGeoJsonSources(): Record<string, SourceSpecification> {
  const source = { type: "geojson", data: EMPTY_FEATURES } as const;
  return {
    ...Object.fromEntries(GEOJSON_SOURCE_IDS.map((id) => [id, source])),
    [STATION_SOURCE_ID]: {
      ...source,
      cluster: true,
      clusterMaxZoom: MAX_CLUSTER_ZOOM,
      clusterRadius: CLUSTER_RADIUS,
    },
  };
}
