import fc from "fast-check";
import { computeDensityContours, computeDensityGrid, NET_TYPES } from "../../src";
import { lineArbitrary, netTypeArbitrary, PROPERTY_OPTIONS } from "./arbitraries";
import { computeExactDensityGrid, computeRelativeError } from "./exactDensity";

function buildCluster(count: number, trend: number, plunge: number) {
  return Array.from({ length: count }, (_, index) => ({
    trend: trend + (index % 7),
    plunge: plunge + (index % 5),
  }));
}

describe("computeDensityGrid", () => {
  test("stays within 1% of the peak of the all-pairs formula", () => {
    const linesArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 400, size: "max" });
    const gridSizeArbitrary = fc.integer({ min: 15, max: 40 });
    const property = fc.property(
      linesArbitrary,
      netTypeArbitrary,
      gridSizeArbitrary,
      (...inputs) => {
        const error = computeRelativeError(
          computeDensityGrid(...inputs),
          computeExactDensityGrid(...inputs),
        );
        expect(error).toBeLessThan(0.01);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  describe.each(NET_TYPES)("on a %s net", (netType) => {
    test.each([
      { name: "one horizontal line", lines: [{ trend: 0, plunge: 0 }] },
      { name: "one vertical line", lines: [{ trend: 0, plunge: 90 }] },
      { name: "a cluster on the primitive circle", lines: buildCluster(600, 130, 0) },
    ])("is accurate for $name", ({ lines }) => {
      const exactGrid = computeExactDensityGrid(lines, netType, 51);
      const error = computeRelativeError(computeDensityGrid(lines, netType, 51), exactGrid);
      expect(error).toBeLessThan(0.01);
    });
  });

  test("is zero everywhere without lines", () => {
    expect(computeDensityGrid([], "schmidt", 2)).toEqual([0, 0, 0, 0]);
  });

  test("rejects a fractional grid size", () => {
    expect(() => computeDensityGrid([], "schmidt", 2.5)).toThrow("received 2.5");
  });
});

describe("computeDensityContours", () => {
  test("keeps contours inside the primitive circle", () => {
    const points = computeDensityContours([buildCluster(50, 90, 0)], "schmidt").regions.flat(3);
    expect(Math.max(...points.map(({ x, y }) => Math.hypot(x, y)))).toBeCloseTo(1, 9);
  });

  test("surrounds a north-eastern cluster in the north-eastern quadrant", () => {
    const points = computeDensityContours([buildCluster(200, 42, 30)], "schmidt").regions.flat(3);
    expect(new Set(points.map(({ x, y }) => x > 0 && y > 0))).toEqual(new Set([true]));
  });

  test("widens the interval to draw at most eight levels", () => {
    const [regions] = computeDensityContours([buildCluster(2000, 40, 30)], "schmidt").regions;
    expect(regions?.length).toBeGreaterThanOrEqual(4);
    expect(regions?.length).toBeLessThanOrEqual(8);
  });

  test("does not contour four lines", () => {
    expect(computeDensityContours([buildCluster(4, 40, 30)], "schmidt").regions).toEqual([[]]);
  });
});
