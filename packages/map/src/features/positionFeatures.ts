import { type Coordinates, toRadians } from "@pendage/shared";
import type { Feature, FeatureCollection, Position } from "geojson";
import { wrapLongitude } from "../layers";

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;
const CIRCLE_SEGMENT_COUNT = 48;

export interface MapPosition extends Coordinates {
  accuracyM: number | null;
}

function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

function buildPointFeature({ lat, lon }: Coordinates, properties: Feature["properties"]): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: [lon, lat] } };
}

function buildCircle({ lat, lon }: Coordinates, radiusM: number): Position[] {
  const latRadius = radiusM / METRES_PER_DEGREE_OF_LATITUDE;
  const lonRadius = latRadius / Math.cos(toRadians(lat));
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return [lon + lonRadius * Math.cos(angle), lat + latRadius * Math.sin(angle)];
  });
}

/** Returns the blue dot and its accuracy circle. `heading` is a true azimuth in degrees. */
export function buildPositionFeatures(
  position: MapPosition | null,
  heading: number | null,
): FeatureCollection {
  if (!position) return collectFeatures([]);
  const dot = buildPointFeature(position, {
    kind: "position",
    ...(heading !== null && { heading }),
  });
  if (!position.accuracyM) return collectFeatures([dot]);
  const circle: Feature = {
    type: "Feature",
    properties: { kind: "accuracy" },
    geometry: { type: "Polygon", coordinates: [buildCircle(position, position.accuracyM)] },
  };
  return collectFeatures([circle, dot]);
}

/** Returns the line from `start` to `end`, the short way across the antimeridian. */
export function buildRouteFeatures(
  start: Coordinates | null,
  end: Coordinates | null,
): FeatureCollection {
  if (!start || !end) return collectFeatures([]);
  const coordinates = [
    [start.lon, start.lat],
    [start.lon + wrapLongitude(end.lon - start.lon), end.lat],
  ];
  return collectFeatures([
    { type: "Feature", properties: {}, geometry: { type: "LineString", coordinates } },
  ]);
}

export function buildPinFeatures(point: Coordinates | null): FeatureCollection {
  return collectFeatures(point ? [buildPointFeature(point, {})] : []);
}
