import { createScaleBandFinder, type TileCoordinates, WORLD_GEOLOGY_TILE_LAYER } from "../src";
import { buildViewport, SEOUL } from "./mapFixtures";

const DATA = new Uint8Array([1]);
const EMPTY = new Uint8Array();

function createFinder(getBytes: (tile: TileCoordinates) => Uint8Array | null) {
  const getTile = vi.fn(async (_layer: unknown, tile: TileCoordinates) => getBytes(tile));
  const finder = createScaleBandFinder({ getTile });
  const findZoom = (cameraZoom: number, storedMaxZoom: number | null = null) =>
    finder({
      layer: WORLD_GEOLOGY_TILE_LAYER,
      viewport: buildViewport({ ...SEOUL, cameraZoom }),
      storedMaxZoom,
    });
  return { findZoom, getTile };
}

test.each([
  { lastZoomWithData: 14, expected: 14 },
  { lastZoomWithData: 8, expected: 8 },
  { lastZoomWithData: 5, expected: 5 },
  { lastZoomWithData: 2, expected: 2 },
])("maps that end at zoom $lastZoomWithData give maxzoom $expected", async (testCase) => {
  const { findZoom } = createFinder(({ z }) => (z <= testCase.lastZoomWithData ? DATA : EMPTY));
  expect(await findZoom(13)).toBe(testCase.expected);
});

test("a view with no data in any band keeps the finest zoom", async () => {
  expect(await createFinder(() => EMPTY).findZoom(13)).toBe(14);
});

test("data beside an empty central tile keeps the finest band", async () => {
  let requestCount = 0;
  const { findZoom } = createFinder(() => (requestCount++ === 0 ? EMPTY : DATA));
  expect(await findZoom(13)).toBe(14);
});

test("a second stop in the same view requests no tile", async () => {
  const { findZoom, getTile } = createFinder(({ z }) => (z <= 5 ? DATA : EMPTY));
  await findZoom(13);
  getTile.mockClear();
  await findZoom(13);
  expect(getTile).not.toHaveBeenCalled();
});

test("a failing server receives one request per band", async () => {
  const { findZoom, getTile } = createFinder(() => null);
  await findZoom(13);
  expect(getTile.mock.calls.map(([, tile]) => tile.z)).toEqual([13, 8, 5, 2]);
});

test("stored tiles are searched from their own finest zoom, without the network", async () => {
  const { findZoom, getTile } = createFinder(() => DATA);
  expect(await findZoom(13, 11)).toBe(11);
  expect(getTile).toHaveBeenCalledExactlyOnceWith(
    WORLD_GEOLOGY_TILE_LAYER,
    expect.objectContaining({ z: 11 }),
    { storedOnly: true },
  );
});
