import { MODEL_INPUT_SIZE } from "@pendage/shared";
import { addBackbone } from "./backbone";
import { renderComposite } from "./composites/renderComposite";
import { readCachedBytes, readModelInput } from "./featureCache";
import { Random } from "./Random";
import type { ScaleSample } from "./scaleDataset";
import { Graph, type Convolution, type FeatureMap } from "./tflite/Graph";
import { loadNodeModel } from "./tflite/loadNodeModel";
import { serializeGraph } from "./tflite/serializeGraph";

/** The backbone sees the photo enlarged to this size, since a distant pen is only 3 pixels wide. */
const VIEW_SIZE = 448;
export const GRID_SIZE = VIEW_SIZE / 16;
export const CELL_COUNT = GRID_SIZE ** 2;
/** A cell holds the outputs of blocks 5, 9 and 12 (strides 8 and 16), then of block 16 (stride 32). */
export const FINE_CHANNEL_COUNT = 4 * 32 + 64 + 96;
export const COARSE_CHANNEL_COUNT = 320;
export const CHANNEL_COUNT = FINE_CHANNEL_COUNT + COARSE_CHANNEL_COUNT;
/** About six standard deviations of those outputs. Dividing by them evens out the channels. */
const FINE_RANGE = 18;
const COARSE_RANGE = 5;
/** Cells, in [-1, 1], are cached as bytes: 6,000 samples then fit in 3 GB. */
export const QUANTIZATION_STEP = 1 / 127;

export interface ScaleFeatures {
  sample: ScaleSample;
  /** CELL_COUNT cells of CHANNEL_COUNT values, in units of QUANTIZATION_STEP. */
  cells: Int8Array;
  /** For each drawn object, 0 to 255 per cell. The position of a real scale is unknown. */
  coverages: Uint8Array[];
}

/** Adds the grid that the scale head reads: one cell per 16 pixels of `viewSize`. */
export function addScaleCells(
  graph: Graph,
  input: FeatureMap,
  layers: Convolution[],
  viewSize = VIEW_SIZE,
): FeatureMap {
  const view = graph.addResize("resizeBilinear", input, viewSize);
  const getActivation = addBackbone(graph, view, layers);
  const fine = [
    graph.addSpaceToDepth(getActivation(17)),
    getActivation(29),
    getActivation(38),
  ].reduce((left, right) => graph.addConcatenation(left, right));
  const coarse = graph.addResize("resizeNearestNeighbor", getActivation(50), fine.shape[1]);
  return graph.addConcatenation(
    graph.addScaling(fine, 1 / FINE_RANGE, "clampToUnit"),
    graph.addScaling(coarse, 1 / COARSE_RANGE, "clampToUnit"),
  );
}

/** Returns the model input of `sample`, and the coverage of each object drawn in it. */
export async function renderSample({
  photoPath,
  composite,
}: ScaleSample): Promise<{ input: Float32Array<ArrayBuffer>; coverages: Uint8Array[] }> {
  if (!composite) return { input: await readModelInput(photoPath), coverages: [] };
  const options = { ...composite, backgroundPath: photoPath, gridSize: GRID_SIZE };
  const { jpeg, coverages } = await renderComposite(new Random(composite.seed), options);
  return { input: await readModelInput(jpeg), coverages };
}

export async function extractScaleFeatures(
  samples: ScaleSample[],
  layers: Convolution[],
): Promise<ScaleFeatures[]> {
  const graph = new Graph();
  const input = graph.addTensor([1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
  const runModel = await loadNodeModel(
    serializeGraph(graph, input, [addScaleCells(graph, input, layers)]),
  );

  async function computeBytes(sample: ScaleSample): Promise<Uint8Array> {
    const rendering = await renderSample(sample);
    const [values = new Float32Array()] = await runModel(rendering.input);
    const cells = new Int8Array(values.map((value) => Math.round(value / QUANTIZATION_STEP)));
    return Buffer.concat([new Uint8Array(cells.buffer), ...rendering.coverages]);
  }

  const valueCount = CELL_COUNT * CHANNEL_COUNT;
  const features: ScaleFeatures[] = [];
  for (const sample of samples) {
    const { buffer } = await readCachedBytes(`scale/${sample.id}`, () => computeBytes(sample));
    features.push({
      sample,
      cells: new Int8Array(buffer, 0, valueCount),
      coverages: Array.from(
        { length: sample.composite?.objectCount ?? 0 },
        (_, index) => new Uint8Array(buffer, valueCount + index * CELL_COUNT, CELL_COUNT),
      ),
    });
  }
  return features;
}
