import { WORLD_BASE_LAYER_ID } from "./builtInLayers";
import type { LayerCatalog } from "./layerCatalog";
import type { MapLayer } from "./mapLayer";
import type { Bounds } from "./tileLayer";

/** The user's choices in the layers sheet. */
export interface LayerSelection {
  baseLayerId: string;
  /** Null shows no geology. */
  geologyLayerId: string | null;
  overlayIds: string[];
}

export function containsPoint(
  [west, south, east, north]: Bounds,
  { lat, lon }: { lat: number; lon: number },
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the selected layers in drawing order. An unknown base id gives the world base map. */
export function listSelectedLayers(catalog: LayerCatalog, selection: LayerSelection): MapLayer[] {
  const isBaseKnown = catalog.mapLayers.some(({ id }) => id === selection.baseLayerId);
  const selectedIds = [
    isBaseKnown ? selection.baseLayerId : WORLD_BASE_LAYER_ID,
    selection.geologyLayerId,
    ...selection.overlayIds,
  ];
  return catalog.mapLayers.filter(({ id }) => selectedIds.includes(id));
}
