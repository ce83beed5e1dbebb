import { BUILT_IN_TILE_LAYERS, computeBoundsCenter, expandTileUrl } from "@pendage/map";
import { getBuiltInTileLayer, getTileAtPoint, isValidTileContent } from "@pendage/map";
import sharp from "sharp";
import { rewriteTileUrl } from "../../fakeTiles/rewriteTileUrl";
import { type FakeTileServer, startFakeTileServer } from "../../fakeTiles/server";

const JURA_TILE = { z: 12, x: 2111, y: 1445 };

let server: FakeTileServer;
beforeAll(async () => {
  server = await startFakeTileServer({ port: 0 });
});
afterAll(() => server.close());

function getServerUrl(layerId: string, tile = JURA_TILE): string {
  return rewriteTileUrl(
    expandTileUrl(getBuiltInTileLayer(layerId).urlTemplate, tile),
    server.origin,
  );
}

test.each(BUILT_IN_TILE_LAYERS)("the address of $id answers a valid tile", async (layer) => {
  const center = computeBoundsCenter(layer.bounds ?? [5, 46, 6, 47]);
  const response = await fetch(getServerUrl(layer.id, getTileAtPoint(center, layer.maxZoom)));
  const bytes = new Uint8Array(await response.arrayBuffer());
  expect(bytes.length).toBeGreaterThan(0);
  expect(isValidTileContent(bytes, layer.format)).toBe(true);
});

test("the WMTS rejects a wrong matrix set by name", async () => {
  const response = await fetch(getServerUrl("france-plan").replace("PM_0_19", "PM"));
  expect(response.status).toBe(400);
  expect(await response.text()).toContain("TILEMATRIXSET");
});

test("the WMTS answers 404 outside France", async () => {
  const response = await fetch(getServerUrl("france-plan", { z: 12, x: 0, y: 0 }));
  expect(response.status).toBe(404);
});

test("the WMS reports a wrong parameter as XML with status 200", async () => {
  const response = await fetch(getServerUrl("france-lithology").replace("EPSG:3857", "EPSG:4326"));
  expect(response.status).toBe(200);
  expect(await response.text()).toContain("<ServiceException>CRS");
});

test("the WMS answers a blank image below the zooms of a layer", async () => {
  const response = await fetch(getServerUrl("france-dips"));
  const { channels } = await sharp(await response.arrayBuffer()).stats();
  expect(channels.map((channel) => channel.max)).toEqual([0, 0, 0, 0]);
});

test("a URL of another host is not rewritten", () => {
  const url = "https://example.org/1/2/3.png";
  expect(rewriteTileUrl(url, server.origin)).toBe(url);
});
