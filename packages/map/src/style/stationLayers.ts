import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { normalizeAzimuth } from "@pendage/shared";
import { FONT_STACK, interpolateByZoom } from "./expressions";
import { MAX_CLUSTER_ZOOM, STATION_SOURCE_ID } from "./geoJsonSources";
import { NOTEBOOK_COLORS } from "./palette";

const MIN_SYMBOL_ZOOM = MAX_CLUSTER_ZOOM + 1;
const IS_CLUSTER: ExpressionSpecification = ["has", "point_count"];
const IS_STATION: ExpressionSpecification = ["has", "stationId"];

/** The anchor that puts a label in each 45° sector, clockwise from the top of the screen. */
const SECTOR_ANCHORS = [
  "bottom",
  "bottom-left",
  "left",
  "top-left",
  "top",
  "top-right",
  "right",
  "bottom-right",
] as const;

/** Places an upright label at the true azimuth held in `property`, on a map turned to `bearing`. */
function buildAnchorExpression(property: string, bearing: number): ExpressionSpecification {
  const [firstAnchor, ...otherAnchors] = SECTOR_ANCHORS;
  return [
    "step",
    ["%", ["+", ["get", property], normalizeAzimuth(22.5 - Math.round(bearing))], 360],
    firstAnchor,
    ...otherAnchors.flatMap((anchor, index) => [45 * (index + 1), anchor]),
  ];
}

function buildSymbolLayer(kind: "plane" | "line"): SymbolLayerSpecification {
  return {
    id: `station-${kind}-symbol`,
    type: "symbol",
    source: STATION_SOURCE_ID,
    minzoom: MIN_SYMBOL_ZOOM,
    filter: ["has", `${kind}Image`],
    layout: {
      "icon-image": ["get", `${kind}Image`],
      "icon-rotate": ["get", `${kind}Rotation`],
      "icon-rotation-alignment": "map",
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  };
}

function buildLabelLayer(
  property: "code" | "dipLabel" | "plungeLabel",
  placement: { azimuthProperty: string; offsetEm: number; bearing: number },
): SymbolLayerSpecification {
  const isCode = property === "code";
  return {
    id: `station-${property}`,
    type: "symbol",
    source: STATION_SOURCE_ID,
    minzoom: isCode ? 0 : MIN_SYMBOL_ZOOM,
    filter: ["has", property],
    layout: {
      "text-field": ["get", property],
      "text-font": [FONT_STACK],
      "text-size": isCode ? 12 : 14,
      "text-anchor": buildAnchorExpression(placement.azimuthProperty, placement.bearing),
      "text-radial-offset": placement.offsetEm,
      "text-padding": 0,
    },
    paint: {
      "text-color": isCode ? NOTEBOOK_COLORS.code : NOTEBOOK_COLORS.ink,
      "text-halo-color": NOTEBOOK_COLORS.halo,
      "text-halo-width": 2,
    },
  };
}

/** Returns the layers that draw the features of `buildStationFeatures`. */
export function buildStationLayers(bearing: number): LayerSpecification[] {
  const circlePaint = {
    "circle-color": NOTEBOOK_COLORS.station,
    "circle-stroke-color": NOTEBOOK_COLORS.halo,
  };
  return [
    buildSymbolLayer("line"),
    buildSymbolLayer("plane"),
    {
      id: "station-marker",
      type: "circle",
      source: STATION_SOURCE_ID,
      filter: IS_STATION,
      paint: {
        ...circlePaint,
        "circle-radius": [
          "step",
          ["zoom"],
          6,
          MIN_SYMBOL_ZOOM,
          ["case", ["any", ["has", "planeImage"], ["has", "lineImage"]], 2.5, 6],
        ],
        "circle-stroke-width": interpolateByZoom([MAX_CLUSTER_ZOOM, 2], [MIN_SYMBOL_ZOOM, 1.2]),
      },
    },
    buildLabelLayer("code", { azimuthProperty: "codeAzimuth", offsetEm: 0.9, bearing }),
    buildLabelLayer("plungeLabel", { azimuthProperty: "lineRotation", offsetEm: 1.6, bearing }),
    buildLabelLayer("dipLabel", { azimuthProperty: "dipDir", offsetEm: 1, bearing }),
    {
      id: "station-cluster",
      type: "circle",
      source: STATION_SOURCE_ID,
      filter: IS_CLUSTER,
      paint: {
        ...circlePaint,
        "circle-radius": ["step", ["get", "point_count"], 15, 10, 18, 100, 22],
        "circle-stroke-width": 2.5,
      },
    },
    {
      id: "station-cluster-count",
      type: "symbol",
      source: STATION_SOURCE_ID,
      filter: IS_CLUSTER,
      layout: {
        "text-field": ["to-string", ["get", "point_count"]],
        "text-font": [FONT_STACK],
        "text-size": 14,
        "text-allow-overlap": true,
      },
      paint: { "text-color": NOTEBOOK_COLORS.halo },
    },
  ];
}
