import { createScaleBandFinder, type MapLayer, type MapViewport } from "@pendage/map";
import type { Bounds, SourceOverride, TileLayer, ViewCoverage } from "@pendage/map";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { useActiveTileSources } from "./useActiveTileSources";

export interface MapSources {
  /** By tile layer id. */
  sourceOverrides: Record<string, SourceOverride>;
  maskBoxes: Bounds[];
  savedBounds: Bounds[];
  coverage: ViewCoverage;
}

/** Returns the `maxzoom` that draws the finest scale band of `layer` with data in `viewport`. */
function useScaleBandZoom(
  layer: TileLayer | undefined,
  viewport: MapViewport,
  storedMaxZoom: number | null,
): number | null {
  const { tileSource } = useServices();
  const findScaleBandZoom = useMemo(() => createScaleBandFinder(tileSource), [tileSource]);
  const [maxZoom, setMaxZoom] = useState<number | null>(null);

  useEffect(() => {
    if (!layer) return;
    let isCurrent = true;
    void findScaleBandZoom({ layer, viewport, storedMaxZoom }).then((zoom) => {
      if (isCurrent) setMaxZoom(zoom);
    });
    return () => {
      isCurrent = false;
    };
  }, [findScaleBandZoom, layer, viewport, storedMaxZoom]);

  return maxZoom === null ? null : Math.min(maxZoom, storedMaxZoom ?? maxZoom);
}

/** Decides where each of `layers` reads its tiles: files or network, and which scale band. */
export function useMapSources(layers: readonly MapLayer[], viewport: MapViewport): MapSources {
  const parts = useMemo(() => layers.flatMap((layer) => layer.parts), [layers]);
  const { storedSources, maskBoxes, savedBounds, coverage } = useActiveTileSources(parts, viewport);
  const bandedLayer = parts.find(
    ({ tileLayer }) => tileLayer.scaleBandMaxZooms.length > 0,
  )?.tileLayer;
  const storedSource = bandedLayer && storedSources[bandedLayer.id];
  const bandZoom = useScaleBandZoom(bandedLayer, viewport, storedSource?.maxZoom ?? null);

  const sourceOverrides = useMemo(() => {
    if (!bandedLayer || bandZoom === null) return storedSources;
    return { ...storedSources, [bandedLayer.id]: { ...storedSource, maxZoom: bandZoom } };
  }, [storedSources, storedSource, bandedLayer, bandZoom]);

  return { sourceOverrides, maskBoxes, savedBounds, coverage };
}
