import type { PerceptronLayers } from "./Perceptron";
import {
  CELL_COUNT,
  CHANNEL_COUNT,
  COARSE_CHANNEL_COUNT,
  FINE_CHANNEL_COUNT,
  GRID_SIZE,
  QUANTIZATION_STEP,
} from "./scaleFeatures";
import { Graph, createDenseLayer, type FeatureMap } from "./tflite/Graph";
import { loadNodeModel } from "./tflite/loadNodeModel";
import { serializeGraph } from "./tflite/serializeGraph";

const WINDOW_OFFSETS = [-1, 0, 1];
const WINDOW_SIZE = WINDOW_OFFSETS.length;
const FINE_VALUE_COUNT = WINDOW_SIZE ** 2 * FINE_CHANNEL_COUNT;
export const WINDOW_VALUE_COUNT = FINE_VALUE_COUNT + COARSE_CHANNEL_COUNT;

/** A perceptron that is applied to the window around every cell of the grid. */
export type ScaleHead = PerceptronLayers;

/**
 * Returns the head's input at one cell: the fine channels of the 3 × 3 cells around it, zero outside
 * the grid, then its own coarse channels.
 */
export function readWindow(cells: Int8Array, cellIndex: number): Int8Array {
  const values = new Int8Array(WINDOW_VALUE_COUNT);
  const isInGrid = (coordinate: number): boolean => coordinate >= 0 && coordinate < GRID_SIZE;
  WINDOW_OFFSETS.forEach((rowOffset, rowIndex) => {
    WINDOW_OFFSETS.forEach((columnOffset, columnIndex) => {
      const row = Math.floor(cellIndex / GRID_SIZE) + rowOffset;
      const column = (cellIndex % GRID_SIZE) + columnOffset;
      if (!isInGrid(row) || !isInGrid(column)) return;
      const start = (row * GRID_SIZE + column) * CHANNEL_COUNT;
      values.set(
        cells.subarray(start, start + FINE_CHANNEL_COUNT),
        (rowIndex * WINDOW_SIZE + columnIndex) * FINE_CHANNEL_COUNT,
      );
    });
  });
  const end = (cellIndex + 1) * CHANNEL_COUNT;
  values.set(cells.subarray(end - COARSE_CHANNEL_COUNT, end), FINE_VALUE_COUNT);
  return values;
}

/** Adds the head, and returns the logit of each cell. */
export function addScaleHead(
  graph: Graph,
  cells: FeatureMap,
  { hiddenUnits, outputUnit }: ScaleHead,
): FeatureMap {
  const [, height, width] = cells.shape;
  const addChannels = (firstChannel: number, channelCount: number): FeatureMap =>
    graph.addSlice(cells, [0, 0, 0, firstChannel], [1, height, width, channelCount]);
  const fineLayer = createDenseLayer(
    hiddenUnits.map(({ weights, bias }) => ({ weights: weights.slice(0, FINE_VALUE_COUNT), bias })),
    WINDOW_SIZE,
  );
  const coarseLayer = createDenseLayer(
    hiddenUnits.map(({ weights }) => ({ weights: weights.slice(FINE_VALUE_COUNT), bias: 0 })),
  );
  const hidden = graph.addSum(
    graph.addConvolution(addChannels(0, FINE_CHANNEL_COUNT), fineLayer, "none"),
    graph.addConvolution(
      addChannels(FINE_CHANNEL_COUNT, COARSE_CHANNEL_COUNT),
      coarseLayer,
      "none",
    ),
    "relu",
  );
  return graph.addConvolution(hidden, createDenseLayer([outputUnit]), "none");
}

/** Compiles `head` alone, which gives the logits of cached cells far faster than JavaScript. */
export async function compileScaleHead(
  head: ScaleHead,
): Promise<(cells: Int8Array) => Promise<Float32Array>> {
  const graph = new Graph();
  const input = graph.addTensor([1, GRID_SIZE, GRID_SIZE, CHANNEL_COUNT]);
  const output = addScaleHead(graph, graph.addScaling(input, QUANTIZATION_STEP), head);
  const runModel = await loadNodeModel(serializeGraph(graph, input, [output]));
  const inputValues = new Float32Array(CELL_COUNT * CHANNEL_COUNT);
  return async (cells) => {
    inputValues.set(cells);
    const [cellLogits = new Float32Array()] = await runModel(inputValues);
    return cellLogits;
  };
}
