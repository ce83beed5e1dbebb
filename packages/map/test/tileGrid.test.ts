import fc from "fast-check";
import { type Bounds, containsTile, countTiles, expandTileUrl, getTileAtPoint } from "../src";
import { getTileBounds, getTileRanges, iterateTiles, splitBounds } from "../src";
import { subtractBounds, WORLD_BOUNDS } from "../src";

const SEED = { seed: 4 };
const longitudeArbitrary = fc.integer({ min: -1799, max: 1799 }).map((value) => value / 10 + 0.013);
const latitudeArbitrary = fc.integer({ min: -840, max: 840 }).map((value) => value / 10 + 0.013);
const boundsArbitrary = fc
  .tuple(longitudeArbitrary, latitudeArbitrary, longitudeArbitrary, latitudeArbitrary)
  .map(([west, a, east, b]): Bounds => [west, Math.min(a, b), east, Math.max(a, b)]);

test.each([
  { lat: 0.1, lon: 0.1, expected: { z: 1, x: 1, y: 0 } },
  { lat: -0.1, lon: -0.1, expected: { z: 1, x: 0, y: 1 } },
  // Row 1 of 4 starts at atan(sinh(π / 2)) = 66.513° N.
  { lat: 66.5, lon: -90.1, expected: { z: 2, x: 0, y: 1 } },
  { lat: 66.6, lon: -89.9, expected: { z: 2, x: 1, y: 0 } },
  { lat: -90, lon: 180, expected: { z: 3, x: 0, y: 7 } },
])("$lat, $lon lies in tile $expected", ({ lat, lon, expected }) => {
  expect(getTileAtPoint({ lat, lon }, expected.z)).toEqual(expected);
});

test("the bounds of a tile cover that tile only", () => {
  fc.assert(
    fc.property(latitudeArbitrary, longitudeArbitrary, fc.nat(18), (lat, lon, zoom) => {
      const tile = getTileAtPoint({ lat, lon }, zoom);
      expect([...iterateTiles(getTileRanges([getTileBounds(tile)], zoom))]).toEqual([tile]);
    }),
    SEED,
  );
});

test("the world has 4^z tiles", () => {
  expect(countTiles(getTileRanges(splitBounds([-200, -90, 200, 90]), 18))).toBe(4 ** 18);
});

test("the count equals the number of distinct tiles, also across the antimeridian", () => {
  fc.assert(
    fc.property(boundsArbitrary, fc.nat(5), (bounds, zoom) => {
      const ranges = getTileRanges(splitBounds(bounds), zoom);
      const keys = new Set([...iterateTiles(ranges)].map(({ x, y }) => `${x}/${y}`));
      expect(countTiles(ranges)).toBe(keys.size);
    }),
    SEED,
  );
});

test("the ranges of a box contain its corners", () => {
  fc.assert(
    fc.property(boundsArbitrary, fc.nat(18), (bounds, zoom) => {
      const [west, south, east, north] = bounds;
      const ranges = getTileRanges(splitBounds(bounds), zoom);
      for (const corner of [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ]) {
        expect(ranges.some((range) => containsTile(range, getTileAtPoint(corner, zoom)))).toBe(
          true,
        );
      }
    }),
    SEED,
  );
});

test("unwrapped longitudes split like a west greater than east", () => {
  const expected = [
    [170, 0, 180, 10],
    [-180, 0, -170, 10],
  ];
  expect(splitBounds([170, 0, 190, 10])).toEqual(expected);
  expect(splitBounds([170, 0, -170, 10])).toEqual(expected);
});

test("a point remains after a subtraction exactly when no hole contains it", () => {
  const containsPoint = ([west, south, east, north]: Bounds, lat: number, lon: number): boolean =>
    lat > south &&
    lat < north &&
    (west <= east ? lon > west && lon < east : lon > west || lon < east);
  fc.assert(
    fc.property(
      fc.array(boundsArbitrary, { maxLength: 4 }),
      latitudeArbitrary,
      longitudeArbitrary,
      (holes, lat, lon) => {
        const countBoxes = (boxes: Bounds[]) =>
          boxes.filter((box) => containsPoint(box, lat + 0.05, lon + 0.05)).length;
        expect(countBoxes(subtractBounds([WORLD_BOUNDS], holes))).toBe(
          countBoxes(holes) > 0 ? 0 : 1,
        );
      },
    ),
    SEED,
  );
});

test("a template takes the tile numbers", () => {
  expect(expandTileUrl("/{z}/{x}/{y}?row={y}", { z: 3, x: 4, y: 2 })).toBe("/3/4/2?row=2");
});

test("the box of the north-east quadrant is minX,minY,maxX,maxY in metres", () => {
  expect(expandTileUrl("{bbox-epsg-3857}", { z: 1, x: 1, y: 0 })).toBe(
    "0,0,20037508.342789244,20037508.342789244",
  );
});
