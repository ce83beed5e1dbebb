import type { Bounds, Credit, TileLayer } from "./tileLayer";

export const FRANCE_BOUNDS: Bounds = [-5.16, 41.22, 9.72, 51.12];
const REUNION_BOUNDS: Bounds = [55.2, -21.4, 55.85, -20.85];

const OPEN_LICENCE_URL = "https://www.etalab.gouv.fr/licence-ouverte-open-licence/";

export const BRGM_CREDIT: Credit = {
  text: "© BRGM",
  terms:
    "Geological maps and data of BRGM, the French geological survey, under the Licence Ouverte 2.0. They may be reused and stored, with this credit.",
  url: OPEN_LICENCE_URL,
};

const IGN_CREDIT: Credit = {
  text: "© IGN",
  terms:
    "Maps, imagery and elevation data of IGN, the French mapping agency, under the Licence Ouverte 2.0. They may be reused and stored, with this credit.",
  url: OPEN_LICENCE_URL,
};

interface ServiceEntry {
  id: string;
  name: string;
  scaleLabel?: string;
  /** The name of the layer on its server. */
  serverName: string;
  zooms: [minZoom: number, maxZoom: number];
}

interface WmtsEntry extends ServiceEntry {
  format: "png" | "jpeg";
  credit: Credit;
}

interface WmsEntry extends ServiceEntry {
  bounds?: Bounds;
}

const WMTS_ENTRIES: WmtsEntry[] = [
  {
    id: "france-geology-1m",
    name: "Geology of France 1:1,000,000",
    scaleLabel: "1:1,000,000",
    serverName: "BRGM_SCAN_F_GEOL1M",
    zooms: [0, 11],
    format: "jpeg",
    credit: BRGM_CREDIT,
  },
  {
    id: "france-geology-250k",
    name: "Geology of France 1:250,000",
    scaleLabel: "1:250,000",
    serverName: "BRGM_SCAN_F_GEOL250",
    zooms: [0, 14],
    format: "jpeg",
    credit: BRGM_CREDIT,
  },
  {
    id: "france-geology-50k",
    name: "Geology of France 1:50,000",
    scaleLabel: "1:50,000",
    serverName: "BRGM_SCAN_D_GEOL50",
    zooms: [0, 15],
    format: "jpeg",
    credit: BRGM_CREDIT,
  },
  {
    id: "france-plan",
    name: "Plan IGN",
    serverName: "GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2",
    zooms: [0, 19],
    format: "png",
    credit: IGN_CREDIT,
  },
  {
    id: "france-aerial",
    name: "Aerial",
    serverName: "ORTHOIMAGERY.ORTHOPHOTOS",
    zooms: [0, 19],
    format: "jpeg",
    credit: IGN_CREDIT,
  },
  {
    id: "france-relief",
    name: "Relief",
    serverName: "IGNF_LIDAR-HD_MNT_ELEVATION.ELEVATIONGRIDCOVERAGE.SHADOW",
    zooms: [0, 18],
    format: "png",
    credit: IGN_CREDIT,
  },
  {
    id: "france-contours",
    name: "Contours",
    serverName: "ELEVATION.CONTOUR.LINE",
    zooms: [6, 18],
    format: "png",
    credit: IGN_CREDIT,
  },
];

