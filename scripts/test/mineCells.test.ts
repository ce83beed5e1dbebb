import { mineCells } from "../model/mineCells";
import { CELL_COUNT } from "../model/scaleFeatures";

/** Cell 0 scores best, then cell 1, and so on along the first row. */
const LOGITS = Float32Array.from({ length: CELL_COUNT }, (_, index) => -index);
const PHOTO = { id: "", photoPath: "", hasScale: true, isValidation: false, composite: null };
const COMPOSITE = { ...PHOTO, composite: { seed: 0, isTiled: false, objectCount: 2 } };

function createCoverage(...values: number[]) {
  const coverage = new Uint8Array(CELL_COUNT);
  coverage.set(values);
  return coverage;
}

test("each object gives its own positives, without the cells that it barely covers", () => {
  const coverages = [createCoverage(10, 200, 255), createCoverage(0, 0, 0, 0, 20)];
  expect(mineCells({ sample: COMPOSITE, coverages }, LOGITS).positives).toEqual([1, 2, 4]);
});

test("cells within two of an object are not negatives", () => {
  const coverages = [createCoverage(255)];
  expect(mineCells({ sample: COMPOSITE, coverages }, LOGITS).negatives).toEqual([3, 4, 5, 6, 7]);
});

test("a photo of a real scale gives its best cells as positives, and no negative", () => {
  expect(mineCells({ sample: PHOTO, coverages: [] }, LOGITS)).toEqual({
    positives: [0, 1, 2, 3],
    negatives: [],
  });
});
