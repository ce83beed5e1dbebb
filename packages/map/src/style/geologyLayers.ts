import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { TEXT_FONT, interpolateByZoom, matchProperty } from "./expressions";
import { NOTEBOOK_COLORS } from "./palette";

interface LineClass {
  name: string;
  /** Values of the `type` property of the `lines` layer. */
  types: string[];
  color: string;
  width: number;
  dashes?: number[];
}

const FAULT_COLOR = "#111827";
const UNKNOWN_UNIT_COLOR = "#CBD5E1";

/**
 * The tiles do not say reliably which side of a fault is the hanging wall. Types therefore differ
 * by stroke and by a label, and carry no teeth or ticks that could point the wrong way.
 */
const LINE_CLASSES: LineClass[] = [
  { name: "dike", types: ["dike", "sill", "vein"], color: "#B91C1C", width: 1.2 },
  {
    name: "fold",
    types: ["fold", "anticline", "syncline", "monocline"],
    color: "#A21CAF",
    width: 1.3,
    dashes: [8, 2, 1, 2],
  },
  { name: "shear-zone", types: ["shear zone"], color: FAULT_COLOR, width: 2, dashes: [1, 1.2] },
  { name: "fault", types: ["fault", "fault zone"], color: FAULT_COLOR, width: 1.3 },
  { name: "normal-fault", types: ["normal fault", "growth fault"], color: "#1E3A8A", width: 1.8 },
  {
    name: "strike-slip-fault",
    types: ["strike-slip fault"],
    color: FAULT_COLOR,
    width: 1.8,
    dashes: [6, 1.5],
  },
  { name: "thrust-fault", types: ["thrust fault", "reverse fault"], color: "#7F1D1D", width: 2.6 },
];

const UNIT_COLOR: ExpressionSpecification = [
  "case",
  ["==", ["coalesce", ["get", "color"], ""], ""],
  UNKNOWN_UNIT_COLOR,
  ["get", "color"],
];

/** Returns the units, contacts and structural lines of a vector geological map. */
export function buildGeologyLayers(source: string, opacity: number): LayerSpecification[] {
  const lineOpacity = Math.min(1, opacity * 1.4);
  const structuralLines = LINE_CLASSES.map(
    ({ name, types, color, width, dashes }): LayerSpecification => ({
      id: `${source}-${name}`,
      type: "line",
      source,
      "source-layer": "lines",
      minzoom: 2,
      filter: matchProperty("type", types),
      paint: {
        "line-color": color,
        "line-opacity": lineOpacity,
        "line-width": interpolateByZoom([2, width * 0.25], [12, width]),
        ...(dashes && { "line-dasharray": dashes }),
      },
    }),
  );

  return [
    {
      id: `${source}-units`,
      type: "fill",
      source,
      "source-layer": "units",
      paint: { "fill-color": UNIT_COLOR, "fill-opacity": opacity, "fill-antialias": false },
    },
    {
      id: `${source}-contacts`,
      type: "line",
      source,
      "source-layer": "units",
      minzoom: 3,
      paint: {
        "line-color": "#334155",
        "line-opacity": opacity * 0.6,
        "line-width": interpolateByZoom([3, 0.2], [12, 0.8]),
      },
    },
    ...structuralLines,
    {
      id: `${source}-line-label`,
      type: "symbol",
      source,
      "source-layer": "lines",
      minzoom: 9,
      filter: matchProperty(
        "type",
        LINE_CLASSES.flatMap(({ types }) => types),
      ),
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 500,
        "text-field": ["get", "type"],
        "text-font": TEXT_FONT,
        "text-size": 11,
        "text-offset": [0, -0.8],
      },
      paint: {
        "text-color": FAULT_COLOR,
        "text-opacity": lineOpacity,
        "text-halo-color": NOTEBOOK_COLORS.halo,
        "text-halo-width": 1.2,
      },
    },
  ];
}
