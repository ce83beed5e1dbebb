import { type Bounds, type DownloadTerms, type MapLayer, type TileLayer } from "@pendage/map";
import { buildLayerPart, getBuiltInTileLayer } from "@pendage/map";
import { buildPlan, getMapLayer } from "./downloadContext";
import { openTestContext } from "./openTestContext";

function changeTileLayer(layerId: string, changes: Partial<TileLayer>): MapLayer {
  const parts = [buildLayerPart({ ...getBuiltInTileLayer(layerId), ...changes })];
  return { ...getMapLayer(layerId), parts };
}

function changeTerms(layerId: string, changes: Partial<DownloadTerms>): MapLayer {
  const downloadTerms = { ...getBuiltInTileLayer(layerId).downloadTerms, ...changes };
  return changeTileLayer(layerId, { downloadTerms });
}

test.each(["france-geology", "france-plan", "france-lithology"])(
  "%s downloads its 21 tiles",
  async (layerId) => {
    const context = await openTestContext();
    await context.downloadPlan(buildPlan(layerId));
    expect(context.downloader.getAreas()).toMatchObject([{ status: "done", storedTileCount: 21 }]);
    expect(context.listTileFiles()).toHaveLength(21);
  },
);

test("tiles are stored at tiles/{layer}/{z}/{x}/{y}", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan", [12, 12]));
  expect(context.listTileFiles()).toEqual([
    expect.stringMatching(/^tiles\/france-plan-\w{8}\/12\/2111\/1445$/),
  ]);
});

test("a box across the antimeridian stores the first and the last column", async () => {
  const context = await openTestContext();
  const fijiBounds: Bounds = [179.99, -16.81, -179.99, -16.8];
  await context.downloadPlan(buildPlan("world-base", [10, 10], fijiBounds));
  const columns = context.listTileFiles().flatMap((path) => /\/10\/(\d+)\//.exec(path)?.[1] ?? []);
  expect(columns.sort()).toEqual(["0", "1023"]);
});

test("an empty vector tile is a success", async () => {
  const context = await openTestContext({ repeatsFirstTile: false });
  const koreaBounds: Bounds = [127.5, 36.5, 127.501, 36.501];
  await context.downloadPlan(buildPlan("world-geology", [7, 7], koreaBounds));
  const tile = await context.tileSource.getTile(
    getBuiltInTileLayer("world-geology"),
    { z: 7, x: 109, y: 50 },
    { storedOnly: true },
  );
  expect(context.downloader.getAreas()).toMatchObject([{ status: "done" }]);
  expect(tile).toHaveLength(0);
});

test("requests name the app", async () => {
  const userAgents = new Set();
  const context = await openTestContext({
    selectFault(_, message) {
      userAgents.add(message.headers["user-agent"]);
      return null;
    },
  });
  await context.downloadPlan(buildPlan("world-base"));
  expect([...userAgents]).toEqual(["Pendage/test"]);
});

test("two layers of one host share its limit of 2 parallel requests", async () => {
  let openRequestCount = 0;
  let peakRequestCount = 0;
  const context = await openTestContext({
    latencyMs: 5,
    selectFault(_, message) {
      peakRequestCount = Math.max(peakRequestCount, ++openRequestCount);
      message.once("close", () => openRequestCount--);
      return null;
    },
  });
  context.downloader.addGroup(buildPlan("france-boreholes"), "Boreholes");
  await context.downloadPlan(buildPlan("france-lithology"));
  expect(context.listTileFiles()).toHaveLength(42);
  expect(peakRequestCount).toBeLessThanOrEqual(2);
});

test("a layer stops at the byte limit of its terms", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan(changeTerms("france-plan", { maxByteCount: 1 })));
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "byteLimit" },
  ]);
});

test("the downloader is active from the first tile to the last", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan"));
  expect(context.activityChanges).toEqual([true, false]);
});

test("a stored tile is read without a request", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan", [12, 12]));
  const layer = getBuiltInTileLayer("france-plan");
  const bytes = await context.tileSource.getTile(layer, { z: 12, x: 2111, y: 1445 });
  expect(bytes?.length).toBeGreaterThan(0);
  expect(context.requestUrls).toHaveLength(1);
});

test("a missing tile is null offline", async () => {
  const context = await openTestContext();
  context.setOnline(false);
  const layer = getBuiltInTileLayer("france-plan");
  expect(await context.tileSource.getTile(layer, { z: 12, x: 2111, y: 1445 })).toBeNull();
});

test("a changed address does not reuse the tiles of the old one", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan"));
  const { urlTemplate } = getBuiltInTileLayer("france-aerial");
  await context.downloadPlan(buildPlan(changeTileLayer("france-plan", { urlTemplate })));
  expect(context.listTileFiles()).toHaveLength(42);
});
