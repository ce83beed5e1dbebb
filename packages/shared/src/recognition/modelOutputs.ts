import { SPECIMEN_CATEGORIES, type AiLabel, type SpecimenCategory } from "../schemas";
import { SPECIMEN_CLASSES } from "./specimenClasses";

/** A scale score at or above this value sets `hasScale`. */
export const SCALE_SCORE_THRESHOLD = 0.5;

export interface Recognition {
  scaleScore: number;
  /** Every class, best first within each category. Scores sum to 1 in a category. */
  labels: AiLabel[];
}

function checkLogits(
  name: string,
  logits: Float32Array | undefined,
  expectedLength: number,
): number[] {
  if (logits?.length !== expectedLength || !logits.every(Number.isFinite)) {
    throw new RangeError(
      `${name} logits must be ${expectedLength} finite numbers, received ${logits?.length ?? 0} values`,
    );
  }
  return [...logits];
}

function rankClasses(category: SpecimenCategory, output: Float32Array | undefined): AiLabel[] {
  const classes = SPECIMEN_CLASSES[category];
  const logits = checkLogits(category, output, classes.length);
  const maximumLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maximumLogit));
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return classes
    .map((label, index) => ({
      label,
      score: (weights[index] ?? 0) / weightSum,
      category,
      decision: null,
    }))
    .sort((first, second) => second.score - first.score);
}

/** Reads the model's outputs: one scale logit, then the rock, mineral and fossil logits. */
export function readModelOutputs([scaleOutput, ...classOutputs]: Float32Array[]): Recognition {
  const [scaleLogit = NaN] = checkLogits("scale", scaleOutput, 1);
  return {
    scaleScore: 1 / (1 + Math.exp(-scaleLogit)),
    labels: SPECIMEN_CATEGORIES.flatMap((category, index) =>
      rankClasses(category, classOutputs[index]),
    ),
  };
}
