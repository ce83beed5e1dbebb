import { type Bounds, computeTileZoom, type LayerPart, type MapViewport } from "../layers";
import type { TileLayer } from "../layers";
import { computeBoundsCenter, countTiles, getLayerBounds, getTileAtPoint } from "../tiles";
import { intersectBounds, subtractBounds, type TileCoordinates, WORLD_BOUNDS } from "../tiles";
import { getExtentRanges, type TileArea } from "./TileArea";

/** Areas that stop at this zoom, such as the world overview, are enlarged only as a last resort. */
const MAX_OVERVIEW_ZOOM = 5;

export interface SourceSelectionInput {
  /** The parts of every layer shown. */
  parts: readonly LayerPart[];
  viewport: Pick<MapViewport, "bounds" | "cameraZoom">;
  areas: readonly TileArea[];
  isOnline: boolean;
  /** The tile layers whose server recently answered a request for a missing tile. */
  reachableLayerIds: readonly string[];
}

export interface LayerSourceSelection {
  layer: TileLayer;
  kind: "file" | "network";
  /** The `maxzoom` of the source. The renderer enlarges tiles past it. */
  maxZoom: number;
  /** A missing tile in view. When a request for it succeeds, the network source may take over. */
  probeTile: TileCoordinates | null;
}

/** How much of the view is stored for the layers shown. */
export type ViewCoverage = "full" | "partial" | "none";

export interface SourceSelection {
  /** One entry per input part, in the same order. */
  sources: LayerSourceSelection[];
  /** Where the grey grid covers the layers. Empty while a visible layer uses the network. */
  maskBoxes: Bounds[];
  coverage: ViewCoverage;
}

interface StoredBox {
  bbox: Bounds;
  maxZoom: number;
  isComplete: boolean;
}

interface PartState {
  source: LayerSourceSelection;
  isVisible: boolean;
  storedBoxes: StoredBox[];
  coverage: ViewCoverage;
}

/** Returns the finest zoom that the download of `area` has passed. Zooms download in order. */
function getReachedZoom(area: TileArea): number {
  const attemptedTileCount = area.storedTileCount + area.failedTileCount;
  let maxZoom = area.maxZoom;
  while (countTiles(getExtentRanges({ ...area, maxZoom })) > attemptedTileCount) maxZoom--;
  return Math.max(maxZoom, area.minZoom);
}

function listStoredBoxes(layer: TileLayer, areas: readonly TileArea[], zoom: number): StoredBox[] {
  return areas
    .filter((area) => area.layerId === layer.id && area.layer.urlTemplate === layer.urlTemplate)
    .filter((area) => area.storedTileCount > 0 && area.minZoom <= zoom)
    .map((area) => ({
      bbox: area.bbox,
      maxZoom: getReachedZoom(area),
      isComplete: area.status === "done",
    }));
}

function subtractStoredBoxes(boxes: Bounds[], storedBoxes: StoredBox[]): Bounds[] {
  return subtractBounds(
    boxes,
    storedBoxes.map((box) => box.bbox),
  );
}

function intersectStoredBoxes(boxes: Bounds[], storedBoxes: StoredBox[]): Bounds[] {
  return boxes.flatMap((box) => storedBoxes.flatMap(({ bbox }) => intersectBounds(box, bbox)));
}

/** Returns the finest zoom that is stored everywhere in `storedView`. */
function findCommonZoom(storedView: Bounds[], storedBoxes: StoredBox[]): number {
  const commonZooms = storedBoxes
    .map((box) => box.maxZoom)
    .filter((zoom) => {
      const fineBoxes = storedBoxes.filter((box) => box.maxZoom >= zoom);
      return subtractStoredBoxes(storedView, fineBoxes).length === 0;
    });
  return Math.max(...commonZooms);
}

function evaluatePart(part: LayerPart, input: SourceSelectionInput): PartState {
  const { viewport, isOnline } = input;
  const layer = part.tileLayer;
  const viewZoom = computeTileZoom(
    viewport.cameraZoom,
    layer.format === "mvt" ? "vector" : "raster",
  );
  const isInZoomRange = viewZoom >= part.minZoom && viewZoom <= (part.maxZoom ?? Infinity);
  const view = isInZoomRange ? intersectBounds(viewport.bounds, getLayerBounds(layer)) : [];
  const zoom = Math.min(viewZoom, layer.maxZoom);

  const allBoxes = listStoredBoxes(layer, input.areas, zoom);
  const detailedBoxes = allBoxes.filter(
    (box) => box.maxZoom >= Math.min(zoom, MAX_OVERVIEW_ZOOM + 1),
  );
  const usesOverview = !isOnline && intersectStoredBoxes(view, detailedBoxes).length === 0;
  const storedBoxes = usesOverview ? allBoxes : detailedBoxes;
  const storedView = intersectStoredBoxes(view, storedBoxes);
  const state = { isVisible: view.length > 0, storedBoxes };

  if (storedView.length === 0) {
    const kind = isOnline ? "network" : "file";
    const source = { layer, kind, maxZoom: layer.maxZoom, probeTile: null } as const;
    return { ...state, source, coverage: "none" };
  }

  const completeBoxes = detailedBoxes.filter((box) => box.isComplete);
  const [missingBox] = subtractStoredBoxes(
    view,
    completeBoxes.filter((box) => box.maxZoom >= zoom),
  );
  const probeTile =
    isOnline && missingBox ? getTileAtPoint(computeBoundsCenter(missingBox), zoom) : null;
  const source: LayerSourceSelection =
    probeTile && input.reachableLayerIds.includes(layer.id)
      ? { layer, kind: "network", maxZoom: layer.maxZoom, probeTile }
      : { layer, kind: "file", maxZoom: findCommonZoom(storedView, storedBoxes), probeTile };
  if (usesOverview) return { ...state, source, coverage: "none" };
  const isCovered = subtractStoredBoxes(view, completeBoxes).length === 0;
  return { ...state, source, coverage: isCovered ? "full" : "partial" };
}

function combineCoverage(states: PartState[]): ViewCoverage {
  if (states.every((state) => state.coverage === "none")) return "none";
  return states.every((state) => state.coverage === "full") ? "full" : "partial";
}

/**
 * Chooses the stored tiles or the network for each layer. The native renderer has no per-tile
 * fallback, so a view that touches a saved area stays on the files until the server is known to
 * answer: a connection that carries nothing never blanks a saved map.
 */
export function selectTileSources(input: SourceSelectionInput): SourceSelection {
  const states = input.parts.map((part) => evaluatePart(part, input));
  const visibleStates = states.filter((state) => state.isVisible);
  const isMasked =
    !input.isOnline ||
    (visibleStates.length > 0 && visibleStates.every((state) => state.source.kind === "file"));
  const storedBoxes = visibleStates.flatMap((state) => state.storedBoxes);
  return {
    sources: states.map((state) => state.source),
    maskBoxes: isMasked ? subtractStoredBoxes([WORLD_BOUNDS], storedBoxes) : [],
    coverage: combineCoverage(visibleStates),
  };
}
