import type { Feature, FeatureCollection } from "geojson";
import { listFrenchSheets } from "../reading";
import { computeBoundsCenter } from "../tiles";

/** Returns the outline of each 1:50,000 sheet, and a point that carries its number and name. */
export function buildSheetFeatures(): FeatureCollection {
  const features = listFrenchSheets().flatMap(({ number, name, bounds }): Feature[] => {
    const [west, south, east, north] = bounds;
    const { lat, lon } = computeBoundsCenter(bounds);
    const outline = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ];
    return [
      {
        type: "Feature",
        properties: { kind: "outline" },
        geometry: { type: "LineString", coordinates: outline },
      },
      {
        type: "Feature",
        properties: { kind: "label", label: `${number}\n${name}` },
        geometry: { type: "Point", coordinates: [lon, lat] },
      },
    ];
  });
  return { type: "FeatureCollection", features };
}
