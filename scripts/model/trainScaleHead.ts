import { fitStandardizer, foldStandardizer, standardizeRow } from "./linearAlgebra";
import { computeShare } from "./metrics";
import { Random } from "./Random";
import { CELL_COUNT, GRID_SIZE, type ScaleFeatures } from "./scaleFeatures";
import {
  compileScaleHead,
  createScaleHead,
  readCell,
  updateScaleHead,
  type ScaleHead,
} from "./scaleHead";

const ROUND_COUNT = 5;
const STEPS_PER_ROUND = 50_000;
const LEARNING_RATE = 0.002;
/** The share of validation images without a scale that may score 0.5 or more. */
const FALSE_POSITIVE_RATE = 0.07;
const CELLS_PER_SAMPLE = 3;
/** Out of 255. A cell with less of the object is not a positive example. */
const MINIMUM_COVERAGE = 20;
/** Cells this near the object see part of it, so they are not negative examples. */
const OBJECT_MARGIN = 2;
const CELL_INDICES = Array.from({ length: CELL_COUNT }, (_, index) => index);

interface Cell {
  features: ScaleFeatures;
  cellIndex: number;
}

function computeCellDistance(first: number, second: number): number {
  const rowDistance = Math.abs(Math.floor(first / GRID_SIZE) - Math.floor(second / GRID_SIZE));
  return Math.max(rowDistance, Math.abs((first % GRID_SIZE) - (second % GRID_SIZE)));
}

/** Returns the best-scoring cells on the object, and the best-scoring cells away from it. */
function mineCells(
  features: ScaleFeatures,
  logits: Float32Array,
): { positives: Cell[]; negatives: Cell[] } {
  const getCoverage = (cellIndex: number): number => features.coverage[cellIndex] ?? 0;
  const rankedIndices = [...CELL_INDICES].sort(
    (first, second) => (logits[second] ?? 0) - (logits[first] ?? 0),
  );
  const objectIndices = rankedIndices.filter((index) => getCoverage(index) > 0);
  const selectCells = (isEligible: (cellIndex: number) => boolean): Cell[] =>
    rankedIndices
      .filter(isEligible)
      .slice(0, CELLS_PER_SAMPLE)
      .map((cellIndex) => ({ features, cellIndex }));
  return {
    positives: selectCells((index) => getCoverage(index) >= MINIMUM_COVERAGE),
    negatives: selectCells((index) =>
      objectIndices.every((other) => computeCellDistance(index, other) > OBJECT_MARGIN),
    ),
  };
}

/** Alternates hard-example mining with gradient descent. Negatives accumulate over the rounds. */
export async function trainScaleHead(samples: ScaleFeatures[]): Promise<ScaleHead> {
  const random = new Random(1);
  const head = createScaleHead(random);
  const standardizer = fitStandardizer(
    samples.flatMap((features) => [
      readCell(features, random.sampleItem(CELL_INDICES)),
      readCell(features, features.coverage.indexOf(Math.max(...features.coverage))),
    ]),
  );
  const exportHead = (): ScaleHead => ({
    ...head,
    hiddenUnits: head.hiddenUnits.map((unit) => foldStandardizer(unit, standardizer)),
  });

  const negatives: Cell[] = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const scoreCells = await compileScaleHead(exportHead());
    const positives: Cell[] = [];
    for (const features of samples) {
      const cells = mineCells(features, (await scoreCells(features)).cellLogits);
      positives.push(...cells.positives);
      negatives.push(...cells.negatives);
    }
    for (let stepIndex = 0; stepIndex < STEPS_PER_ROUND; stepIndex++) {
      const isObject = random.sampleBoolean(0.3);
      const { features, cellIndex } = random.sampleItem(isObject ? positives : negatives);
      const row = standardizeRow(readCell(features, cellIndex), standardizer);
      updateScaleHead(head, row, isObject, LEARNING_RATE * (1 - stepIndex / STEPS_PER_ROUND));
    }
  }
  return exportHead();
}

/** Shifts the bias so that a logit of 0 gives FALSE_POSITIVE_RATE on `validationSamples`. */
export async function calibrateScaleHead(
  head: ScaleHead,
  validationSamples: ScaleFeatures[],
): Promise<ScaleHead> {
  const scoreCells = await compileScaleHead(head);
  const negativeLogits: number[] = [];
  for (const features of validationSamples.filter(({ sample }) => !sample.hasScale)) {
    negativeLogits.push((await scoreCells(features)).imageLogit);
  }
  negativeLogits.sort((first, second) => second - first);
  const threshold = negativeLogits[Math.floor(negativeLogits.length * FALSE_POSITIVE_RATE)] ?? NaN;
  return { ...head, outputUnit: { ...head.outputUnit, bias: head.outputUnit.bias - threshold } };
}

/** Returns the share of `samples` that `head` scores at 0.5 or more. */
export async function measureDetectionRate(
  head: ScaleHead,
  samples: ScaleFeatures[],
): Promise<number> {
  const scoreCells = await compileScaleHead(head);
  const logits: number[] = [];
  for (const features of samples) logits.push((await scoreCells(features)).imageLogit);
  return computeShare(logits, (logit) => logit >= 0);
}
