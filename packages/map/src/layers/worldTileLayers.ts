import type { TileLayer } from "./tileLayer";

export const WORLD_BASE_TILE_LAYER: TileLayer = {
  id: "world-base",
  name: "World base map",
  scaleLabel: null,
  urlTemplate: "https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf",
  format: "mvt",
  content: "topography",
  minZoom: 0,
  maxZoom: 14,
  bounds: null,
  scaleBandMaxZooms: [],
  averageTileByteCount: 16_000,
  credit: {
    text: "OpenFreeMap © OpenMapTiles Data from OpenStreetMap",
    terms:
      "Map data from OpenStreetMap contributors, under the Open Database License. Served by OpenFreeMap in the OpenMapTiles schema. One download may hold up to 3,000 tiles or 50 MB.",
    url: "https://www.openstreetmap.org/copyright",
  },
  downloadTerms: {
    parallelRequestCount: 4,
    maxRequestsPerSecond: null,
    maxTileCount: 3_000,
    maxByteCount: 50_000_000,
    shouldRetryNotFound: false,
  },
};

export const WORLD_GEOLOGY_TILE_LAYER: TileLayer = {
  id: "world-geology",
  name: "World geology",
  scaleLabel: null,
  urlTemplate: "https://tiles.macrostrat.org/carto/{z}/{x}/{y}.mvt",
  format: "mvt",
  content: "geology",
  minZoom: 0,
  maxZoom: 14,
  bounds: null,
  scaleBandMaxZooms: [2, 5, 8, 14],
  averageTileByteCount: 20_000,
  credit: {
    text: "© Macrostrat",
    terms:
      "Compiled by Macrostrat from published geological maps, under the Creative Commons Attribution 4.0 licence. Tap a unit to see the authors of its original map.",
    url: "https://macrostrat.org",
  },
  downloadTerms: {
    parallelRequestCount: 4,
    maxRequestsPerSecond: 10,
    maxTileCount: null,
    maxByteCount: null,
    shouldRetryNotFound: false,
  },
};
