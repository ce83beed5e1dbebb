import fc from "fast-check";
import {
  computeAxisAngle,
  computeGreatCircle,
  computePole,
  computeSmallCircle,
  convertLineToVector,
  NET_TYPES,
  projectLine,
} from "../../src";
import { unprojectPoint } from "../../src/stereonet/projection";
import { lineArbitrary, netTypeArbitrary, planeArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

describe("projectLine", () => {
  test.each([
    { netType: "schmidt" as const, expectedRadius: Math.SQRT2 * 0.5 },
    { netType: "wulff" as const, expectedRadius: 1 / Math.sqrt(3) },
  ])("plots 090/30 due east at the $netType radius", ({ netType, expectedRadius }) => {
    const point = projectLine({ trend: 90, plunge: 30 }, netType);
    expect(point).toEqual({ x: expect.closeTo(expectedRadius, 9), y: expect.closeTo(0, 9) });
  });

  test.each(NET_TYPES)(
    "plots the pole of a vertical plane on the %s primitive circle",
    (netType) => {
      const { x, y } = projectLine(computePole({ dipDir: 37, dip: 90 }), netType);
      expect(Math.hypot(x, y)).toBeCloseTo(1, 9);
    },
  );

  test("is inverted by unprojectPoint", () => {
    const property = fc.property(lineArbitrary, netTypeArbitrary, (line, netType) => {
      const vector = unprojectPoint(projectLine(line, netType), netType);
      expect(computeAxisAngle(vector, convertLineToVector(line))).toBeCloseTo(0, 6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("computeGreatCircle", () => {
  test("stays inside the net and 90° from the pole", () => {
    const property = fc.property(planeArbitrary, netTypeArbitrary, (plane, netType) => {
      const pole = convertLineToVector(computePole(plane));
      for (const point of computeGreatCircle(plane, netType)) {
        expect(Math.hypot(point.x, point.y)).toBeLessThan(1 + 1e-9);
        expect(computeAxisAngle(unprojectPoint(point, netType), pole)).toBeCloseTo(90, 6);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("runs from strike to strike", () => {
    const points = computeGreatCircle({ dipDir: 90, dip: 30 }, "schmidt");
    expect([points[0]?.y, points.at(-1)?.y]).toEqual([expect.closeTo(-1), expect.closeTo(1)]);
  });

  test("draws a horizontal plane as the whole primitive circle", () => {
    const xValues = computeGreatCircle({ dipDir: 0, dip: 0 }, "wulff").map((point) => point.x);
    expect(Math.max(...xValues) - Math.min(...xValues)).toBeCloseTo(2);
  });
});

describe("computeSmallCircle", () => {
  test("keeps every point at the cone angle from the axis", () => {
    const angleArbitrary = fc.integer({ min: 1, max: 89 });
    const property = fc.property(lineArbitrary, angleArbitrary, (axis, coneAngle) => {
      for (const point of computeSmallCircle(axis, coneAngle, "schmidt").flat()) {
        const vector = unprojectPoint(point, "schmidt");
        expect(computeAxisAngle(vector, convertLineToVector(axis))).toBeCloseTo(coneAngle, 6);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("continues on the opposite side when the cone crosses the horizon", () => {
    const arcs = computeSmallCircle({ trend: 90, plunge: 5 }, 10, "schmidt");
    expect(arcs.map((arc) => Math.sign(arc[0]?.x ?? 0))).toEqual([1, -1]);
  });
});
