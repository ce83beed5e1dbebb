import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { normalizeAzimuth } from "@pendage/shared";
import { TEXT_FONT, interpolateByZoom } from "./expressions";
import { MAX_CLUSTER_ZOOM, STATION_SOURCE_ID } from "./geoJsonSources";
import { NOTEBOOK_COLORS } from "./palette";

const MIN_SYMBOL_ZOOM = MAX_CLUSTER_ZOOM + 1;
const IS_CLUSTER: ExpressionSpecification = ["has", "point_count"];
const IS_STATION: ExpressionSpecification = ["has", "stationId"];

/** Further out, an arrow would only obscure the plane symbol of its station. */
const MIN_LINE_ON_PLANE_ZOOM = 15;
const SHOWS_LINE: ExpressionSpecification = [
  "all",
  ["has", "lineImage"],
  ["any", ["!", ["has", "planeImage"]], [">=", ["zoom"], MIN_LINE_ON_PLANE_ZOOM]],
];

interface StationLabel {
  property: string;
  /** The property that holds the direction in which the label lies from the station. */
  azimuthProperty: string;
  filter: ExpressionSpecification;
  minZoom: number;
  offsetEm: number;
  size: number;
  color: string | ExpressionSpecification;
}

/** Where labels collide, the later one is kept. */
const STATION_LABELS: StationLabel[] = [
  {
    property: "plungeLabel",
    azimuthProperty: "lineRotation",
    filter: SHOWS_LINE,
    minZoom: MIN_SYMBOL_ZOOM,
    offsetEm: 1.7,
    size: 13,
    color: ["get", "lineColor"],
  },
  {
    property: "code",
    azimuthProperty: "codeAzimuth",
    filter: IS_STATION,
    minZoom: 0,
    offsetEm: 0.9,
    size: 12,
    color: NOTEBOOK_COLORS.code,
  },
  {
    property: "dipLabel",
    azimuthProperty: "dipDir",
    filter: ["has", "dipLabel"],
    minZoom: MIN_SYMBOL_ZOOM,
    offsetEm: 0.95,
    size: 14,
    color: ["get", "planeColor"],
  },
];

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

function buildSymbolLayer(
  kind: "plane" | "line",
  filter: ExpressionSpecification,
): LayerSpecification {
  return {
    id: `station-${kind}-symbol`,
    type: "symbol",
    source: STATION_SOURCE_ID,
    minzoom: MIN_SYMBOL_ZOOM,
    filter,
    layout: {
      "icon-image": ["get", `${kind}Image`],
      "icon-rotate": ["get", `${kind}Rotation`],
      "icon-rotation-alignment": "map",
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  };
}

function buildLabelLayer(label: StationLabel, bearing: number): LayerSpecification {
  return {
    id: `station-${label.property}`,
    type: "symbol",
    source: STATION_SOURCE_ID,
    minzoom: label.minZoom,
    filter: label.filter,
    layout: {
      "text-field": ["get", label.property],
      "text-font": TEXT_FONT,
      "text-size": label.size,
      "text-anchor": buildAnchorExpression(label.azimuthProperty, bearing),
      "text-radial-offset": label.offsetEm,
      "text-padding": 0,
    },
    paint: {
      "text-color": label.color,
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
    buildSymbolLayer("line", SHOWS_LINE),
    buildSymbolLayer("plane", ["has", "planeImage"]),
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
    ...STATION_LABELS.map((label) => buildLabelLayer(label, bearing)),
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
        "text-font": TEXT_FONT,
        "text-size": 14,
        "text-allow-overlap": true,
      },
      paint: { "text-color": NOTEBOOK_COLORS.halo },
    },
  ];
}
