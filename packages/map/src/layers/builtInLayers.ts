import { BRGM_CREDIT, FRENCH_TILE_LAYERS } from "./frenchTileLayers";
import type { LayerPart, MapLayer } from "./mapLayer";
import type { TileLayer } from "./tileLayer";
import { WORLD_BASE_TILE_LAYER, WORLD_GEOLOGY_TILE_LAYER } from "./worldTileLayers";

export const BUILT_IN_TILE_LAYERS: TileLayer[] = [
  WORLD_BASE_TILE_LAYER,
  WORLD_GEOLOGY_TILE_LAYER,
  ...FRENCH_TILE_LAYERS,
];

export const WORLD_BASE_LAYER_ID = WORLD_BASE_TILE_LAYER.id;
export const WORLD_GEOLOGY_LAYER_ID = WORLD_GEOLOGY_TILE_LAYER.id;
export const FRANCE_GEOLOGY_LAYER_ID = "france-geology";
export const LITHOLOGY_LAYER_ID = "france-lithology";
export const SHEET_GRID_LAYER_ID = "france-sheets";

/** The tile layers that can replace the automatic scale of the geological map of France. */
export const PINNABLE_SCALE_IDS = [
  "france-geology-1m",
  "france-geology-250k",
  "france-geology-50k",
] as const;
export type PinnedScaleId = (typeof PINNABLE_SCALE_IDS)[number];

const DEFAULT_OPACITIES = { base: 1, geology: 0.7, overlay: 1 };

export function getBuiltInTileLayer(tileLayerId: string): TileLayer {
  const tileLayer = BUILT_IN_TILE_LAYERS.find(({ id }) => id === tileLayerId);
  if (!tileLayer) throw new RangeError(`tileLayerId is not built in: ${tileLayerId}`);
  return tileLayer;
}

/** Returns a part that draws `tileLayer` at all of its zooms. */
export function buildLayerPart(tileLayer: TileLayer): LayerPart {
  return { tileLayer, minZoom: tileLayer.minZoom, maxZoom: null };
}

function buildPart(tileLayerId: string, zooms?: Partial<Omit<LayerPart, "tileLayer">>): LayerPart {
  return { ...buildLayerPart(getBuiltInTileLayer(tileLayerId)), ...zooms };
}

/** Builds the map layer that draws one tile layer and shares its id. */
function buildSingleLayer(
  id: string,
  role: MapLayer["role"],
  fields: Pick<MapLayer, "description"> & Partial<MapLayer>,
): MapLayer {
  const part = buildPart(id);
  return {
    id,
    role,
    name: part.tileLayer.name,
    shortName: part.tileLayer.name,
    parts: [part],
    coverage: part.tileLayer.bounds ? "france" : "world",
    credit: part.tileLayer.credit,
    defaultOpacity: DEFAULT_OPACITIES[role],
    isCustom: false,
    ...fields,
  };
}

export const OVERSEAS_PARTS: LayerPart[] = [
  buildPart("martinique-geology"),
  buildPart("guadeloupe-geology"),
  buildPart("saint-martin-geology"),
  buildPart("reunion-geology-100k", { maxZoom: 12 }),
  buildPart("reunion-geology-50k"),
  buildPart("mayotte-geology"),
  buildPart("saint-pierre-geology"),
];

/** In drawing order, bottom first. */
export const BUILT_IN_MAP_LAYERS: MapLayer[] = [
  buildSingleLayer(WORLD_BASE_LAYER_ID, "base", {
    shortName: "World",
    description: "OpenStreetMap · roads, paths and peaks",
  }),
  buildSingleLayer("france-plan", "base", { description: "IGN · topographic map" }),
  buildSingleLayer("france-aerial", "base", { description: "IGN · aerial photographs" }),
  buildSingleLayer("france-relief", "base", { description: "IGN · LiDAR hillshade" }),
  {
    id: FRANCE_GEOLOGY_LAYER_ID,
    role: "geology",
    name: "Geological map of France",
    shortName: "France",
    description: "BRGM · the scale follows the zoom",
    parts: [
      buildPart("france-geology-1m", { maxZoom: 11 }),
      buildPart("france-geology-50k", { minZoom: 12 }),
      ...OVERSEAS_PARTS,
    ],
    coverage: "france",
    credit: BRGM_CREDIT,
    defaultOpacity: DEFAULT_OPACITIES.geology,
    isCustom: false,
  },
  buildSingleLayer("france-geology-harmonized", "geology", {
    name: "Harmonized map of France",
    shortName: "Harmonized",
    description: "BRGM · seamless 1:50,000",
  }),
  buildSingleLayer(LITHOLOGY_LAYER_ID, "geology", {
    shortName: "Lithology",
    description: "BRGM · 1:1,000,000",
  }),
  buildSingleLayer(WORLD_GEOLOGY_LAYER_ID, "geology", {
    description: "Macrostrat · tap a unit to read it",
  }),
  buildSingleLayer("france-contours", "overlay", { description: "IGN · elevation contours" }),
  {
    id: SHEET_GRID_LAYER_ID,
    role: "overlay",
    name: "Map sheets",
    shortName: "Map sheets",
    description: "BRGM · the 1:50,000 grid, with names",
    parts: [],
    coverage: "france",
    credit: BRGM_CREDIT,
    defaultOpacity: DEFAULT_OPACITIES.overlay,
    isCustom: false,
  },
  buildSingleLayer("france-boreholes", "overlay", { description: "BRGM · subsurface database" }),
  buildSingleLayer("france-dips", "overlay", { description: "BRGM · from the 1:50,000 sheets" }),
];
