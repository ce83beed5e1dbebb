import type { FeatureCollection, Polygon } from "geojson";
import type { Bounds } from "../layers";
import { splitBounds } from "../tiles";

/** Returns `boxes` as rectangles, for the grey mask and for the outlines of saved areas. */
export function createBoxFeatures(boxes: readonly Bounds[]): FeatureCollection<Polygon> {
  return {
    type: "FeatureCollection",
    features: boxes.flatMap(splitBounds).map(([west, south, east, north]) => ({
      type: "Feature",
      properties: {},
      geometry: {
        type: "Polygon",
        coordinates: [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
            [west, south],
          ],
        ],
      },
    })),
  };
}
