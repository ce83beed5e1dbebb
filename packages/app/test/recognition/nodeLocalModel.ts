import { readFileSync } from "node:fs";
import { MODEL_PATH } from "../../../../scripts/model/paths";
import { loadNodeModel } from "../../../../scripts/model/tflite/loadNodeModel";
import { createLocalModel } from "../../src/services/createLocalModel";
import { createFakeSpeechRecognizer } from "../fakes/fakeSpeechRecognizer";
import { createSharpImageProcessor } from "../fakes/sharpImageProcessor";

export function loadBundledModel() {
  return loadNodeModel(new Uint8Array(readFileSync(MODEL_PATH)));
}

/** Returns the release's LocalModel, with LiteRT.js and sharp in place of the phone's libraries. */
export function createNodeLocalModel(loadImageModel = loadBundledModel) {
  return createLocalModel({
    loadImageModel,
    imageProcessor: createSharpImageProcessor(),
    speechRecognizer: createFakeSpeechRecognizer(),
  });
}
