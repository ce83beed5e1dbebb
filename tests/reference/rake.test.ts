import {
  computeAxisAngle,
  computeLineFromRake,
  computeRake,
  convertLineToVector,
  type LineAttitude,
  type PlaneAttitude,
} from "@pendage/shared";
import { readReferenceJson } from "./referenceData";

const cases: { plane: PlaneAttitude; rake: number; expected: LineAttitude }[] = readReferenceJson(
  "structural/cases/rake_to_line.json",
);

test.each(cases)("rake $rake on $plane gives the reference line", ({ plane, rake, expected }) => {
  // Compared as axes, because a vertical line has no trend.
  const actualVector = convertLineToVector(computeLineFromRake(plane, rake));
  expect(computeAxisAngle(actualVector, convertLineToVector(expected))).toBeLessThan(1e-5);
});

test.each(cases)("the reference line on $plane has rake $rake", ({ plane, rake, expected }) => {
  expect(computeRake(plane, expected)).toBeCloseTo(rake, 4);
});
