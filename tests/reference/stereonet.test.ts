import { readdirSync } from "node:fs";
import {
  computeAxisAngle,
  computeDensityGrid,
  computeLowerHemisphereSum,
  computeMeanVector,
  computePole,
  computePrincipalAxes,
  convertLineToVector,
  NET_TYPES,
  projectLine,
  summarizeOrientations,
  type LineAttitude,
  type MeanVector,
  type PlaneAttitude,
} from "@pendage/shared";
import { getReferencePath, readReferenceJson } from "./referenceData";

/** Expected values were computed with mplstereonet. */
function loadDataSet(name: string, dataSet: ReturnType<typeof readReferenceJson>) {
  const lines: LineAttitude[] = dataSet.measurements.map((attitude: PlaneAttitude) =>
    dataSet.kind === "plane" ? computePole(attitude) : attitude,
  );
  return { name, lines, expected: dataSet.expected };
}

const PUBLISHED_SETS = readdirSync(getReferencePath("structural"))
  .filter((fileName) => fileName.endsWith(".json"))
  .map((fileName) => loadDataSet(fileName, readReferenceJson(`structural/${fileName}`)));
const CONSTRUCTED_SETS: typeof PUBLISHED_SETS = readReferenceJson(
  "structural/cases/mean_vector.json",
).map((dataSet: { name: string }) => loadDataSet(dataSet.name, dataSet));

function expectSameAxis(actual: LineAttitude | null | undefined, expected: LineAttitude) {
  const actualVector = convertLineToVector(actual ?? { trend: NaN, plunge: NaN });
  expect(computeAxisAngle(actualVector, convertLineToVector(expected))).toBeLessThan(1e-3);
}

function expectSameMean(actual: MeanVector | null, expected: MeanVector) {
  expect(actual?.rBar).toBeCloseTo(expected.rBar, 5);
  if (expected.rBar > 0) expectSameAxis(actual, expected);
  if (expected.kappa === undefined) return;
  expect(actual?.kappa).toBeCloseTo(expected.kappa, 4);
  expect(actual?.alpha95).toEqual(expected.alpha95 && expect.closeTo(expected.alpha95, 4));
}

test("all 13 published data sets are present", () => {
  expect(PUBLISHED_SETS).toHaveLength(13);
});

describe.each([...PUBLISHED_SETS, ...CONSTRUCTED_SETS])("$name", ({ lines, expected }) => {
  test("axial mean", () => {
    expectSameMean(computeMeanVector(lines), expected.axialMean);
  });

  test("lower-hemisphere sum", () => {
    expectSameMean(computeLowerHemisphereSum(lines), expected.lowerHemisphereSum);
  });
});

describe.each(PUBLISHED_SETS)("$name", ({ lines, expected }) => {
  test("principal axes", () => {
    computePrincipalAxes(lines).forEach((axis, index) => {
      expect(axis.eigenvalue).toBeCloseTo(expected.eigenvalues[index], 6);
      expectSameAxis(axis, expected.eigenvectors[index]);
    });
  });

  test("fold axis and best-fit plane", () => {
    const girdle = summarizeOrientations(lines)?.girdle;
    expectSameAxis(girdle?.axis, expected.girdlePole);
    expectSameAxis(girdle && computePole(girdle.plane), computePole(expected.girdlePlane));
  });

  test.each(NET_TYPES)("%s projection", (netType) => {
    for (const point of expected.projectedPoints) {
      expect(projectLine(lines[point.index] as LineAttitude, netType)).toEqual({
        x: expect.closeTo(point[netType].x, 6),
        y: expect.closeTo(point[netType].y, 6),
      });
    }
  });

  test.each(NET_TYPES)("%s density, within 1% of the peak", (netType) => {
    const gridSize = 300;
    const grid = computeDensityGrid(lines, netType, gridSize);
    const peak = grid.reduce((maximum, density) => Math.max(maximum, density));
    for (const sample of expected.exponentialKamb) {
      const { x, y } = projectLine(sample, netType);
      const actual = interpolateGrid(grid, gridSize, x, y);
      expect(Math.abs(actual - sample.density)).toBeLessThan(0.01 * peak);
    }
  });
});

test("uniformly spread axes are highly dispersed, although their R̄ is 0.5", () => {
  const uniformSet = CONSTRUCTED_SETS.find(({ name }) => name === "uniformHemisphere");
  expect(summarizeOrientations(uniformSet?.lines ?? [])?.shape).toBe("dispersed");
});

/** Interpolates bilinearly between the four cell centres around a point of the unit net. */
function interpolateGrid(grid: number[], gridSize: number, x: number, y: number) {
  const column = ((x + 1) * gridSize) / 2 - 0.5;
  const row = ((1 - y) * gridSize) / 2 - 0.5;
  const clampIndex = (index: number) => Math.min(Math.max(index, 0), gridSize - 1);
  let value = 0;
  for (const cellRow of [Math.floor(row), Math.floor(row) + 1]) {
    for (const cellColumn of [Math.floor(column), Math.floor(column) + 1]) {
      const weight = (1 - Math.abs(row - cellRow)) * (1 - Math.abs(column - cellColumn));
      value += weight * (grid[clampIndex(cellRow) * gridSize + clampIndex(cellColumn)] ?? NaN);
    }
  }
  return value;
}
