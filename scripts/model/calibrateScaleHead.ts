import { MODEL_INPUT_SIZE } from "@pendage/shared";
import type { ScaleSample } from "./scaleDataset";
import { addScaleDetector } from "./scaleDetector";
import { renderSample } from "./scaleFeatures";
import type { ScaleHead } from "./scaleHead";
import { Graph, type Convolution } from "./tflite/Graph";
import { loadNodeModel } from "./tflite/loadNodeModel";
import { serializeGraph } from "./tflite/serializeGraph";

/** The share of validation images without a scale that may score 0.5 or more. */
const FALSE_POSITIVE_RATE = 0.07;

export async function computeImageLogits(
  head: ScaleHead,
  samples: ScaleSample[],
  layers: Convolution[],
): Promise<number[]> {
  const graph = new Graph();
  const input = graph.addTensor([1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
  const output = addScaleDetector(graph, input, layers, head);
  const runModel = await loadNodeModel(serializeGraph(graph, input, [output]));
  const logits: number[] = [];
  for (const sample of samples) {
    const [values] = await runModel((await renderSample(sample)).input);
    logits.push(values?.[0] ?? NaN);
  }
  return logits;
}

/** Shifts the bias so that a logit of 0 gives FALSE_POSITIVE_RATE on `validationSamples`. */
export async function calibrateScaleHead(
  head: ScaleHead,
  validationSamples: ScaleSample[],
  layers: Convolution[],
): Promise<ScaleHead> {
  const negatives = validationSamples.filter(({ hasScale }) => !hasScale);
  const logits = await computeImageLogits(head, negatives, layers);
  logits.sort((first, second) => second - first);
  const threshold = logits[Math.floor(logits.length * FALSE_POSITIVE_RATE)] ?? NaN;
  return { ...head, outputUnit: { ...head.outputUnit, bias: head.outputUnit.bias - threshold } };
}
