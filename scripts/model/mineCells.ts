import { CELL_COUNT, GRID_SIZE, type ScaleFeatures } from "./scaleFeatures";

const POSITIVES_PER_OBJECT = 4;
const NEGATIVES_PER_SAMPLE = 5;
/** A cell is on an object if it has this share of the coverage of the object's best-covered cell. */
const MINIMUM_RELATIVE_COVERAGE = 0.4;
/** Cells this near an object see part of it, so they are not negative examples. */
const OBJECT_MARGIN = 2;
const CELL_INDICES = Array.from({ length: CELL_COUNT }, (_, index) => index);

function computeCellDistance(first: number, second: number): number {
  const rowDistance = Math.abs(Math.floor(first / GRID_SIZE) - Math.floor(second / GRID_SIZE));
  return Math.max(rowDistance, Math.abs((first % GRID_SIZE) - (second % GRID_SIZE)));
}

/**
 * Returns the indices of the best-scoring cells on each object, and of those away from every object.
 * The position of a real scale is unknown, so its photo's best cells are taken to be on it.
 */
export function mineCells(
  { sample, coverages }: Omit<ScaleFeatures, "cells">,
  logits: Float32Array,
): { positives: number[]; negatives: number[] } {
  const rankedIndices = [...CELL_INDICES].sort(
    (first, second) => (logits[second] ?? 0) - (logits[first] ?? 0),
  );
  if (sample.hasScale && !sample.composite) {
    return { positives: rankedIndices.slice(0, POSITIVES_PER_OBJECT), negatives: [] };
  }

  const positives = coverages.flatMap((coverage) => {
    const minimumCoverage = MINIMUM_RELATIVE_COVERAGE * Math.max(...coverage);
    return rankedIndices
      .filter((index) => (coverage[index] ?? 0) > minimumCoverage)
      .slice(0, POSITIVES_PER_OBJECT);
  });
  const objectIndices = CELL_INDICES.filter((index) => coverages.some((cells) => cells[index]));
  const negatives = rankedIndices
    .filter((index) =>
      objectIndices.every((other) => computeCellDistance(index, other) > OBJECT_MARGIN),
    )
    .slice(0, NEGATIVES_PER_SAMPLE);
  return { positives, negatives };
}
