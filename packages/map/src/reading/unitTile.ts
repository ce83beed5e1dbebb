import { VectorTile, VectorTileFeature } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { parseMapUnit, type MapUnit } from "./mapUnit";
import { doBoxesOverlap, doesPolygonOverlapBox, type Rings, type TileBox } from "./polygonOverlap";

/** The decoded `units` layer of one world geology tile. */
export interface UnitTile {
  /** Returns the units that overlap `box`, topmost first. `box` is in fractions of the tile. */
  findUnits(box: TileBox): MapUnit[];
}

interface UnitPolygon {
  feature: VectorTileFeature;
  box: TileBox;
  /** Decoded on first use: most polygons are rejected by `box`. */
  rings?: Rings;
}

function readPolygon(feature: VectorTileFeature): UnitPolygon {
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = feature.bbox();
  return { feature, box: { minX, minY, maxX, maxY } };
}

/** Decodes `bytes`, which are empty where the map has no data. Throws when they are corrupt. */
export function decodeUnitTile(bytes: Uint8Array): UnitTile {
  const layer = new VectorTile(new PbfReader(bytes)).layers.units;
  if (!layer) return { findUnits: () => [] };
  const polygons = Array.from({ length: layer.length }, (_, index) => layer.feature(index))
    .filter((feature) => VectorTileFeature.types[feature.type] === "Polygon")
    .map(readPolygon)
    .reverse();

  // Thousands of polygons share a few hundred legend entries.
  const unitsByLegendId = new Map<unknown, MapUnit>();
  const getUnit = (feature: VectorTileFeature): MapUnit => {
    const key = feature.properties.legend_id ?? feature;
    const unit = unitsByLegendId.get(key) ?? parseMapUnit(feature.properties);
    unitsByLegendId.set(key, unit);
    return unit;
  };

  return {
    findUnits({ minX, minY, maxX, maxY }) {
      const box = {
        minX: minX * layer.extent,
        minY: minY * layer.extent,
        maxX: maxX * layer.extent,
        maxY: maxY * layer.extent,
      };
      return polygons
        .filter((polygon) => doBoxesOverlap(polygon.box, box))
        .filter((polygon) =>
          doesPolygonOverlapBox((polygon.rings ??= polygon.feature.loadGeometry()), box),
        )
        .map(({ feature }) => getUnit(feature));
    },
  };
}
