import { Tensor, getGlobalLiteRtPromise, loadAndCompile, loadLiteRt } from "@litertjs/core";
import { createLocalModel } from "@pendage/app/src/services/createLocalModel";
import type { ImageProcessor } from "@pendage/app/src/services/ImageProcessor";
import type { LocalModel } from "@pendage/app/src/services/LocalModel";
import { createFakeSpeechRecognizer } from "@pendage/app/test/fakes/fakeSpeechRecognizer";
import { MODEL_INPUT_SIZE, type RunModel } from "@pendage/shared";

/** A browser has no on-device dictation, so the panel drives this fake. */
export const speechRecognizer = createFakeSpeechRecognizer();
speechRecognizer.store.setState({ wordIntervalMs: 220 });

/** Runs the phone's model file with LiteRT.js. */
async function loadImageModel(): Promise<RunModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt("/vendor/litert/"));
  const model = await loadAndCompile("/vendor/recognition.tflite", { accelerator: "wasm" });
  return async (pixels) => {
    const input = new Tensor(pixels, [1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
    const outputs = await model.run([input]);
    const values = outputs.map((output) => new Float32Array(output.toTypedArray()));
    for (const tensor of [input, ...outputs]) tensor.delete();
    return values;
  };
}

export function createDevLocalModel(imageProcessor: ImageProcessor): LocalModel {
  return createLocalModel({ loadImageModel, imageProcessor, speechRecognizer });
}
