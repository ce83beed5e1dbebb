import path from "node:path";
import { MODEL_INPUT_SIZE } from "@pendage/shared";
import { addBackbone } from "./backbone";
import { readCachedBytes, readModelInput } from "./featureCache";
import type { Specimen } from "./specimens";
import { Graph, type Convolution, type FeatureMap } from "./tflite/Graph";
import { loadNodeModel } from "./tflite/loadNodeModel";
import { serializeGraph } from "./tflite/serializeGraph";

/** Close to the training photos' 196 pixels, so that a sharp phone photo looks like them. */
const VIEW_SIZE = 224;
/** The share of each side that is not pooled: it shows the table, a label or a hand. */
const MARGIN_FRACTION = 3 / 14;
/** The expansions of blocks 2 to 13. Later layers describe objects rather than texture. */
const LAYER_INDICES = Array.from({ length: 12 }, (_, index) => 6 + 3 * index);

export interface SpecimenFeatures {
  specimen: Specimen;
  embedding: Float32Array;
}

/** Adds the mean and the standard deviation of each channel over the centre of `view`. */
function addTextureStatistics(graph: Graph, view: FeatureMap, layers: Convolution[]): FeatureMap {
  const getActivation = addBackbone(graph, view, layers);
  return LAYER_INDICES.map(getActivation)
    .flatMap((activation) => {
      const center = graph.addCrop(activation, Math.floor(activation.shape[1] * MARGIN_FRACTION));
      const mean = graph.addPool("averagePool", center);
      const variance = graph.addPool("averagePool", graph.addSquaredDifference(center, mean));
      return [mean, graph.addSquareRoot(variance)];
    })
    .reduce((left, right) => graph.addConcatenation(left, right));
}

/** Adds the identification embedding: the root of the statistics averaged over two orientations. */
export function addEmbedding(graph: Graph, input: FeatureMap, layers: Convolution[]): FeatureMap {
  const view = graph.addResize("resizeBilinear", input, VIEW_SIZE);
  const sum = graph.addSum(
    addTextureStatistics(graph, view, layers),
    addTextureStatistics(graph, graph.addTranspose(view), layers),
  );
  return graph.addSquareRoot(graph.addScaling(sum, 0.5));
}

/** Returns a factor for each embedding value that gives every layer the same total variance. */
export function computeLayerWeights(layers: Convolution[]): Float32Array {
  return Float32Array.from(
    LAYER_INDICES.flatMap((layerIndex) => {
      const valueCount = 2 * (layers[layerIndex]?.bias.length ?? 0);
      return new Array<number>(valueCount).fill(1 / Math.sqrt(valueCount * LAYER_INDICES.length));
    }),
  );
}

export async function extractSpecimenFeatures(
  specimens: Specimen[],
  layers: Convolution[],
): Promise<SpecimenFeatures[]> {
  const graph = new Graph();
  const input = graph.addTensor([1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
  const runModel = await loadNodeModel(
    serializeGraph(graph, input, [addEmbedding(graph, input, layers)]),
  );
  const features: SpecimenFeatures[] = [];
  for (const specimen of specimens) {
    const bytes = await readCachedBytes(
      `specimens/${path.parse(specimen.photoPath).name}`,
      async () => {
        const [embedding = new Float32Array()] = await runModel(
          await readModelInput(specimen.photoPath),
        );
        return new Uint8Array(embedding.buffer);
      },
    );
    features.push({ specimen, embedding: new Float32Array(bytes.buffer) });
  }
  return features;
}
