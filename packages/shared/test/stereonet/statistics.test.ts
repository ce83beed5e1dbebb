import fc from "fast-check";
import {
  computeMeanVector,
  computePole,
  computePrincipalAxes,
  countRoseBins,
  summarizeOrientations,
  type StructureAttitude,
} from "../../src";
import { lineArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

function buildPoles(...planes: [dipDir: number, dip: number][]) {
  return planes.map(([dipDir, dip]) => computePole({ dipDir, dip }));
}

const STEEP_PAIR = buildPoles([90, 85], [270, 85]);
const linesArbitrary = fc.array(lineArbitrary, { minLength: 2, maxLength: 40 });

describe("computeMeanVector", () => {
  test("returns null for one line", () => {
    expect(computeMeanVector([{ trend: 10, plunge: 20 }])).toBeNull();
  });

  test("bisects two lines that are 20° apart", () => {
    const rBar = Math.cos(Math.PI / 18);
    expect(computeMeanVector(buildPoles([90, 30], [90, 50]))).toMatchObject({
      trend: expect.closeTo(270),
      plunge: expect.closeTo(50),
      rBar: expect.closeTo(rBar, 9),
      kappa: expect.closeTo(1 / (2 - 2 * rBar), 6),
    });
  });

  test("averages 090/85 and 270/85 to a vertical plane", () => {
    expect(computeMeanVector(STEEP_PAIR)).toMatchObject({
      plunge: expect.closeTo(0),
      rBar: expect.closeTo(0.996, 3),
    });
  });

  test("gives identical lines an infinite kappa and no spread", () => {
    const mean = computeMeanVector(buildPoles([33, 47], [33, 47], [33, 47]));
    expect(mean).toMatchObject({ rBar: 1, kappa: Infinity, alpha95: 0 });
  });

  test("has no confidence cone for two perpendicular lines", () => {
    expect(computeMeanVector(buildPoles([90, 0], [90, 90]))?.alpha95).toBeNull();
  });

  test("always returns a lower-hemisphere line and an R̄ in (0, 1]", () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const { trend = NaN, plunge = NaN, rBar = NaN } = computeMeanVector(lines) ?? {};
      return trend >= 0 && trend < 360 && plunge >= 0 && plunge <= 90 && rBar > 0 && rBar <= 1;
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("computePrincipalAxes", () => {
  test("returns descending eigenvalues that sum to 1", () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const eigenvalues = computePrincipalAxes(lines).map((axis) => axis.eigenvalue);
      expect(eigenvalues).toEqual([...eigenvalues].sort((a, b) => b - a));
      expect(eigenvalues.reduce((sum, value) => sum + value)).toBeCloseTo(1, 9);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("rejects an empty list", () => {
    expect(() => computePrincipalAxes([])).toThrow("lines must not be empty");
  });
});

describe("summarizeOrientations", () => {
  test("omits the plain sum when it agrees with the mean", () => {
    expect(summarizeOrientations(buildPoles([90, 30], [100, 40]))?.plainSum).toBeNull();
  });

  test("flags a plain sum whose R̄ is below 0.1", () => {
    expect(summarizeOrientations(STEEP_PAIR)?.plainSum).toMatchObject({
      direction: { plunge: expect.closeTo(90) },
      rBar: expect.closeTo(Math.sin(Math.PI / 36), 9),
      isDispersed: true,
    });
  });

  test("gives the plain sum no direction when the vectors cancel", () => {
    expect(summarizeOrientations(buildPoles([90, 90], [270, 90]))?.plainSum?.direction).toBeNull();
  });

  test.each([
    { shape: "cluster", lines: STEEP_PAIR },
    { shape: "girdle", lines: buildPoles([90, 60], [90, 20], [270, 20], [270, 60]) },
    { shape: "dispersed", lines: buildPoles([0, 0], [0, 90], [90, 90]) },
  ])("recognizes the shape $shape", ({ shape, lines }) => {
    expect(summarizeOrientations(lines)?.shape).toBe(shape);
  });

  test("finds the fold axis as the intersection of two limbs", () => {
    // Limbs 045/45 and 315/45 meet along north, with tan(plunge) = tan(45°) cos(45°).
    const axis = summarizeOrientations(buildPoles([45, 45], [315, 45]))?.girdle?.axis;
    expect(Math.cos(((axis?.trend ?? NaN) * Math.PI) / 180)).toBeCloseTo(1, 9);
    expect(axis?.plunge).toBeCloseTo(35.264, 3);
  });

  test("fits no girdle to parallel lines", () => {
    expect(summarizeOrientations(buildPoles([90, 30], [90, 30]))?.girdle).toBeNull();
  });
});

describe("countRoseBins", () => {
  function buildJoint(dipDir: number, dip: number): StructureAttitude {
    return { kind: "plane", structureType: "joint", isOverturned: false, dipDir, dip };
  }

  test("counts opposite strikes in one class", () => {
    expect(countRoseBins([buildJoint(115, 40), buildJoint(295, 70)])[2]).toBe(2);
  });

  test("leaves out a horizontal plane", () => {
    expect(Math.max(...countRoseBins([buildJoint(115, 0)]))).toBe(0);
  });
});
