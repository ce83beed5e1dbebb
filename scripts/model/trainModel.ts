/** Trains the heads and writes the model and its manifest. */
import { writeFileSync } from "node:fs";
import path from "node:path";
import { MODEL_INPUT_SIZE, SPECIMEN_CATEGORIES, SPECIMEN_CLASSES } from "@pendage/shared";
import { readBackboneLayers } from "./backboneWeights";
import { calibrateScaleHead } from "./calibrateScaleHead";
import type { LinearUnit } from "./linearAlgebra";
import { MODEL_DIRECTORY, MODEL_PATH } from "./paths";
import { listScaleSamples } from "./scaleDataset";
import { addScaleDetector } from "./scaleDetector";
import { extractScaleFeatures } from "./scaleFeatures";
import type { ScaleHead } from "./scaleHead";
import { addEmbedding, computeLayerWeights, extractSpecimenFeatures } from "./specimenFeatures";
import { listSpecimens } from "./specimens";
import { Graph, createDenseLayer, type Convolution } from "./tflite/Graph";
import { serializeGraph } from "./tflite/serializeGraph";
import { trainClassifier } from "./trainClassifier";
import { trainScaleHead } from "./trainScaleHead";

/** Shown in Settings. Increase it whenever the weights change. */
const MODEL_VERSION = "1.1";

async function buildScaleHead(layers: Convolution[]): Promise<ScaleHead> {
  const samples = listScaleSamples();
  const trainingSamples = samples.filter(({ isValidation }) => !isValidation);
  const validationSamples = samples.filter(({ isValidation }) => isValidation);
  const head = await trainScaleHead(await extractScaleFeatures(trainingSamples, layers));
  return calibrateScaleHead(head, validationSamples, layers);
}

async function buildClassifiers(layers: Convolution[]): Promise<LinearUnit[][]> {
  const classifiers: LinearUnit[][] = [];
  for (const category of SPECIMEN_CATEGORIES) {
    const specimens = listSpecimens(category).filter(({ isHeldOut }) => !isHeldOut);
    const options = {
      classCount: SPECIMEN_CLASSES[category].length,
      featureWeights: computeLayerWeights(layers),
    };
    classifiers.push(trainClassifier(await extractSpecimenFeatures(specimens, layers), options));
  }
  return classifiers;
}

/** The order of the outputs is the one that `readModelOutputs` expects. */
function buildModel(
  layers: Convolution[],
  scaleHead: ScaleHead,
  classifiers: LinearUnit[][],
): Uint8Array {
  const graph = new Graph();
  const input = graph.addTensor([1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
  const scaleLogit = addScaleDetector(graph, input, layers, scaleHead);
  const embedding = addEmbedding(graph, input, layers);
  const classLogits = classifiers.map((units) =>
    graph.addConvolution(embedding, createDenseLayer(units), "none"),
  );
  return serializeGraph(graph, input, [scaleLogit, ...classLogits]);
}

async function writeModel(): Promise<void> {
  const layers = readBackboneLayers();
  const model = buildModel(layers, await buildScaleHead(layers), await buildClassifiers(layers));
  const manifest = { version: MODEL_VERSION, byteCount: model.length };
  writeFileSync(MODEL_PATH, model);
  writeFileSync(
    path.join(MODEL_DIRECTORY, "manifest.json"),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

void writeModel();
