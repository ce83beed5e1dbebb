import {
  findFittingRequest,
  findRefusal,
  planDownload,
  WORLD_GEOLOGY_LAYER_ID,
} from "@pendage/map";
import type { Bounds, DownloadPlan, DownloadRefusal, DownloadRequest } from "@pendage/map";
import type { LayerPlan, MapLayer } from "@pendage/map";
import { useState } from "react";
import { useLayerCatalog } from "../../stores/mapPreferences";

type ZoomRange = Pick<DownloadRequest, "minZoom" | "maxZoom">;

const DEFAULT_ZOOM_RANGE: ZoomRange = { minZoom: 10, maxZoom: 16 };

export interface DownloadPlanState {
  /** Every layer on offer, whether ticked or not. */
  choices: (LayerPlan & { isSelected: boolean })[];
  plan: DownloadPlan;
  refusal: DownloadRefusal | null;
  /** The finest range that is not refused, when `plan` is too large. */
  fittingRange: ZoomRange | null;
  toggleLayer(layerId: string): void;
  setZoomRange(range: ZoomRange): void;
}

/** Plans a download of `shownLayers` and world geology, which lets a tap on the map work offline. */
export function useDownloadPlan(
  shownLayers: readonly MapLayer[],
  bounds: Bounds,
  freeByteCount: number,
): DownloadPlanState {
  const catalog = useLayerCatalog();
  const [zoomRange, setZoomRange] = useState(DEFAULT_ZOOM_RANGE);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const addedLayers = catalog.mapLayers.filter(
    ({ id }) => id === WORLD_GEOLOGY_LAYER_ID && !shownLayers.some((layer) => layer.id === id),
  );
  const mapLayers = [...shownLayers, ...addedLayers].filter((layer) => layer.parts.length > 0);
  const choices = planDownload({ mapLayers, bounds, ...zoomRange }).layers.map((layerPlan) => ({
    ...layerPlan,
    isSelected: layerPlan.tileCount > 0 && !excludedIds.includes(layerPlan.mapLayer.id),
  }));
  const plan = planDownload({
    mapLayers: mapLayers.filter(({ id }) => !excludedIds.includes(id)),
    bounds,
    ...zoomRange,
  });
  const refusal = findRefusal(plan, freeByteCount);
  const fittingRequest = refusal && findFittingRequest(plan.request, freeByteCount);

  return {
    choices,
    plan,
    refusal,
    fittingRange: fittingRequest && {
      minZoom: fittingRequest.minZoom,
      maxZoom: fittingRequest.maxZoom,
    },
    toggleLayer: (layerId) =>
      setExcludedIds((ids) =>
        ids.includes(layerId) ? ids.filter((id) => id !== layerId) : [...ids, layerId],
      ),
    setZoomRange,
  };
}
