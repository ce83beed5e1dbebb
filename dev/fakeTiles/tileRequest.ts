import { type Bounds, MERCATOR_EXTENT_M, type TileCoordinates } from "@pendage/map";
import { createFailure, createSuccess, type Result } from "@pendage/shared";

export type TileTheme =
  | "worldGeology"
  | "worldBase"
  | "geology"
  | "lithology"
  | "plan"
  | "aerial"
  | "relief"
  | "contours"
  | "boreholes"
  | "dips";

/** What a service publishes. Written from the publishers' documents, not from the app's list. */
export interface ServedLayer {
  theme: TileTheme;
  format: "png" | "jpeg" | "mvt";
  zooms: [minZoom: number, maxZoom: number];
  bounds?: Bounds;
}

export interface TileRequest {
  service: "xyz" | "wmts" | "wms";
  layer: ServedLayer;
  tile: TileCoordinates;
}

const FRANCE: Bounds = [-5.16, 41.22, 9.72, 51.12];

const XYZ_LAYERS: Record<string, ServedLayer> = {
  "/tiles.macrostrat.org/carto.mvt": { theme: "worldGeology", format: "mvt", zooms: [0, 14] },
  "/tiles.openfreemap.org/planet/latest.pbf": { theme: "worldBase", format: "mvt", zooms: [0, 14] },
  "/custom.png": { theme: "lithology", format: "png", zooms: [0, 22] },
};

const WMTS_LAYERS: Record<string, ServedLayer> = {
  BRGM_SCAN_F_GEOL1M: { theme: "geology", format: "jpeg", zooms: [0, 11] },
  BRGM_SCAN_F_GEOL250: { theme: "geology", format: "jpeg", zooms: [0, 14] },
  BRGM_SCAN_D_GEOL50: { theme: "geology", format: "jpeg", zooms: [0, 15] },
  "GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2": { theme: "plan", format: "png", zooms: [0, 19] },
  "ORTHOIMAGERY.ORTHOPHOTOS": { theme: "aerial", format: "jpeg", zooms: [0, 19] },
  "IGNF_LIDAR-HD_MNT_ELEVATION.ELEVATIONGRIDCOVERAGE.SHADOW": {
    theme: "relief",
    format: "png",
    zooms: [0, 18],
  },
  "ELEVATION.CONTOUR.LINE": { theme: "contours", format: "png", zooms: [6, 18] },
};

const WMS_LAYERS: Record<string, Omit<ServedLayer, "format">> = {
  SCAN_H_GEOL50: { theme: "geology", zooms: [12, 15], bounds: FRANCE },
  LITHO_1M_SIMPLIFIEE: { theme: "lithology", zooms: [6, 14], bounds: FRANCE },
  BSS: { theme: "boreholes", zooms: [6, 18], bounds: FRANCE },
  C50_P_STRUCT: { theme: "dips", zooms: [13, 18], bounds: FRANCE },
  GEOL_MART: { theme: "geology", zooms: [12, 15], bounds: [-61.25, 14.38, -60.8, 14.9] },
  GEOL_GUAD_ANNE: { theme: "geology", zooms: [12, 15], bounds: [-61.85, 15.83, -61, 16.52] },
  GEOL_GUAD_MAR: { theme: "geology", zooms: [12, 15], bounds: [-63.21, 17.82, -62.73, 18.17] },
  GEOL_REU_100K: { theme: "geology", zooms: [11, 12], bounds: [55.2, -21.4, 55.85, -20.85] },
  GEOL_REU_50K: { theme: "geology", zooms: [13, 15], bounds: [55.2, -21.4, 55.85, -20.85] },
  GEOL_MYT_30K: { theme: "geology", zooms: [13, 15], bounds: [44.95, -13.05, 45.35, -12.6] },
  GEOL_SPM_50K: { theme: "geology", zooms: [12, 15], bounds: [-56.45, 46.7, -56.1, 47.15] },
};

