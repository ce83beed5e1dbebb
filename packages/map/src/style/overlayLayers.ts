import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { MIN_SHEET_GRID_CAMERA_ZOOM } from "../view/layerVisibility";
import { TEXT_FONT, interpolateByZoom } from "./expressions";
import { type MapColorScheme, type MapPalette, NOTEBOOK_COLORS } from "./palette";

/** Below this camera zoom the bundled land outline stands in for missing tiles. */
const MAX_LAND_CAMERA_ZOOM = 4;

function matchKind(kind: string): ExpressionSpecification {
  return ["==", ["get", "kind"], kind];
}

export function buildLandLayers(palette: MapPalette): LayerSpecification[] {
  const buildFill = (kind: string, color: string): LayerSpecification => ({
    id: `outline-${kind}`,
    type: "fill",
    source: "land",
    maxzoom: MAX_LAND_CAMERA_ZOOM,
    filter: matchKind(kind),
    paint: { "fill-color": color },
  });
  return [buildFill("sea", palette.water), buildFill("land", palette.land)];
}

/** The grey grid over everything that is not saved. */
export function buildMaskLayer(colorScheme: MapColorScheme): LayerSpecification {
  return {
    id: "offline-mask",
    type: "fill",
    source: "mask",
    minzoom: MAX_LAND_CAMERA_ZOOM,
    paint: { "fill-pattern": `grid-${colorScheme}`, "fill-antialias": false },
  };
}

export function buildSavedAreaLayer(palette: MapPalette): LayerSpecification {
  return {
    id: "saved-area-outline",
    type: "line",
    source: "savedAreas",
    paint: { "line-color": palette.savedArea, "line-width": 2, "line-dasharray": [3, 2] },
  };
}

export function buildSheetLayers(palette: MapPalette, opacity: number): LayerSpecification[] {
  return [
    {
      id: "sheet-outline",
      type: "line",
      source: "sheets",
      minzoom: MIN_SHEET_GRID_CAMERA_ZOOM,
      filter: matchKind("outline"),
      paint: {
        "line-color": palette.sheetGrid,
        "line-opacity": opacity,
        "line-width": interpolateByZoom([6, 0.5], [11, 2]),
      },
    },
    {
      id: "sheet-label",
      type: "symbol",
      source: "sheets",
      minzoom: 7,
      filter: matchKind("label"),
      layout: {
        "text-field": ["get", "label"],
        "text-font": TEXT_FONT,
        "text-size": interpolateByZoom([7, 10], [10, 15]),
        "text-max-width": 7,
      },
      paint: {
        "text-color": palette.sheetGrid,
        "text-opacity": opacity,
        "text-halo-color": palette.labelHalo,
        "text-halo-width": 1.6,
      },
    },
  ];
}

export const ROUTE_LAYERS: LayerSpecification[] = [
  {
    id: "route-casing",
    type: "line",
    source: "route",
    layout: { "line-cap": "round" },
    paint: { "line-color": NOTEBOOK_COLORS.halo, "line-width": 6 },
  },
  {
    id: "route-line",
    type: "line",
    source: "route",
    paint: { "line-color": NOTEBOOK_COLORS.position, "line-width": 3, "line-dasharray": [2, 1] },
  },
];

export const POSITION_LAYERS: LayerSpecification[] = [
  {
    id: "position-accuracy",
    type: "fill",
    source: "position",
    filter: matchKind("accuracy"),
    paint: { "fill-color": NOTEBOOK_COLORS.position, "fill-opacity": 0.18 },
  },
  {
    id: "position-heading",
    type: "symbol",
    source: "position",
    filter: ["has", "heading"],
    layout: {
      "icon-image": "heading",
      "icon-rotate": ["get", "heading"],
      "icon-rotation-alignment": "map",
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  },
  {
    id: "position-dot",
    type: "circle",
    source: "position",
    filter: matchKind("position"),
    paint: {
      "circle-color": NOTEBOOK_COLORS.position,
      "circle-radius": 7,
      "circle-stroke-color": NOTEBOOK_COLORS.halo,
      "circle-stroke-width": 3,
    },
  },
];

export const PIN_LAYER: LayerSpecification = {
  id: "pin",
  type: "symbol",
  source: "pin",
  layout: { "icon-image": "pin", "icon-anchor": "bottom", "icon-allow-overlap": true },
};
