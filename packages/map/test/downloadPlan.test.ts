import { type Bounds, BUILT_IN_MAP_LAYERS, findFittingRequest, findRefusal } from "../src";
import { getDownloadBounds, getTileBounds, planDownload, planWorldOverview } from "../src";
import { type DownloadPlan, WORLD_BOUNDS } from "../src";

const AMPLE_BYTE_COUNT = 1e12;
/** One zoom 10 tile in the Jura, so zoom z has 4^(z - 10) tiles. */
const JURA_BOUNDS = getTileBounds({ z: 10, x: 527, y: 361 });

function buildPlan(
  layerId: string,
  minZoom: number,
  maxZoom: number,
  bounds: Bounds = JURA_BOUNDS,
) {
  const mapLayers = BUILT_IN_MAP_LAYERS.filter(({ id }) => id === layerId);
  return planDownload({ mapLayers, bounds, minZoom, maxZoom });
}

function listZoomRanges(plan: DownloadPlan) {
  return plan.layers
    .flatMap((layer) => layer.extents)
    .map(({ layer, minZoom, maxZoom }) => [layer.id, minZoom, maxZoom]);
}

test("tiles are counted over every zoom", () => {
  expect(buildPlan("france-plan", 10, 13).tileCount).toBe(1 + 4 + 16 + 64);
});

test("the map of France takes each scale at its own zooms", () => {
  expect(listZoomRanges(buildPlan("france-geology", 10, 16))).toEqual([
    ["france-geology-1m", 10, 11],
    ["france-geology-50k", 12, 15],
  ]);
});

test("a range past the finest zoom of a layer takes that zoom", () => {
  expect(listZoomRanges(buildPlan("france-geology", 17, 18))).toEqual([
    ["france-geology-50k", 15, 15],
  ]);
});

test("world geology includes its coarser bands", () => {
  expect(listZoomRanges(buildPlan("world-geology", 10, 16))).toEqual([["world-geology", 0, 14]]);
});

test("a vector layer starts two zooms lower, where the renderer loads it", () => {
  expect(listZoomRanges(buildPlan("world-base", 10, 12))).toEqual([["world-base", 8, 12]]);
});

test("zoom stops at 18", () => {
  expect(listZoomRanges(buildPlan("france-plan", 17, 19))).toEqual([["france-plan", 17, 18]]);
});

test("a layer reports that it starts above the range", () => {
  expect(buildPlan("france-dips", 10, 12).layers[0]?.emptyReason).toBe("belowMinZoom");
});

test("a layer reports that it does not cover the box", () => {
  const plan = buildPlan("france-plan", 10, 12, [127, 36, 128, 37]);
  expect(plan.layers[0]?.emptyReason).toBe("outsideBounds");
  expect(findRefusal(plan, AMPLE_BYTE_COUNT)).toEqual({ kind: "noTiles" });
});

test("a whole-world box is counted without listing its tiles", () => {
  expect(buildPlan("world-geology", 0, 18, WORLD_BOUNDS).tileCount).toBe((4 ** 15 - 1) / 3);
});

test("21,845 tiles are refused, and zoom 16 with 5,461 is offered", () => {
  const plan = buildPlan("france-plan", 10, 17);
  expect(findRefusal(plan, AMPLE_BYTE_COUNT)).toEqual({ kind: "tileLimit" });
  expect(findFittingRequest(plan.request, AMPLE_BYTE_COUNT)?.maxZoom).toBe(16);
});

test("4,096 base map tiles at one zoom exceed the terms of that layer", () => {
  const plan = buildPlan("world-base", 14, 14, getTileBounds({ z: 8, x: 131, y: 90 }));
  expect(findRefusal(plan, AMPLE_BYTE_COUNT)).toMatchObject({
    kind: "layerTerms",
    layer: { id: "world-base" },
  });
});

test("a download that would fill the phone is refused", () => {
  const plan = buildPlan("france-plan", 10, 14);
  expect(findRefusal(plan, plan.estimatedByteCount)).toEqual({ kind: "storage" });
});

test("no zoom fits on a full phone", () => {
  expect(findFittingRequest(buildPlan("france-plan", 10, 14).request, 0)).toBeNull();
});

test("the world overview is 21 tiles and about 3 MB", () => {
  const [plan] = BUILT_IN_MAP_LAYERS.filter(({ id }) => id === "world-geology").map(
    planWorldOverview,
  );
  expect(plan?.tileCount).toBe(21);
  expect(Math.round((plan?.estimatedByteCount ?? 0) / 1e6)).toBe(3);
});

test("a view cut at the antimeridian is downloaded on both sides", () => {
  expect(getDownloadBounds({ lon: 179, bounds: [176, -18, 180, -16] })).toEqual([
    176, -18, -178, -16,
  ]);
});
