import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { TEXT_FONT, interpolateByZoom, matchProperty } from "./expressions";
import type { MapPalette } from "./palette";

// Layer and class names follow the OpenMapTiles schema.

/** The bundled glyphs cover Latin, Greek and Cyrillic, so the Latin form of a name comes first. */
const NAME: ExpressionSpecification = ["coalesce", ["get", "name:latin"], ["get", "name"], ""];

function matchClass(...classNames: string[]): ExpressionSpecification {
  return matchProperty("class", classNames);
}

/** Returns the areas and lines of the world base map, which lie under the geology. */
export function buildTopographyLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const buildFill = (
    name: string,
    sourceLayer: string,
    color: string,
    filter?: ExpressionSpecification,
  ): LayerSpecification => ({
    id: `${source}-${name}`,
    type: "fill",
    source,
    "source-layer": sourceLayer,
    ...(filter && { filter }),
    paint: { "fill-color": color },
  });
  const buildLine = (
    name: string,
    sourceLayer: string,
    filter: ExpressionSpecification,
    paint: LineLayerSpecification["paint"],
  ): LayerSpecification => ({
    id: `${source}-${name}`,
    type: "line",
    source,
    "source-layer": sourceLayer,
    filter,
    layout: { "line-join": "round" },
    paint,
  });

  return [
    buildFill("settlement", "landuse", palette.settlement, matchClass("residential")),
    buildFill("wood", "landcover", palette.wood, matchClass("wood")),
    buildFill("rock", "landcover", palette.rock, matchClass("rock", "sand")),
    buildFill("ice", "landcover", palette.ice, matchClass("ice")),
    buildFill("quarry", "landuse", palette.rock, matchClass("quarry")),
    buildFill("water", "water", palette.water),
    buildFill("building", "building", palette.building),
    buildLine("river", "waterway", matchClass("river", "canal"), {
      "line-color": palette.waterway,
      "line-width": interpolateByZoom([7, 0.6], [16, 4]),
    }),
    buildLine("stream", "waterway", matchClass("stream"), {
      "line-color": palette.waterway,
      "line-width": interpolateByZoom([11, 0.5], [16, 1.8]),
    }),
    buildLine("boundary", "boundary", ["==", ["get", "admin_level"], 2], {
      "line-color": palette.boundary,
      "line-width": interpolateByZoom([1, 0.5], [10, 1.5]),
    }),
    buildLine("path", "transportation", matchClass("path", "track"), {
      "line-color": palette.path,
      "line-width": interpolateByZoom([12, 0.7], [17, 2]),
      "line-dasharray": [3, 2],
    }),
    buildLine("rail", "transportation", matchClass("rail"), {
      "line-color": palette.majorRoad,
      "line-width": 1.2,
      "line-dasharray": [6, 3],
    }),
    buildLine("minor-road", "transportation", matchClass("tertiary", "minor", "service"), {
      "line-color": palette.minorRoad,
      "line-width": interpolateByZoom([10, 0.5], [17, 4]),
    }),
    buildLine(
      "major-road",
      "transportation",
      matchClass("motorway", "trunk", "primary", "secondary"),
      { "line-color": palette.majorRoad, "line-width": interpolateByZoom([5, 0.3], [17, 6]) },
    ),
  ];
}

/** Returns the names of the world base map, which lie above the geology. */
export function buildTopographyLabels(source: string, palette: MapPalette): LayerSpecification[] {
  const buildLabel = (
    name: string,
    color: string,
    fields: Partial<SymbolLayerSpecification>,
  ): LayerSpecification => ({
    id: `${source}-${name}-label`,
    type: "symbol",
    source,
    "source-layer": "place",
    ...fields,
    layout: { "text-field": NAME, "text-font": TEXT_FONT, "text-size": 12, ...fields.layout },
    paint: { "text-color": color, "text-halo-color": palette.labelHalo, "text-halo-width": 1.4 },
  });

  return [
    buildLabel("river", palette.waterLabel, {
      "source-layer": "waterway",
      minzoom: 11,
      layout: { "symbol-placement": "line", "symbol-spacing": 400 },
    }),
    buildLabel("lake", palette.waterLabel, { "source-layer": "water_name" }),
    buildLabel("peak", palette.peakLabel, {
      "source-layer": "mountain_peak",
      minzoom: 9,
      filter: matchClass("peak", "volcano"),
      layout: { "icon-image": "peak", "text-anchor": "top", "text-offset": [0, 0.6] },
    }),
    buildLabel("hamlet", palette.label, {
      minzoom: 12,
      filter: matchClass("hamlet", "isolated_dwelling", "locality"),
    }),
    buildLabel("village", palette.label, {
      minzoom: 10,
      filter: matchClass("village"),
      layout: { "text-size": 13 },
    }),
    buildLabel("town", palette.label, {
      minzoom: 4,
      filter: matchClass("town", "city"),
      layout: { "text-size": interpolateByZoom([4, 11], [12, 16]) },
    }),
    buildLabel("country", palette.label, {
      maxzoom: 6,
      filter: matchClass("country"),
      layout: { "text-transform": "uppercase", "text-letter-spacing": 0.1, "text-size": 11 },
    }),
  ];
}
