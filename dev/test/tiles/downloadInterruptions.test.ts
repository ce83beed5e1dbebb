import fc from "fast-check";
import { buildPlan, createDownloadContext, type DownloadContext } from "./downloadContext";
import { openTestContext } from "./openTestContext";

/** Returns an `onRequest` callback that calls `interrupt` at the request with `requestIndex`. */
function interruptAtRequest(requestIndex: number, interrupt: () => void): () => void {
  let requestCount = 0;
  return () => {
    if (requestCount++ === requestIndex) interrupt();
  };
}

test("losing the connection sets the area to partial", async () => {
  const context = await openTestContext({
    onRequest: interruptAtRequest(12, () => context.setOnline(false)),
  });
  await context.downloadPlan(buildPlan("france-plan"));
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "offline", storedTileCount: context.listTileFiles().length },
  ]);
});

test("reconnecting resumes the download", async () => {
  const context = await openTestContext({
    onRequest: interruptAtRequest(12, () => context.setOnline(false)),
  });
  await context.downloadPlan(buildPlan("france-plan"));
  context.setOnline(true);
  await context.downloader.waitUntilIdle();
  expect(context.downloader.getAreas()).toMatchObject([{ status: "done", storedTileCount: 21 }]);
});

test("a paused area stays paused after a reconnection and a restart", async () => {
  const context = await openTestContext();
  context.downloader.pauseGroup(context.downloader.addGroup(buildPlan("france-plan"), "Jura"));
  context.setOnline(false);
  context.setOnline(true);
  await context.restartApp();
  await context.downloader.waitUntilIdle();
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "paused" },
  ]);
});

test("after a restart only the missing tiles are fetched", async () => {
  const context = await openTestContext({
    onRequest: interruptAtRequest(12, () => context.setOnline(false)),
  });
  await context.downloadPlan(buildPlan("france-plan"));
  const storedTileCount = context.listTileFiles().length;
  await context.restartApp();
  context.requestUrls.length = 0;
  context.setOnline(true);
  await context.downloader.waitUntilIdle();
  expect(storedTileCount).toBeGreaterThan(0);
  expect(context.requestUrls).toHaveLength(21 - storedTileCount);
});

test("a done area whose tiles are gone is partial at the next start", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan"));
  await context.fileStore.deletePath("tiles");
  await context.restartApp();
  await context.downloader.waitUntilIdle();
  expect(context.downloader.getAreas()).toMatchObject([
    { status: "partial", stopReason: "missingTiles", storedTileCount: 0 },
  ]);
});

test("cancelling a running download leaves no tile", async () => {
  let groupId = "";
  const context = await openTestContext({
    onRequest: interruptAtRequest(12, () => void context.downloader.deleteGroup(groupId)),
  });
  groupId = context.downloader.addGroup(buildPlan("france-plan"), "Jura");
  await context.downloader.waitUntilIdle();
  expect(context.downloader.getAreas()).toEqual([]);
  expect(context.listTileFiles()).toEqual([]);
});

const INTERRUPTIONS = {
  kill: (context: DownloadContext) => context.restartApp(),
  async disconnect(context: DownloadContext) {
    context.setOnline(false);
    await context.downloader.waitUntilIdle();
    context.setOnline(true);
  },
  // Resumes at once, while the requests of the paused run are still being aborted.
  async pause(context: DownloadContext) {
    const groupId = context.downloader.getAreas()[0]?.groupId ?? "";
    context.downloader.pauseGroup(groupId);
    context.downloader.resumeGroup(groupId);
  },
};

test("a download interrupted at 100 random points always ends complete and valid", async () => {
  const interruptionCases = fc.sample(
    fc.tuple(fc.constantFrom(...Object.values(INTERRUPTIONS)), fc.integer({ min: 0, max: 20 })),
    { seed: 4, numRuns: 100, unbiased: true },
  );
  let onRequest = (): void => {};
  const context = await createDownloadContext({ onRequest: () => onRequest() });
  onTestFinished(context.close);
  await context.downloadPlan(buildPlan("france-aerial", [12, 12]));
  const expectedBytes = await context.fileStore.readBytes(context.listTileFiles()[0] ?? "");

  for (const [interrupt, requestIndex] of interruptionCases) {
    await context.downloader.deleteGroup(context.downloader.getAreas()[0]?.groupId ?? "");
    await new Promise((resolve) => {
      onRequest = interruptAtRequest(requestIndex, () => resolve(interrupt(context)));
      context.downloader.addGroup(buildPlan("france-aerial"), "Jura");
    });
    await context.downloader.waitUntilIdle();

    const tiles = await Promise.all(context.listTileFiles().map(context.fileStore.readBytes));
    expect(context.downloader.getAreas()).toMatchObject([
      { status: "done", storedTileCount: 21, bytes: 21 * expectedBytes.length },
    ]);
    expect(tiles.filter((bytes) => Buffer.compare(bytes, expectedBytes) === 0)).toHaveLength(21);
  }
});
