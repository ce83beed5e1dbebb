import { groupAreas, isWorldOverview, selectTileSources } from "@pendage/map";
import type { Bounds, LayerPart, MapViewport, SourceOverride, ViewCoverage } from "@pendage/map";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { useIsOnline } from "./useIsOnline";
import { useStableValue } from "./useStableValue";
import { useTileAreas } from "./useTileAreas";

/** How long after its last answer a server is assumed to be reachable in the next view. */
const REACHABILITY_LIFETIME_MS = 30_000;
/** A probe that takes longer withdraws that assumption until it is answered. */
const SLOW_PROBE_MS = 1500;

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
  viewport: MapViewport,
): ActiveTileSources {
  const { tileSource } = useServices();
  const areas = useTileAreas();
  const isOnline = useIsOnline();
  /** By tile layer id; 0 when the last probe failed. */
  const [answerTimesMs, setAnswerTimesMs] = useState<Record<string, number>>({});

  // The time is read when the view changes, so a map at rest never switches source.
  const view = useMemo(() => ({ viewport, shownAtMs: Date.now() }), [viewport]);
  const selection = useMemo(() => {
    const reachableLayerIds = Object.entries(answerTimesMs)
      .filter(([, timeMs]) => view.shownAtMs - timeMs < REACHABILITY_LIFETIME_MS)
      .map(([layerId]) => layerId);
    return selectTileSources({
      parts,
      viewport: view.viewport,
      areas,
      isOnline,
      reachableLayerIds,
    });
  }, [parts, view, areas, isOnline, answerTimesMs]);
  const probes = useStableValue(
    selection.sources.flatMap(({ layer, probeTile }) => (probeTile ? [{ layer, probeTile }] : [])),
  );

  useEffect(() => {
    const controller = new AbortController();
    for (const { layer, probeTile } of probes) {
      const setAnswerTime = (timeMs: number): void => {
        if (controller.signal.aborted) return;
        setAnswerTimesMs((timesMs) => ({ ...timesMs, [layer.id]: timeMs }));
      };
      const timer = setTimeout(() => setAnswerTime(0), SLOW_PROBE_MS);
      void tileSource.requestTile(layer, probeTile, controller.signal).then(({ kind }) => {
        clearTimeout(timer);
        setAnswerTime(kind === "tile" || kind === "notFound" ? Date.now() : 0);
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
    maskBoxes: useStableValue(selection.maskBoxes),
    savedBounds: useStableValue(outlinedGroups.map((group) => group.bbox)),
    coverage: selection.coverage,
  };
}
