import { type Bounds, BUILT_IN_MAP_LAYERS, createPlannedAreas, planDownload } from "../src";
import { intersectBounds, selectTileSources, type SourceSelectionInput } from "../src";
import { type TileArea, WORLD_BOUNDS } from "../src";

const MAP_LAYERS = BUILT_IN_MAP_LAYERS.filter(({ id }) => id === "world-geology");
const AREA_BOUNDS: Bounds = [5, 46, 6, 47];
const INSIDE_BOUNDS: Bounds = [5.4, 46.4, 5.5, 46.5];
const EDGE_BOUNDS: Bounds = [5.9, 46.4, 6.1, 46.5];
const OUTSIDE_BOUNDS: Bounds = [7, 46.4, 7.1, 46.5];

function buildDoneAreas(bounds: Bounds, maxZoom: number): TileArea[] {
  const plan = planDownload({ mapLayers: MAP_LAYERS, bounds, minZoom: 0, maxZoom });
  return createPlannedAreas(plan, "group", "Jura").map((area) => ({
    ...area,
    status: "done",
    storedTileCount: area.tileCount,
  }));
}

function selectSources(bounds: Bounds, changes: Partial<SourceSelectionInput> = {}) {
  const { sources, ...selection } = selectTileSources({
    parts: MAP_LAYERS.flatMap((layer) => layer.parts),
    viewport: { bounds, cameraZoom: 12 },
    areas: buildDoneAreas(AREA_BOUNDS, 12),
    isOnline: true,
    reachableLayerIds: [],
    ...changes,
  });
  return { ...selection, ...sources[0] };
}

test("a saved view uses the files with no probe, even when the server is reachable", () => {
  expect(selectSources(INSIDE_BOUNDS, { reachableLayerIds: ["world-geology"] })).toMatchObject({
    kind: "file",
    probeTile: null,
    coverage: "full",
  });
});

test("an unsaved view uses the network, without a mask", () => {
  expect(selectSources(OUTSIDE_BOUNDS)).toMatchObject({
    kind: "network",
    maskBoxes: [],
    coverage: "none",
  });
});

test("a partly saved view stays on the files and probes a tile outside the area", () => {
  // 6.05° E, the middle of the unsaved half, is column (186.05 / 360) × 4096 = 2116.8.
  expect(selectSources(EDGE_BOUNDS)).toMatchObject({
    kind: "file",
    probeTile: { z: 12, x: 2116 },
    coverage: "partial",
  });
});

test("a partly saved view uses the network once the server has answered", () => {
  expect(selectSources(EDGE_BOUNDS, { reachableLayerIds: ["world-geology"] }).kind).toBe("network");
});

test("offline, the mask covers what lies outside the area and nothing inside", () => {
  const { maskBoxes } = selectSources(EDGE_BOUNDS, { isOnline: false });
  expect(maskBoxes.flatMap((box) => intersectBounds(box, EDGE_BOUNDS))).toEqual([
    [6, 46.4, 6.1, 46.5],
  ]);
});

test("inside a fine area, an enclosing coarse area does not lower the zoom", () => {
  const areas = [...buildDoneAreas([0, 40, 10, 50], 8), ...buildDoneAreas(AREA_BOUNDS, 12)];
  expect(selectSources(INSIDE_BOUNDS, { areas }).maxZoom).toBe(12);
});

test("a partial area draws at the last zoom that it finished", () => {
  const [finishedArea] = buildDoneAreas(AREA_BOUNDS, 10);
  const areas = buildDoneAreas(AREA_BOUNDS, 12).map((area): TileArea => ({
    ...area,
    status: "partial",
    storedTileCount: (finishedArea?.tileCount ?? 0) + 1,
  }));
  expect(selectSources(INSIDE_BOUNDS, { areas, isOnline: false })).toMatchObject({
    maxZoom: 10,
    coverage: "partial",
  });
});

test("tiles saved under another address are not used", () => {
  const areas = buildDoneAreas(AREA_BOUNDS, 12).map((area) => ({
    ...area,
    layer: { ...area.layer, urlTemplate: "https://example.org/{z}/{x}/{y}" },
  }));
  expect(selectSources(INSIDE_BOUNDS, { areas }).kind).toBe("network");
});

describe("with the world overview", () => {
  const areas = [...buildDoneAreas(WORLD_BOUNDS, 2), ...buildDoneAreas(AREA_BOUNDS, 12)];

  test("it draws offline where nothing finer is saved", () => {
    expect(selectSources(OUTSIDE_BOUNDS, { areas, isOnline: false })).toMatchObject({
      maxZoom: 2,
      maskBoxes: [],
      coverage: "none",
    });
  });

  test("it does not lower the zoom at the edge of a saved area", () => {
    expect(selectSources(EDGE_BOUNDS, { areas, isOnline: false }).maxZoom).toBe(12);
  });

  test("it does not hold back the network", () => {
    expect(selectSources(OUTSIDE_BOUNDS, { areas }).kind).toBe("network");
  });
});
