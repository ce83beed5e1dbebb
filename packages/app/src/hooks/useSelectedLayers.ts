import { listSelectedLayers, type MapLayer, type MapViewport } from "@pendage/map";
import { selectDefaultGeologyId } from "@pendage/map";
import { useMemo } from "react";
import { AUTOMATIC_GEOLOGY, useLayerCatalog, useMapPreferences } from "../stores/mapPreferences";

/** Returns the layers that the user has chosen, in drawing order. */
export function useSelectedLayers(viewport: MapViewport): MapLayer[] {
  const catalog = useLayerCatalog();
  const baseLayerId = useMapPreferences((state) => state.baseLayerId);
  const overlayIds = useMapPreferences((state) => state.overlayIds);
  const chosenGeologyId = useMapPreferences((state) => state.geologyLayerId);
  const geologyLayerId =
    chosenGeologyId === AUTOMATIC_GEOLOGY
      ? selectDefaultGeologyId(catalog, viewport)
      : chosenGeologyId;
  return useMemo(
    () => listSelectedLayers(catalog, { baseLayerId, geologyLayerId, overlayIds }),
    [catalog, baseLayerId, geologyLayerId, overlayIds],
  );
}
