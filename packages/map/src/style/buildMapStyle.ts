import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { type LayerCatalog, type MapLayer, type MapViewport } from "../layers";
import { type Bounds, SHEET_GRID_LAYER_ID } from "../layers";
import { listPartsInBounds } from "../view/layerVisibility";
import { buildGeoJsonSources } from "./geoJsonSources";
import { buildLandLayers, buildMaskLayer, buildSavedAreaLayer } from "./overlayLayers";
import { buildSheetLayers, PIN_LAYER, POSITION_LAYERS, ROUTE_LAYERS } from "./overlayLayers";
import { MAP_PALETTES, type MapColorScheme } from "./palette";
import { buildStationLayers } from "./stationLayers";
import { buildPartLayers, buildTileSource, type SourceOverride } from "./tileSources";
import { buildTopographyLabels } from "./topographyLayers";

export interface MapStyleInput {
  catalog: LayerCatalog;
  selectedLayers: readonly MapLayer[];
  /** By map layer id. A missing entry gives the layer's default. */
  opacities: Readonly<Record<string, number>>;
  /** By tile layer id. */
  sourceOverrides: Readonly<Record<string, SourceOverride>>;
  viewport: MapViewport;
  colorScheme: MapColorScheme;
  /** The directory that `installMapAssets` fills. */
  assetDirectoryUri: string;
}

/**
 * Returns `layers` followed by a hidden layer that marks their position. The native view loads the
 * background layers once and inserts the others below them, so no change reloads the style.
 */
function buildSlot(name: string, layers: LayerSpecification[]): LayerSpecification[] {
  return [...layers, { id: `slot-${name}`, type: "background", layout: { visibility: "none" } }];
}

/** Grows `bounds` by its own size on each side, so that a pan finds its sources already there. */
function expandBounds([west, south, east, north]: Bounds): Bounds {
  return [2 * west - east, 2 * south - north, 2 * east - west, 2 * north - south];
}

/** Builds the one style that both the phone and the preview draw. */
export function buildMapStyle(input: MapStyleInput): StyleSpecification {
  const { catalog, selectedLayers, viewport, colorScheme, assetDirectoryUri } = input;
  const palette = MAP_PALETTES[colorScheme];
  const nearbyBounds = expandBounds(viewport.bounds);
  const tileLayers = selectedLayers
    .flatMap((layer) => listPartsInBounds(layer, nearbyBounds))
    .map(({ tileLayer }) => tileLayer);

  const buildSelectedLayers = (layerId: string): LayerSpecification[] => {
    const layer = selectedLayers.find(({ id }) => id === layerId);
    if (!layer) return [];
    const opacity = input.opacities[layer.id] ?? layer.defaultOpacity;
    if (layer.id === SHEET_GRID_LAYER_ID) return buildSheetLayers(palette, opacity);
    return listPartsInBounds(layer, nearbyBounds).flatMap((part) =>
      buildPartLayers(part, opacity, palette),
    );
  };
  const labelLayers = tileLayers
    .filter(({ content }) => content === "topography")
    .flatMap(({ id }) => buildTopographyLabels(id, palette));

  return {
    version: 8,
    glyphs: `${assetDirectoryUri}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetDirectoryUri}/sprite`,
    sources: {
      ...buildGeoJsonSources(),
      ...Object.fromEntries(
        tileLayers.map((layer) => [
          layer.id,
          buildTileSource(layer, input.sourceOverrides[layer.id]),
        ]),
      ),
    },
    layers: [
      { id: "ground", type: "background", paint: { "background-color": palette.land } },
      ...buildSlot("land", buildLandLayers(palette)),
      ...catalog.mapLayers
        .filter(({ id }) => id !== SHEET_GRID_LAYER_ID)
        .flatMap(({ id }) => buildSlot(id, buildSelectedLayers(id))),
      ...buildSlot("labels", labelLayers),
      ...buildSlot("mask", [buildMaskLayer(colorScheme)]),
      // The sheet grid is bundled, so it stays visible above the mask.
      ...buildSlot("sheets", buildSelectedLayers(SHEET_GRID_LAYER_ID)),
      ...buildSlot("saved-areas", [buildSavedAreaLayer(palette)]),
      ...buildSlot("route", ROUTE_LAYERS),
      ...buildSlot("position", POSITION_LAYERS),
      ...buildSlot("stations", buildStationLayers(viewport.bearing)),
      ...buildSlot("pin", [PIN_LAYER]),
    ],
  };
}
