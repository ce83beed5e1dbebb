import { roundToDecimals } from "@pendage/shared";
import type { FeatureCollection, MultiPolygon, Position } from "geojson";
import { feature } from "topojson-client";

const MAX_LATITUDE = 85.06;

/**
 * The source rings are spherical and jump by 360° at the antimeridian. Returns a ring with
 * continuous longitudes; one that circles the South Pole is closed along the edge of the map.
 */
function unwrapRing(ring: Position[]): Position[] {
  const positions: [number, number][] = [];
  for (const [lon = 0, lat = 0] of ring) {
    const previousLon = positions.at(-1)?.[0] ?? lon;
    const continuousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    positions.push([roundToDecimals(continuousLon, 2), roundToDecimals(lat, 2)]);
  }
  // A hole must lie on the same world copy as its outer ring.
  const meanLon = positions.reduce((sum, [lon]) => sum + lon, 0) / positions.length;
  for (const position of positions) position[0] -= 360 * Math.round(meanLon / 360);

  const first = positions[0];
  const last = positions.at(-1);
  if (!first || !last || first[0] === last[0]) return positions;
  return [...positions, [last[0], -MAX_LATITUDE], [first[0], -MAX_LATITUDE], first];
}

export function buildLandOutline(): FeatureCollection {
  const topology = require("world-atlas/land-110m.json");
  const land = feature(
    topology,
    topology.objects.land,
  ) as unknown as FeatureCollection<MultiPolygon>;
  const polygons = land.features.flatMap(({ geometry }) => geometry.coordinates);
  const worldRing = [
    [-180, -MAX_LATITUDE],
    [180, -MAX_LATITUDE],
    [180, MAX_LATITUDE],
    [-180, MAX_LATITUDE],
    [-180, -MAX_LATITUDE],
  ];
  return {
    type: "FeatureCollection",
    features: [
      {
        type: "Feature",
        properties: { kind: "sea" },
        geometry: { type: "Polygon", coordinates: [worldRing] },
      },
      {
        type: "Feature",
        properties: { kind: "land" },
        geometry: {
          type: "MultiPolygon",
          coordinates: polygons.map((rings) => rings.map(unwrapRing)),
        },
      },
    ],
  };
}
