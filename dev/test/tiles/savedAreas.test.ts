import { buildLayerPart, getBuiltInTileLayer, getTileBounds, getTileRanges } from "@pendage/map";
import { iterateTiles, measureSharedByteCount, selectTileSources } from "@pendage/map";
import type { Bounds } from "@pendage/map";
import { buildPlan, type DownloadContext, JURA_BOUNDS } from "./downloadContext";
import { openTestContext } from "./openTestContext";

const PLAN_LAYER = getBuiltInTileLayer("france-plan");
const EASTERN_BOUNDS = getTileBounds({ z: 12, x: 2112, y: 1445 });
/** The eastern half of JURA_BOUNDS and the western half of EASTERN_BOUNDS. */
const STRADDLING_BOUNDS: Bounds = [
  (JURA_BOUNDS[0] + JURA_BOUNDS[2]) / 2,
  JURA_BOUNDS[1],
  (EASTERN_BOUNDS[0] + EASTERN_BOUNDS[2]) / 2,
  JURA_BOUNDS[3],
];

/** Loads the tiles of a view as the renderer does: from the selected source, up to its max zoom. */
async function loadView(context: DownloadContext, bounds: Bounds, tileZoom: number) {
  const { sources } = selectTileSources({
    parts: [buildLayerPart(PLAN_LAYER)],
    viewport: { bounds, cameraZoom: tileZoom - 1 },
    areas: context.downloader.getAreas(),
    isOnline: true,
    reachableLayerIds: [],
  });
  const zoom = Math.min(tileZoom, sources[0]?.maxZoom ?? 0);
  const tiles = await Promise.all(
    [...iterateTiles(getTileRanges([bounds], zoom))].map((tile) =>
      context.tileSource.getTile(PLAN_LAYER, tile, { storedOnly: true }),
    ),
  );
  return { kind: sources[0]?.kind, zoom, isFullyDrawn: tiles.every((bytes) => bytes?.length) };
}

test("an area that was never viewed draws enlarged past its finest zoom", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan"));
  expect(await loadView(context, JURA_BOUNDS, 17)).toEqual({
    kind: "file",
    zoom: 14,
    isFullyDrawn: true,
  });
});

test("a saved area draws with no request on a connection that carries nothing", async () => {
  let isDead = false;
  const context = await openTestContext({ selectFault: () => (isDead ? "noResponse" : null) });
  await context.downloadPlan(buildPlan("france-plan"));
  isDead = true;
  context.requestUrls.length = 0;
  expect(await loadView(context, JURA_BOUNDS, 13)).toMatchObject({
    kind: "file",
    isFullyDrawn: true,
  });
  expect(context.requestUrls).toEqual([]);
});

test("a view that spans two saved areas of different zooms draws both", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan", [12, 14], JURA_BOUNDS));
  await context.downloadPlan(buildPlan("france-plan", [12, 13], EASTERN_BOUNDS));
  expect(await loadView(context, STRADDLING_BOUNDS, 14)).toEqual({
    kind: "file",
    zoom: 13,
    isFullyDrawn: true,
  });
});

test("deleting one of two overlapping areas leaves exactly the tiles of the other", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan", [12, 14], JURA_BOUNDS));
  const expectedFiles = context.listTileFiles().sort();
  const groupId = await context.downloadPlan(buildPlan("france-plan", [11, 15], STRADDLING_BOUNDS));
  await context.downloader.deleteGroup(groupId);
  expect(context.listTileFiles().sort()).toEqual(expectedFiles);
});

test("the tiles that two areas share are counted", async () => {
  const context = await openTestContext();
  await context.downloadPlan(buildPlan("france-plan", [12, 14], JURA_BOUNDS));
  await context.downloadPlan(buildPlan("france-plan", [12, 14], STRADDLING_BOUNDS));
  const areas = context.downloader.getAreas();
  const tileByteCount = (areas[0]?.bytes ?? 0) / 21;
  // Half of JURA_BOUNDS touches 1 tile at zoom 12, 2 at zoom 13 and 8 at zoom 14.
  expect(await measureSharedByteCount(context.fileStore, areas)).toBe(11 * tileByteCount);
});

test("tiles that belong to no area are deleted at the next start", async () => {
  const context = await openTestContext();
  await context.fileStore.writeFile("tiles/france-plan-00000000/1/1/1", "tile");
  await context.restartApp();
  await context.downloader.waitUntilIdle();
  expect(context.listTileFiles()).toEqual([]);
});