const WMS_ENTRIES: WmsEntry[] = [
  {
    id: "france-geology-harmonized",
    name: "Harmonized geology 1:50,000",
    scaleLabel: "1:50,000",
    serverName: "SCAN_H_GEOL50",
    zooms: [12, 15],
  },
  {
    id: "france-lithology",
    name: "Lithology of France",
    scaleLabel: "1:1,000,000",
    serverName: "LITHO_1M_SIMPLIFIEE",
    zooms: [6, 14],
  },
  { id: "france-boreholes", name: "Boreholes", serverName: "BSS", zooms: [6, 18] },
  { id: "france-dips", name: "Published dips", serverName: "C50_P_STRUCT", zooms: [13, 18] },
  {
    id: "martinique-geology",
    name: "Geology of Martinique",
    serverName: "GEOL_MART",
    zooms: [12, 15],
    bounds: [-61.25, 14.38, -60.8, 14.9],
  },
  {
    id: "guadeloupe-geology",
    name: "Geology of Guadeloupe",
    serverName: "GEOL_GUAD_ANNE",
    zooms: [12, 15],
    bounds: [-61.85, 15.83, -61, 16.52],
  },
  {
    id: "saint-martin-geology",
    name: "Geology of Saint-Martin and Saint-Barthélemy",
    serverName: "GEOL_GUAD_MAR",
    zooms: [12, 15],
    bounds: [-63.21, 17.82, -62.73, 18.17],
  },
  {
    id: "reunion-geology-100k",
    name: "Geology of Réunion 1:100,000",
    scaleLabel: "1:100,000",
    serverName: "GEOL_REU_100K",
    zooms: [11, 12],
    bounds: REUNION_BOUNDS,
  },
  {
    id: "reunion-geology-50k",
    name: "Geology of Réunion 1:50,000",
    scaleLabel: "1:50,000",
    serverName: "GEOL_REU_50K",
    zooms: [13, 15],
    bounds: REUNION_BOUNDS,
  },
  {
    id: "mayotte-geology",
    name: "Geology of Mayotte",
    scaleLabel: "1:30,000",
    serverName: "GEOL_MYT_30K",
    zooms: [13, 15],
    bounds: [44.95, -13.05, 45.35, -12.6],
  },
  {
    id: "saint-pierre-geology",
    name: "Geology of Saint-Pierre-et-Miquelon",
    scaleLabel: "1:50,000",
    serverName: "GEOL_SPM_50K",
    zooms: [12, 15],
    bounds: [-56.45, 46.7, -56.1, 47.15],
  },
];

const NO_LIMITS = { maxRequestsPerSecond: null, maxTileCount: null, maxByteCount: null };

function buildCommonFields(
  entry: ServiceEntry,
): Omit<
  TileLayer,
  "urlTemplate" | "format" | "bounds" | "averageTileByteCount" | "credit" | "downloadTerms"
> {
  return {
    id: entry.id,
    name: entry.name,
    scaleLabel: entry.scaleLabel ?? null,
    content: "image",
    minZoom: entry.zooms[0],
    maxZoom: entry.zooms[1],
    scaleBandMaxZooms: [],
  };
}

function buildWmtsLayer(entry: WmtsEntry): TileLayer {
  return {
    ...buildCommonFields(entry),
    urlTemplate:
      "https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0" +
      `&LAYER=${entry.serverName}&STYLE=normal&FORMAT=image/${entry.format}` +
      `&TILEMATRIXSET=PM_${entry.zooms.join("_")}&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}`,
    format: entry.format,
    bounds: FRANCE_BOUNDS,
    averageTileByteCount: entry.format === "jpeg" ? 22_000 : 40_000,
    credit: entry.credit,
    downloadTerms: { ...NO_LIMITS, parallelRequestCount: 6, shouldRetryNotFound: true },
  };
}

function buildWmsLayer(entry: WmsEntry): TileLayer {
  return {
    ...buildCommonFields(entry),
    urlTemplate:
      "https://geoservices.brgm.fr/geologie?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetMap" +
      `&LAYERS=${entry.serverName}&STYLES=&CRS=EPSG:3857&BBOX={bbox-epsg-3857}` +
      "&WIDTH=256&HEIGHT=256&FORMAT=image/png&TRANSPARENT=true",
    format: "png",
    bounds: entry.bounds ?? FRANCE_BOUNDS,
    averageTileByteCount: 40_000,
    credit: BRGM_CREDIT,
    downloadTerms: { ...NO_LIMITS, parallelRequestCount: 2, shouldRetryNotFound: false },
  };
}

export const FRENCH_TILE_LAYERS: TileLayer[] = [
  ...WMTS_ENTRIES.map(buildWmtsLayer),
  ...WMS_ENTRIES.map(buildWmsLayer),
];
