import {
  buildLayerPart,
  BUILT_IN_MAP_LAYERS,
  BUILT_IN_TILE_LAYERS,
  FRANCE_GEOLOGY_LAYER_ID,
  getBuiltInTileLayer,
  OVERSEAS_PARTS,
  type PinnedScaleId,
} from "./builtInLayers";
import { buildCustomMapLayer, buildCustomTileLayer, type CustomLayer } from "./customLayer";
import type { MapLayer } from "./mapLayer";
import type { TileLayer } from "./tileLayer";

/** The user's changes to the built-in layer list. */
export interface CatalogSettings {
  customLayers: CustomLayer[];
  /** Replacement URL templates, by built-in tile layer id. */
  templateOverrides: Record<string, string>;
  /** Null lets the scale of the geological map of France follow the zoom. */
  pinnedScaleId: PinnedScaleId | null;
}

export interface LayerCatalog {
  tileLayers: TileLayer[];
  /** In drawing order, bottom first. */
  mapLayers: MapLayer[];
}

function applyPinnedScale(layer: MapLayer, pinnedScaleId: PinnedScaleId | null): MapLayer {
  if (layer.id !== FRANCE_GEOLOGY_LAYER_ID || pinnedScaleId === null) return layer;
  const tileLayer = getBuiltInTileLayer(pinnedScaleId);
  return {
    ...layer,
    description: `BRGM · always ${tileLayer.scaleLabel}`,
    parts: [buildLayerPart(tileLayer), ...OVERSEAS_PARTS],
  };
}

/** Returns every layer, with the user's addresses, pinned scale and own layers applied. */
export function buildLayerCatalog(settings: CatalogSettings): LayerCatalog {
  const applyOverride = (tileLayer: TileLayer): TileLayer => {
    const urlTemplate = settings.templateOverrides[tileLayer.id];
    return urlTemplate ? { ...tileLayer, urlTemplate } : tileLayer;
  };
  const builtInMapLayers = BUILT_IN_MAP_LAYERS.map((layer) =>
    applyPinnedScale(layer, settings.pinnedScaleId),
  ).map((layer) => ({
    ...layer,
    parts: layer.parts.map((part) => ({ ...part, tileLayer: applyOverride(part.tileLayer) })),
  }));
  return {
    tileLayers: [
      ...BUILT_IN_TILE_LAYERS.map(applyOverride),
      ...settings.customLayers.map(buildCustomTileLayer),
    ],
    mapLayers: [...builtInMapLayers, ...settings.customLayers.map(buildCustomMapLayer)],
  };
}
