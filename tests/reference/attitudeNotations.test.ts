import {
  computeStrike,
  parseLineAttitude,
  parsePlaneAttitude,
  type AttitudeNotation,
} from "@pendage/shared";
import { readReferenceJson } from "./referenceData";

interface NotationCase {
  text: string;
  notation: string;
  expected: Record<string, number> | null;
  error?: string;
}

const ERROR_PATTERNS: Record<string, RegExp> = {
  dipQuadrantParallelToStrike: /lies along a strike/,
  missingDipQuadrant: /Add the side it dips to/,
  dipOutOfRange: /Dip must be between 0 and 90°/,
  invalidSyntax: /Not read as a plane|is not a bearing/,
};

/** A case names the form of its text. Only the right-hand rule needs a setting of its own. */
function parsePlaneCase({ text, notation }: NotationCase) {
  const setting: AttitudeNotation = notation === "rightHandRule" ? notation : "dipDirectionDip";
  return parsePlaneAttitude(text, setting);
}

const cases: NotationCase[] = readReferenceJson("structural/cases/attitude_notations.json");
const lineCases = cases.filter(({ notation }) => notation === "line");
const planeCases = cases.filter(({ notation, expected }) => notation !== "line" && expected);
const refusedCases = cases.filter(({ expected }) => !expected);

test.each(planeCases)("reads the plane $text ($notation)", (notationCase) => {
  const result = parsePlaneCase(notationCase);
  assert(result.success);
  expect({ ...result.data, strike: computeStrike(result.data) }).toEqual(notationCase.expected);
});

test.each(lineCases)("reads the line $text", ({ text, expected }) => {
  expect(parseLineAttitude(text)).toEqual({ success: true, data: expected });
});

test.each(refusedCases)("refuses $text with $error", (notationCase) => {
  expect(parsePlaneCase(notationCase)).toMatchObject({
    success: false,
    error: expect.stringMatching(ERROR_PATTERNS[notationCase.error ?? ""] ?? /^$/),
  });
});