function findParameterError(
  query: URLSearchParams,
  expected: Record<string, string>,
): string | null {
  const mismatch = Object.entries(expected).find(([name, value]) => query.get(name) !== value);
  if (!mismatch) return null;
  return `${mismatch[0]} must be "${mismatch[1]}", received "${query.get(mismatch[0])}"`;
}

function validateTile(request: TileRequest): Result<TileRequest> {
  const { z, x, y } = request.tile;
  const isIndex = (value: number, limit: number): boolean =>
    Number.isInteger(value) && value >= 0 && value < limit;
  return isIndex(z, 23) && isIndex(x, 2 ** z) && isIndex(y, 2 ** z)
    ? createSuccess(request)
    : createFailure(`tile ${z}/${x}/${y} is not on the grid`);
}

function parseWmtsRequest(query: URLSearchParams): Result<TileRequest> {
  const layer = WMTS_LAYERS[query.get("LAYER") ?? ""];
  if (!layer) return createFailure(`LAYER is unknown: ${query.get("LAYER")}`);
  const error = findParameterError(query, {
    SERVICE: "WMTS",
    REQUEST: "GetTile",
    VERSION: "1.0.0",
    STYLE: "normal",
    FORMAT: `image/${layer.format}`,
    TILEMATRIXSET: `PM_${layer.zooms.join("_")}`,
  });
  if (error) return createFailure(error);
  const getNumber = (name: string): number => Number(query.get(name) ?? NaN);
  const tile = { z: getNumber("TILEMATRIX"), x: getNumber("TILECOL"), y: getNumber("TILEROW") };
  return validateTile({ service: "wmts", layer: { ...layer, bounds: FRANCE }, tile });
}

function parseWmsRequest(query: URLSearchParams): Result<TileRequest> {
  const layer = WMS_LAYERS[query.get("LAYERS") ?? ""];
  if (!layer) return createFailure(`LAYERS is unknown: ${query.get("LAYERS")}`);
  const error = findParameterError(query, {
    SERVICE: "WMS",
    VERSION: "1.3.0",
    REQUEST: "GetMap",
    STYLES: "",
    CRS: "EPSG:3857",
    WIDTH: "256",
    HEIGHT: "256",
    FORMAT: "image/png",
  });
  if (error) return createFailure(error);
  const [minX = NaN, minY = NaN, maxX = NaN, maxY = NaN] = (query.get("BBOX") ?? "")
    .split(",")
    .map(Number);
  const sideM = maxX - minX;
  if (!(Math.abs(maxY - minY - sideM) < 0.01)) return createFailure("BBOX must be a square");
  const tile = {
    z: Math.round(Math.log2(MERCATOR_EXTENT_M / sideM)),
    x: Math.round((minX + MERCATOR_EXTENT_M / 2) / sideM),
    y: Math.round((MERCATOR_EXTENT_M / 2 - maxY) / sideM),
  };
  return validateTile({ service: "wms", layer: { ...layer, format: "png" }, tile });
}

export const WMS_PATH = "/geoservices.brgm.fr/geologie";

/** Parses a URL from `rewriteTileUrl`. The error names the parameter that the source would reject. */
export function parseTileRequest({ pathname, searchParams }: URL): Result<TileRequest> {
  if (pathname === "/data.geopf.fr/wmts") return parseWmtsRequest(searchParams);
  if (pathname === WMS_PATH) return parseWmsRequest(searchParams);
  const [, prefix, z, x, y, extension] = /^(.*)\/(\d+)\/(\d+)\/(\d+)(\.\w+)$/.exec(pathname) ?? [];
  const layer = XYZ_LAYERS[`${prefix}${extension}`];
  if (!layer) return createFailure("path matches no tile source");
  return validateTile({
    service: "xyz",
    layer,
    tile: { z: Number(z), x: Number(x), y: Number(y) },
  });
}
