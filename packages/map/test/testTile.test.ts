import { getBuiltInTileLayer, requestTestTile, selectTestTile, type TileResponse } from "../src";
import { buildViewport, SEOUL } from "./mapFixtures";

const DIPS_LAYER = getBuiltInTileLayer("france-dips");

test("the test tile stays within the zooms of the layer", () => {
  expect(selectTestTile(DIPS_LAYER, buildViewport({ cameraZoom: 3 })).z).toBe(13);
});

test("the test tile moves into the bounds of the layer", () => {
  // The centre of the bounds is 2.28° E: column (182.28 / 360) × 2^14 = 8295.8.
  expect(selectTestTile(DIPS_LAYER, buildViewport(SEOUL)).x).toBe(8295);
});

test.each<[TileResponse, string]>([
  [{ kind: "tile", bytes: new Uint8Array() }, "no tile here"],
  [{ kind: "notFound" }, "no tile here"],
  [{ kind: "httpError", status: 403 }, "error 403"],
  [{ kind: "invalidContent" }, "a page instead of a tile"],
  [{ kind: "networkError" }, "could not be reached"],
])("%o is explained", async (response, expected) => {
  const tileSource = { requestTile: async () => response };
  expect(await requestTestTile(tileSource, DIPS_LAYER, buildViewport())).toEqual({
    success: false,
    error: expect.stringContaining(expected),
  });
});
