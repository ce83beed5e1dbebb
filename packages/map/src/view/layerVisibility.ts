import { computeMinCameraZoom, computeTileZoom, containsPoint } from "../layers";
import { FRANCE_BOUNDS, FRANCE_GEOLOGY_LAYER_ID, WORLD_GEOLOGY_LAYER_ID } from "../layers";
import type { Bounds, LayerCatalog, LayerPart, MapLayer, MapViewport } from "../layers";
import { listFrenchSheets } from "../reading";

/** The sheet grid is too dense to read below this camera zoom. */
export const MIN_SHEET_GRID_CAMERA_ZOOM = 5.5;
/** Further out, most of the screen is outside France. */
const MIN_FRANCE_DEFAULT_CAMERA_ZOOM = 4.5;

/** Why a selected layer draws nothing in the current view. */
export type LayerProblem =
  { kind: "zoomTooLow"; minCameraZoom: number } | { kind: "outsideCoverage" };

function hasOverlap(first: Bounds, second: Bounds | null): boolean {
  if (second === null) return true;
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

/** Returns the parts of `layer` whose bounds touch `bounds`, whatever their zooms. */
export function listPartsInBounds(layer: MapLayer, bounds: Bounds): LayerPart[] {
  return layer.parts.filter(({ tileLayer }) => hasOverlap(bounds, tileLayer.bounds));
}

/** Returns the part of `layer` that is drawn in `viewport`, preferring the one under its centre. */
export function findDrawnPart(layer: MapLayer, viewport: MapViewport): LayerPart | null {
  const tileZoom = computeTileZoom(viewport.cameraZoom, "raster");
  const drawnParts = listPartsInBounds(layer, viewport.bounds).filter(
    ({ minZoom, maxZoom }) => tileZoom >= minZoom && tileZoom <= (maxZoom ?? Infinity),
  );
  const centerPart = drawnParts.find(
    ({ tileLayer }) => tileLayer.bounds && containsPoint(tileLayer.bounds, viewport),
  );
  return centerPart ?? drawnParts[0] ?? null;
}

/** The bounds of the mainland layers include parts of neighbouring countries; the sheets do not. */
function hasCoverage(layer: MapLayer, bounds: Bounds): boolean {
  return (
    layer.coverage === "world" ||
    listPartsInBounds(layer, bounds).some(({ tileLayer }) => tileLayer.bounds !== FRANCE_BOUNDS) ||
    listFrenchSheets().some((sheet) => hasOverlap(bounds, sheet.bounds))
  );
}

/** Returns null when `layer` has something to draw in `viewport`. */
export function findLayerProblem(layer: MapLayer, viewport: MapViewport): LayerProblem | null {
  if (!hasCoverage(layer, viewport.bounds)) return { kind: "outsideCoverage" };
  const parts = listPartsInBounds(layer, viewport.bounds);
  const minCameraZoom =
    parts.length === 0
      ? MIN_SHEET_GRID_CAMERA_ZOOM
      : computeMinCameraZoom(Math.min(...parts.map(({ minZoom }) => minZoom)));
  return viewport.cameraZoom < minCameraZoom ? { kind: "zoomTooLow", minCameraZoom } : null;
}

/** Returns the geology shown until the user chooses one: the French map where it fills the view. */
export function selectDefaultGeologyId(catalog: LayerCatalog, viewport: MapViewport): string {
  const frenchLayer = catalog.mapLayers.find(({ id }) => id === FRANCE_GEOLOGY_LAYER_ID);
  const { lat, lon, cameraZoom } = viewport;
  const isInFrance =
    frenchLayer !== undefined &&
    cameraZoom >= MIN_FRANCE_DEFAULT_CAMERA_ZOOM &&
    findLayerProblem(frenchLayer, { ...viewport, bounds: [lon, lat, lon, lat] }) === null;
  return isInFrance ? FRANCE_GEOLOGY_LAYER_ID : WORLD_GEOLOGY_LAYER_ID;
}
