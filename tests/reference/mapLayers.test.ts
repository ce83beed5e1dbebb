import { existsSync, readFileSync } from "node:fs";
import { computeViewport, createScaleBandFinder, WORLD_GEOLOGY_TILE_LAYER } from "@pendage/map";
import { BUILT_IN_TILE_LAYERS, type TileCoordinates } from "@pendage/map";
import { getReferencePath, readReferenceJson } from "./referenceData";

/** The real tiles end at zoom 5. In Korea the service itself answers with empty tiles from zoom 6. */
async function getTile(_layer: unknown, { z, x, y }: TileCoordinates) {
  const tilePath = getReferencePath(`maps/world/${z}/${x}/${y}.mvt`);
  return existsSync(tilePath) ? readFileSync(tilePath) : new Uint8Array();
}

test("Korea at zoom 13 is drawn from the real tiles of zoom 5", async () => {
  const camera = { lat: 37.55, lon: 127, cameraZoom: 13, bearing: 0 };
  const maxZoom = await createScaleBandFinder({ getTile })({
    layer: WORLD_GEOLOGY_TILE_LAYER,
    viewport: computeViewport(camera, { width: 390, height: 640 }),
    storedMaxZoom: null,
  });
  expect(maxZoom).toBe(5);
});

function listServiceLayers(service: "WMS" | "WMTS") {
  return BUILT_IN_TILE_LAYERS.map((layer) => ({
    ...layer,
    parameters: new URL(layer.urlTemplate).searchParams,
  })).filter(({ parameters }) => parameters.get("SERVICE") === service);
}

test.each(listServiceLayers("WMTS"))(
  "$id matches the national service's configuration",
  (layer) => {
    const { layers } = readReferenceJson("maps/replies/wmts-layer-config-2027-01-01.json");
    const published = layers[`${layer.parameters.get("LAYER")}$GEOPORTAIL:OGC:WMTS`];
    expect(layer.parameters.get("TILEMATRIXSET")).toBe(published.wmtsOptions.tileMatrixSetLink);
    expect(layer.parameters.get("FORMAT")).toBe(published.formats[0].name);
  },
);

test.each(listServiceLayers("WMS"))("$id stays within the zooms that BRGM publishes", (layer) => {
  const table: { name: string; computed_tile_zoom_256: [number, number] | null }[] =
    readReferenceJson("maps/replies/wms-layer-table.json");
  const published = table.find(({ name }) => name === layer.parameters.get("LAYERS"));
  expect(published).toBeDefined();
  const [minZoom, maxZoom] = published?.computed_tile_zoom_256 ?? [0, Infinity];
  expect(layer.minZoom).toBeGreaterThanOrEqual(minZoom);
  expect(layer.maxZoom).toBeLessThanOrEqual(maxZoom);
});
