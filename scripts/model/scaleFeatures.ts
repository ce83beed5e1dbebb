import { MODEL_INPUT_SIZE } from "@pendage/shared";
import { addBackbone } from "./backbone";
import { renderComposite } from "./composites/renderComposite";
import { readCachedBytes, readModelInput } from "./featureCache";
import { Random } from "./Random";
import type { ScaleSample } from "./scaleDataset";
import { Graph, type Convolution, type FeatureMap } from "./tflite/Graph";
import { loadNodeModel } from "./tflite/loadNodeModel";
import { serializeGraph } from "./tflite/serializeGraph";

export const GRID_SIZE = 20;
export const CELL_COUNT = GRID_SIZE ** 2;
export const FINE_CHANNEL_COUNT = 192 + 576;
export const COARSE_CHANNEL_COUNT = 1280;
/** ReLU6 activations are cached as bytes: 4,500 samples then fit in 2 GB. */
export const ACTIVATION_STEP = 6 / 255;

export interface ScaleFeatures {
  sample: ScaleSample;
  /** Per cell, 0 to 255. All zero for an unaltered photo, where the object's position is unknown. */
  coverage: Uint8Array;
  /** GRID_SIZE² cells of FINE_CHANNEL_COUNT activations. */
  fine: Uint8Array;
  /** (GRID_SIZE / 2)² cells of COARSE_CHANNEL_COUNT activations. */
  coarse: Uint8Array;
}

/** Adds the maps that the scale head reads: strides 8 and 16 on the fine grid, and stride 32. */
export function addScaleFeatureMaps(
  graph: Graph,
  input: FeatureMap,
  layers: Convolution[],
): { fine: FeatureMap; coarse: FeatureMap } {
  const getActivation = addBackbone(graph, input, layers);
  const fine = graph.addConcatenation(
    graph.addPool("maxPool", getActivation(18), 2),
    getActivation(39),
  );
  return { fine, coarse: getActivation(51) };
}

export async function extractScaleFeatures(
  samples: ScaleSample[],
  layers: Convolution[],
): Promise<ScaleFeatures[]> {
  const graph = new Graph();
  const input = graph.addTensor([1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
  const { fine, coarse } = addScaleFeatureMaps(graph, input, layers);
  const runModel = await loadNodeModel(serializeGraph(graph, input, [fine, coarse]));

  async function computeBytes({
    photoPath,
    hasScale,
    compositeSeed,
  }: ScaleSample): Promise<Uint8Array> {
    const composite =
      compositeSeed === null
        ? null
        : await renderComposite(new Random(compositeSeed), {
            backgroundPath: photoPath,
            hasScale,
            gridSize: GRID_SIZE,
          });
    const maps = await runModel(await readModelInput(composite?.jpeg ?? photoPath));
    const quantizedMaps = maps.map(
      (map) => new Uint8Array(map.map((value) => Math.round(value / ACTIVATION_STEP))),
    );
    return Buffer.concat([composite?.coverage ?? new Uint8Array(CELL_COUNT), ...quantizedMaps]);
  }

  const coarseOffset = CELL_COUNT * (1 + FINE_CHANNEL_COUNT);
  const features: ScaleFeatures[] = [];
  for (const sample of samples) {
    const bytes = await readCachedBytes(`scale/${sample.id}`, () => computeBytes(sample));
    features.push({
      sample,
      coverage: bytes.subarray(0, CELL_COUNT),
      fine: bytes.subarray(CELL_COUNT, coarseOffset),
      coarse: bytes.subarray(coarseOffset),
    });
  }
  return features;
}
