import { type Landscape, ROAD_CLASSES } from "./landscape";
import type { Rings, TilePoint } from "./sampleGrid";
import { STRATA } from "./strata";

// vt-pbf ships no types.
const { fromGeojsonVt } = require("vt-pbf") as {
  fromGeojsonVt(layers: object, options: { version: number; extent: number }): Uint8Array;
};

const EXTENT = 4096;
const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };

type Tags = Record<string, string | number>;

interface VectorFeature {
  type: number;
  geometry: unknown[];
  tags: Tags;
}

function scalePoint([x, y]: TilePoint): TilePoint {
  return [Math.round(x * EXTENT), Math.round(y * EXTENT)];
}

function createShape(type: "line" | "polygon", rings: Rings, tags: Tags): VectorFeature {
  return { type: GEOMETRY_TYPES[type], geometry: rings.map((ring) => ring.map(scalePoint)), tags };
}

function createPoint(point: TilePoint, tags: Tags): VectorFeature {
  const isInTile = point.every((fraction) => fraction >= 0 && fraction < 1);
  return { type: GEOMETRY_TYPES.point, geometry: isInTile ? [scalePoint(point)] : [], tags };
}

function encodeTile(layers: Record<string, VectorFeature[]>): Uint8Array {
  const entries = Object.entries(layers)
    .map(([name, all]) => [name, { features: all.filter((it) => it.geometry.length > 0) }] as const)
    .filter(([, layer]) => layer.features.length > 0);
  return fromGeojsonVt(Object.fromEntries(entries), { version: 2, extent: EXTENT });
}

/** Returns a tile with Macrostrat's `units` and `lines` layers. */
export function renderGeologyTile(landscape: Landscape): Uint8Array {
  return encodeTile({
    units: landscape.traceUnits().map(({ stratum, rings }) =>
      createShape("polygon", rings, {
        map_id: STRATA.indexOf(stratum) + 1,
        legend_id: STRATA.indexOf(stratum) + 1,
        source_id: 1,
        name: stratum.name,
        age: stratum.interval,
        lith: stratum.lithology,
        descrip: "A simulated unit from the development tile server. It describes no real rock.",
        comments: "",
        color: stratum.color,
        best_age_top: stratum.topMa,
        best_age_bottom: stratum.baseMa,
        t_int: stratum.interval,
        b_int: stratum.interval,
        ref_name: "Simulated map",
        ref_title: "Simulated geological map",
        ref_authors: "Pendage development server",
        ref_source: "",
        ref_year: "2027",
        ref_url: "",
      }),
    ),
    lines: landscape
      .traceFaults()
      .map(({ isThrust, rings }) =>
        createShape("line", rings, { type: isThrust ? "thrust fault" : "normal fault", name: "" }),
      ),
  });
}

/** Returns a tile in the OpenMapTiles schema. */
export function renderBaseTile(landscape: Landscape, zoom: number): Uint8Array {
  const createNameTags = (name: string): Tags => ({ name, "name:latin": name, rank: 1 });
  return encodeTile({
    water: [createShape("polygon", landscape.traceSea(), { class: "ocean" })],
    landcover: [createShape("polygon", landscape.traceWoods(), { class: "wood" })],
    waterway: [createShape("line", landscape.traceRivers(), { class: "river" })],
    transportation: ROAD_CLASSES.map((roadClass) =>
      createShape("line", landscape.traceRoads(roadClass), { class: roadClass }),
    ),
    place: landscape
      .scatterVillages()
      .map(({ point, name }) =>
        createPoint(point, { ...createNameTags(name), class: zoom >= 12 ? "village" : "town" }),
      ),
    mountain_peak: (zoom >= 12 ? landscape.scatterPoints(5, 80) : []).map(({ point, variant }) =>
      createPoint(point, {
        ...createNameTags("Mont Simulé"),
        class: "peak",
        ele: Math.round(500 + 400 * variant),
      }),
    ),
  });
}
