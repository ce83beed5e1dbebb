import { buildLayerCatalog, customLayerSchema, PINNABLE_SCALE_IDS } from "@pendage/map";
import { type CustomLayer, type LayerCatalog, type MapLayer } from "@pendage/map";
import { urlTemplateSchema, WORLD_BASE_LAYER_ID } from "@pendage/map";
import { useMemo } from "react";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

/** Until the user chooses, the geology is the French map in France and world geology elsewhere. */
export const AUTOMATIC_GEOLOGY = "automatic";

const mapPreferencesSchema = z.object({
  baseLayerId: z.string().catch(WORLD_BASE_LAYER_ID),
  /** A map layer id, `AUTOMATIC_GEOLOGY`, or null for no geology. */
  geologyLayerId: z.string().nullable().catch(AUTOMATIC_GEOLOGY),
  overlayIds: z.array(z.string()).catch([]),
  opacities: z.record(z.string(), z.number().min(0).max(1)).catch({}),
  pinnedScaleId: z.enum(PINNABLE_SCALE_IDS).nullable().catch(null),
  customLayers: z.array(customLayerSchema).catch([]),
  templateOverrides: z.record(z.string(), urlTemplateSchema).catch({}),
});

export const useMapPreferences = createPersistedStore("mapPreferences", mapPreferencesSchema);

export function useLayerCatalog(): LayerCatalog {
  const customLayers = useMapPreferences((state) => state.customLayers);
  const templateOverrides = useMapPreferences((state) => state.templateOverrides);
  const pinnedScaleId = useMapPreferences((state) => state.pinnedScaleId);
  return useMemo(
    () => buildLayerCatalog({ customLayers, templateOverrides, pinnedScaleId }),
    [customLayers, templateOverrides, pinnedScaleId],
  );
}

/** Shows or hides a layer. Showing a base or a geology layer replaces the current one. */
export function setLayerShown({ id, role }: Pick<MapLayer, "id" | "role">, isShown: boolean): void {
  useMapPreferences.setState(({ overlayIds }) => {
    if (role === "base") return { baseLayerId: isShown ? id : WORLD_BASE_LAYER_ID };
    if (role === "geology") return { geologyLayerId: isShown ? id : null };
    const otherIds = overlayIds.filter((overlayId) => overlayId !== id);
    return { overlayIds: isShown ? [...otherIds, id] : otherIds };
  });
}

export function setLayerOpacity(layerId: string, opacity: number): void {
  useMapPreferences.setState(({ opacities }) => ({
    opacities: { ...opacities, [layerId]: opacity },
  }));
}

/** Adds `layer` and shows it, or replaces the layer that has its id. */
export function saveCustomLayer(layer: CustomLayer): void {
  useMapPreferences.setState(({ customLayers, overlayIds }) =>
    customLayers.some(({ id }) => id === layer.id)
      ? { customLayers: customLayers.map((other) => (other.id === layer.id ? layer : other)) }
      : { customLayers: [...customLayers, layer], overlayIds: [...overlayIds, layer.id] },
  );
}

export function deleteCustomLayer(layerId: string): void {
  useMapPreferences.setState(({ customLayers, overlayIds }) => ({
    customLayers: customLayers.filter(({ id }) => id !== layerId),
    overlayIds: overlayIds.filter((id) => id !== layerId),
  }));
}

/** Replaces the address of a built-in tile layer. Null restores the original. */
export function setTemplateOverride(tileLayerId: string, urlTemplate: string | null): void {
  useMapPreferences.setState(({ templateOverrides }) => {
    const { [tileLayerId]: previousTemplate, ...otherOverrides } = templateOverrides;
    return {
      templateOverrides:
        urlTemplate === null ? otherOverrides : { ...otherOverrides, [tileLayerId]: urlTemplate },
    };
  });
}
