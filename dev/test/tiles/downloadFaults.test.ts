import type { TileFault } from "../../fakeTiles/faults";
import type { TileRequest } from "../../fakeTiles/tileRequest";
import { buildPlan } from "./downloadContext";
import { openTestContext } from "./openTestContext";

/** The only zoom 12 tile of the test area. */
function isCoarsestTile({ tile }: TileRequest): boolean {
  return tile.z === 12;
}

function countCoarsestRequests(requestUrls: string[]): number {
  return requestUrls.filter((url) => url.includes("TILEMATRIX=12")).length;
}

test("a tile that never answers times out, and the area ends partial", async () => {
  const context = await openTestContext({
    timeoutMs: 2000,
    selectFault: (request) => (isCoarsestTile(request) ? "noResponse" : null),
  });
  await context.downloadPlan(buildPlan("france-plan"));
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "unreachable", storedTileCount: 20, failedTileCount: 1 },
  ]);
});

test("a failing tile is requested three times", async () => {
  const context = await openTestContext({
    selectFault: (request) => (isCoarsestTile(request) ? "serverError" : null),
  });
  await context.downloadPlan(buildPlan("france-plan"));
  expect(countCoarsestRequests(context.requestUrls)).toBe(3);
});

test("Retry fetches only the failed tile and completes the area", async () => {
  let fault: TileFault | null = "connectionReset";
  const context = await openTestContext({
    selectFault: (request) => (isCoarsestTile(request) ? fault : null),
  });
  const groupId = await context.downloadPlan(buildPlan("france-plan"));
  fault = null;
  context.requestUrls.length = 0;
  context.downloader.resumeGroup(groupId);
  await context.downloader.waitUntilIdle();
  expect(context.requestUrls).toHaveLength(1);
  expect(context.downloader.getAreas()).toMatchObject([{ status: "done", failedTileCount: 0 }]);
});

describe.each(["france-geology", "france-lithology", "world-base"])("%s", (layerId) => {
  test.each<TileFault>(["loginPage", "serviceException", "truncatedBody"])(
    "a %s with status 200 is not stored",
    async (fault) => {
      const context = await openTestContext({ selectFault: () => fault });
      await context.downloadPlan(buildPlan(layerId, [12, 12]));
      expect(context.listTileFiles()).toEqual([]);
      expect(context.downloader.getAreas()).toMatchObject([
        { status: "failed", stopReason: "invalidContent" },
      ]);
    },
  );
});

test("a 404 under load is retried, and the tile is stored", async () => {
  let requestCount = 0;
  const context = await openTestContext({
    selectFault: () => (requestCount++ === 0 ? "notFound" : null),
  });
  await context.downloadPlan(buildPlan("france-plan", [12, 12]));
  expect(context.downloader.getAreas()[0]?.bytes).toBeGreaterThan(0);
});

test("a second 404 is recorded as no data", async () => {
  const context = await openTestContext({ selectFault: () => "notFound" });
  await context.downloadPlan(buildPlan("france-plan", [12, 12]));
  expect(context.requestUrls).toHaveLength(2);
  expect(context.downloader.getAreas()).toMatchObject([{ status: "done", bytes: 0 }]);
});

test("a 429 holds the layer until Retry-After", async () => {
  const context = await openTestContext({ selectFault: () => "rateLimited" });
  const startTimeMs = Date.now();
  context.downloader.addGroup(buildPlan("france-plan"), "Jura");
  await expect
    .poll(() => context.downloader.getAreas()[0]?.retryAtMs ?? 0, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(startTimeMs + 600_000);
  expect(context.requestUrls).toHaveLength(6);
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "downloading", failedTileCount: 0 },
  ]);
});

test("the download completes after Retry-After", async () => {
  let requestCount = 0;
  const context = await openTestContext({
    retryAfterSeconds: 1,
    selectFault: () => (requestCount++ === 0 ? "rateLimited" : null),
  });
  await context.downloadPlan(buildPlan("france-plan"));
  expect(context.downloader.getAreas()).toMatchObject([{ status: "done", retryAtMs: null }]);
});

test("a long run of failures stops the layer with its reason", async () => {
  const context = await openTestContext({ selectFault: () => "forbidden" });
  await context.downloadPlan(buildPlan("france-plan", [12, 16]));
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "failed", stopReason: "refused", tileCount: 341 },
  ]);
  // 16 failures, and the requests of the five other workers.
  expect(context.requestUrls.length).toBeLessThanOrEqual(21);
});

test("a full disk stops the download as partial", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  const context = await openTestContext();
  context.fileStore.setFreeByteCount(0);
  await context.downloadPlan(buildPlan("france-plan"));
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "storageError" },
  ]);
});

test("an area is not done when a written tile is missing from the disk", async () => {
  const context = await openTestContext();
  vi.spyOn(context.fileStore, "writeFile").mockResolvedValueOnce();
  await context.downloadPlan(buildPlan("france-plan"));
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "missingTiles", storedTileCount: 20 },
  ]);
});
