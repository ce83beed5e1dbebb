import { FIELD_CAMERA_ZOOM, groupAreas, isWorldOverview, selectTileSources } from "@pendage/map";
import { type Bounds, type LayerPart, type MapViewport, WORLD_BOUNDS } from "@pendage/map";
import type { SourceOverride, ViewCoverage } from "@pendage/map";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { useIsOnline } from "./useIsOnline";
import { useStableValue } from "./useStableValue";
import { useTileAreas } from "./useTileAreas";

/** How long after its last answer a server is assumed to be reachable in the next view. */
const REACHABILITY_LIFETIME_MS = 30_000;
/** Stands for the view until the map reports one, so that every saved layer starts on its files. */
const UNKNOWN_VIEWPORT = { bounds: WORLD_BOUNDS, cameraZoom: FIELD_CAMERA_ZOOM };

export interface ActiveTileSources {
  /** The tile layers to read from files, by id. The others use the network. */
  storedSources: Record<string, Required<SourceOverride>>;
  maskBoxes: Bounds[];
  savedBounds: Bounds[];
  coverage: ViewCoverage;
}

/** Applies `selectTileSources` to the view, and requests the probe tiles that it asks for. */
export function useActiveTileSources(
  parts: readonly LayerPart[],
  viewport: MapViewport | null,
): ActiveTileSources {
  const { tileSource } = useServices();
  const areas = useTileAreas();
  const isOnline = useIsOnline();
  const [answerTimesMs, setAnswerTimesMs] = useState<Record<string, number>>({});
  const view = useStableValue(viewport ?? UNKNOWN_VIEWPORT);

  const reachableLayerIds = useMemo(
    () =>
      Object.entries(view === UNKNOWN_VIEWPORT || !isOnline ? {} : answerTimesMs)
        .filter(([, timeMs]) => Date.now() - timeMs < REACHABILITY_LIFETIME_MS)
        .map(([layerId]) => layerId),
    [answerTimesMs, isOnline, view],
  );
  const selection = useMemo(
    () => selectTileSources({ parts, viewport: view, areas, isOnline, reachableLayerIds }),
    [parts, view, areas, isOnline, reachableLayerIds],
  );
  const probes = useStableValue(
    selection.sources.flatMap(({ layer, probeTile }) => (probeTile ? [{ layer, probeTile }] : [])),
  );

  useEffect(() => {
    if (view === UNKNOWN_VIEWPORT) return;
    const controller = new AbortController();
    for (const { layer, probeTile } of probes) {
      void tileSource.requestTile(layer, probeTile, controller.signal).then(({ kind }) => {
        if (controller.signal.aborted) return;
        const timeMs = kind === "tile" || kind === "notFound" ? Date.now() : 0;
        setAnswerTimesMs((timesMs) => ({ ...timesMs, [layer.id]: timeMs }));
      });
    }
    return () => controller.abort();
  }, [probes, tileSource, view]);

  const storedSources = selection.sources
    .filter((source) => source.kind === "file")
    .map(({ layer, maxZoom }) => [
      layer.id,
      { urlTemplate: tileSource.getFileTemplate(layer), maxZoom },
    ]);
  const outlinedGroups = groupAreas(areas).filter((group) => !isWorldOverview(group));
  return {
    storedSources: useStableValue(Object.fromEntries(storedSources)),
    maskBoxes: useStableValue(viewport ? selection.maskBoxes : []),
    savedBounds: useStableValue(outlinedGroups.map((group) => group.bbox)),
    coverage: viewport ? selection.coverage : "none",
  };
}
