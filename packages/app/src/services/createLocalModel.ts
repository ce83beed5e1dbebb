import {
  MODEL_INPUT_SIZE,
  createModelInput,
  readModelOutputs,
  selectStoredLabels,
  type Recognition,
  type RunModel,
} from "@pendage/shared";
import { fromByteArray } from "base64-js";
import { decode } from "jpeg-js";
import type { ImageProcessor } from "./ImageProcessor";
import type { LocalModel } from "./LocalModel";
import type { SpeechRecognizer } from "./SpeechRecognizer";

export interface LocalModelDependencies {
  /** Loads assets/model/recognition.tflite into the platform's runtime. */
  loadImageModel(): Promise<RunModel>;
  imageProcessor: ImageProcessor;
  speechRecognizer: SpeechRecognizer;
}

/**
 * Reduces the image with its aspect ratio, then stretches it to a square, as the training photos
 * were. One resize would leave the short side sharper than in training, which causes false positives.
 */
async function readInputPixels(
  imageProcessor: ImageProcessor,
  imageUri: string,
): Promise<Uint8Array> {
  const reduced = await imageProcessor.encodeJpeg(imageUri, { maxSide: MODEL_INPUT_SIZE });
  const square = await imageProcessor.encodeJpeg(
    `data:image/jpeg;base64,${fromByteArray(reduced.bytes)}`,
    { width: MODEL_INPUT_SIZE, height: MODEL_INPUT_SIZE },
  );
  return decode(square.bytes, { useTArray: true, formatAsRGBA: false }).data;
}

/** The image model loads on first use. Consecutive calls for one image share one inference. */
export function createLocalModel({
  loadImageModel,
  imageProcessor,
  speechRecognizer,
}: LocalModelDependencies): LocalModel {
  let runModel: RunModel | null = null;
  let lastResult: { imageUri: string; recognition: Recognition } | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function recognizeImage(imageUri: string): Promise<Recognition> {
    if (lastResult?.imageUri === imageUri) return lastResult.recognition;
    const rgbPixels = await readInputPixels(imageProcessor, imageUri);
    runModel ??= await loadImageModel();
    const recognition = readModelOutputs(await runModel(createModelInput(rgbPixels)));
    lastResult = { imageUri, recognition };
    return recognition;
  }

  /** The phone runtime reuses its tensors, so inferences must not overlap. */
  function enqueueRecognition(imageUri: string): Promise<Recognition> {
    const recognition = queueTail.then(() => recognizeImage(imageUri));
    queueTail = Promise.allSettled([recognition]);
    return recognition;
  }

  return {
    ...speechRecognizer,
    classify: async (imageUri) => selectStoredLabels((await enqueueRecognition(imageUri)).labels),
    detectScale: async (imageUri) => (await enqueueRecognition(imageUri)).scaleScore,
  };
}
