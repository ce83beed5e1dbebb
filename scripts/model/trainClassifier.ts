import { CholeskyDecomposition, Matrix } from "ml-matrix";
import {
  addScaledVector,
  computeDotProduct,
  evaluateUnit,
  fitStandardizer,
  foldStandardizer,
  standardizeRow,
  type LinearUnit,
} from "./linearAlgebra";
import type { SpecimenFeatures } from "./specimenFeatures";
import { FOLD_COUNT } from "./specimens";

const RIDGE_PENALTY = 1;
/** Ridge outputs lie in about [0, 1]; this turns them into logits. It does not affect ranking. */
const LOGIT_SCALE = 10;

export interface ClassifierOptions {
  classCount: number;
  /** Multiplies each standardized embedding value. */
  featureWeights: Float32Array;
}

/** Returns the regularized matrix of dot products between `rows`. */
function computeGramMatrix(rows: Float32Array[]): Matrix {
  const matrix = new Matrix(rows.length, rows.length);
  rows.forEach((row, rowIndex) => {
    rows.slice(0, rowIndex + 1).forEach((column, columnIndex) => {
      const value = computeDotProduct(row, column) + (rowIndex === columnIndex ? RIDGE_PENALTY : 0);
      matrix.set(rowIndex, columnIndex, value).set(columnIndex, rowIndex, value);
    });
  });
  return matrix;
}

/**
 * Fits one-versus-rest ridge regression and returns one unit per class. It solves the dual problem,
 * because there are fewer photos than features.
 */
export function trainClassifier(
  samples: SpecimenFeatures[],
  { classCount, featureWeights }: ClassifierOptions,
): LinearUnit[] {
  const { means, deviations } = fitStandardizer(samples.map(({ embedding }) => embedding));
  const standardizer = {
    means,
    deviations: deviations.map((deviation, index) => deviation / (featureWeights[index] ?? 1)),
  };
  const rows = samples.map(({ embedding }) => standardizeRow(embedding, standardizer));

  const targets = new Matrix(samples.length, classCount);
  samples.forEach(({ specimen }, index) => targets.set(index, specimen.classIndex, LOGIT_SCALE));
  const biases = targets.mean("column");
  const coefficients = new CholeskyDecomposition(computeGramMatrix(rows)).solve(
    targets.subRowVector(biases),
  );

  return biases.map((bias, classIndex) => {
    const weights = new Float32Array(means.length);
    rows.forEach((row, rowIndex) =>
      addScaledVector(weights, row, coefficients.get(rowIndex, classIndex)),
    );
    return foldStandardizer({ weights, bias }, standardizer);
  });
}

/** Returns the rank, from 0, of each real photo's class under a classifier trained on other folds. */
export function crossValidate(samples: SpecimenFeatures[], options: ClassifierOptions): number[] {
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
    const units = trainClassifier(
      samples.filter(({ specimen }) => specimen.foldIndex !== foldIndex),
      options,
    );
    return samples
      .filter(({ specimen }) => specimen.foldIndex === foldIndex)
      .map(({ specimen, embedding }) => {
        const logits = units.map((unit) => evaluateUnit(unit, embedding));
        return logits.filter((logit) => logit > (logits[specimen.classIndex] ?? NaN)).length;
      });
  }).flat();
}
