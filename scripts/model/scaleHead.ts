import { addScaledVector, evaluateUnit, type LinearUnit } from "./linearAlgebra";
import type { Random } from "./Random";
import {
  ACTIVATION_STEP,
  CELL_COUNT,
  COARSE_CHANNEL_COUNT,
  FINE_CHANNEL_COUNT,
  GRID_SIZE,
  type ScaleFeatures,
} from "./scaleFeatures";
import { Graph, createDenseLayer, type FeatureMap } from "./tflite/Graph";
import { loadNodeModel } from "./tflite/loadNodeModel";
import { serializeGraph } from "./tflite/serializeGraph";

const CHANNEL_COUNT = FINE_CHANNEL_COUNT + COARSE_CHANNEL_COUNT;
const HIDDEN_UNIT_COUNT = 16;
const WEIGHT_DECAY = 0.02;

/** A perceptron with one hidden layer, applied to every cell of the grid. */
export interface ScaleHead {
  hiddenUnits: LinearUnit[];
  outputUnit: LinearUnit;
}

export function createScaleHead(random: Random): ScaleHead {
  return {
    hiddenUnits: Array.from({ length: HIDDEN_UNIT_COUNT }, () => ({
      weights: Float32Array.from({ length: CHANNEL_COUNT }, () =>
        random.sampleUniform(-0.01, 0.01),
      ),
      bias: 0,
    })),
    outputUnit: {
      weights: Float32Array.from({ length: HIDDEN_UNIT_COUNT }, (_, index) =>
        index % 2 ? 0.3 : -0.3,
      ),
      bias: 0,
    },
  };
}

/** Makes one step of stochastic gradient descent on the logistic loss of one cell. */
export function updateScaleHead(
  { hiddenUnits, outputUnit }: ScaleHead,
  row: Float32Array,
  isObject: boolean,
  learningRate: number,
): void {
  const activations = Float32Array.from(hiddenUnits, (unit) =>
    Math.max(0, evaluateUnit(unit, row)),
  );
  const probability = 1 / (1 + Math.exp(-evaluateUnit(outputUnit, activations)));
  const step = learningRate * (Number(isObject) - probability);
  const decay = 1 - learningRate * WEIGHT_DECAY;
  hiddenUnits.forEach((unit, index) => {
    const unitStep = activations[index] ? step * (outputUnit.weights[index] ?? 0) : 0;
    addScaledVector(unit.weights, row, unitStep, decay);
    unit.bias += unitStep;
  });
  addScaledVector(outputUnit.weights, activations, step, decay);
  outputUnit.bias += step;
}

/** Adds the head. The image's logit is the largest mean of 2 × 2 cells, so one cell cannot decide. */
export function addScaleHead(
  graph: Graph,
  cells: FeatureMap,
  head: ScaleHead,
): [cellLogits: FeatureMap, imageLogit: FeatureMap] {
  const hidden = graph.addConvolution(cells, createDenseLayer(head.hiddenUnits), "relu");
  const cellLogits = graph.addConvolution(hidden, createDenseLayer([head.outputUnit]), "none");
  return [cellLogits, graph.addPool("maxPool", graph.addPool("averagePool", cellLogits, 2, 1))];
}

/** Copies the cached bytes of one fine cell, then those of the coarse cell that holds it. */
function copyCellBytes(
  { fine, coarse }: ScaleFeatures,
  cellIndex: number,
  target: Float32Array,
  offset: number,
): void {
  const [row, column] = [Math.floor(cellIndex / GRID_SIZE), cellIndex % GRID_SIZE];
  const coarseIndex = Math.floor(row / 2) * (GRID_SIZE / 2) + Math.floor(column / 2);
  target.set(
    fine.subarray(cellIndex * FINE_CHANNEL_COUNT, (cellIndex + 1) * FINE_CHANNEL_COUNT),
    offset,
  );
  target.set(
    coarse.subarray(coarseIndex * COARSE_CHANNEL_COUNT, (coarseIndex + 1) * COARSE_CHANNEL_COUNT),
    offset + FINE_CHANNEL_COUNT,
  );
}

/** Returns the activations of one cell. */
export function readCell(features: ScaleFeatures, cellIndex: number): Float32Array {
  const row = new Float32Array(CHANNEL_COUNT);
  copyCellBytes(features, cellIndex, row, 0);
  addScaledVector(row, row, 0, ACTIVATION_STEP);
  return row;
}

/** Compiles `head` alone, which scores all the cells of a sample far faster than JavaScript. */
export async function compileScaleHead(
  head: ScaleHead,
): Promise<(features: ScaleFeatures) => Promise<{ cellLogits: Float32Array; imageLogit: number }>> {
  const graph = new Graph();
  const input = graph.addTensor([1, GRID_SIZE, GRID_SIZE, CHANNEL_COUNT]);
  const cells = graph.addScaling(input, ACTIVATION_STEP);
  const runModel = await loadNodeModel(
    serializeGraph(graph, input, addScaleHead(graph, cells, head)),
  );
  const inputValues = new Float32Array(CELL_COUNT * CHANNEL_COUNT);
  return async (features) => {
    for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex++)
      copyCellBytes(features, cellIndex, inputValues, cellIndex * CHANNEL_COUNT);
    const [cellLogits = new Float32Array(), imageLogits] = await runModel(inputValues);
    return { cellLogits, imageLogit: imageLogits?.[0] ?? NaN };
  };
}
