import { buildLayerCatalog, buildMapStyle, computeViewport } from "../src";
import type { CatalogSettings, MapCamera, MapStyleInput } from "../src";

export const PHONE_MAP_SIZE = { width: 390, height: 640 };

export const JURA = { lat: 46.755, lon: 5.625 };
export const BERN = { lat: 46.95, lon: 7.9 };
export const SEOUL = { lat: 37.55, lon: 127 };
export const REUNION = { lat: -21.1, lon: 55.5 };

export function buildViewport(camera: Partial<MapCamera> = {}) {
  return computeViewport({ ...JURA, cameraZoom: 13, bearing: 0, ...camera }, PHONE_MAP_SIZE);
}

export function buildCatalog(settings: Partial<CatalogSettings> = {}) {
  return buildLayerCatalog({
    customLayers: [],
    templateOverrides: {},
    pinnedScaleId: null,
    ...settings,
  });
}

export function getMapLayer(layerId: string, catalog = buildCatalog()) {
  const layer = catalog.mapLayers.find(({ id }) => id === layerId);
  if (!layer) throw new RangeError(`layerId is not in the catalog: ${layerId}`);
  return layer;
}

export function buildStyle(layerIds: string[], input: Partial<MapStyleInput> = {}) {
  const catalog = input.catalog ?? buildCatalog();
  return buildMapStyle({
    catalog,
    selectedLayers: layerIds.map((id) => getMapLayer(id, catalog)),
    opacities: {},
    sourceOverrides: {},
    viewport: buildViewport(),
    colorScheme: "light",
    assetDirectoryUri: "file:///data/map-assets",
    ...input,
  });
}
