import path from "node:path";
import { fileURLToPath } from "node:url";
import { getReferencePath } from "../../tests/reference/referenceData";

const ROOT_DIRECTORY = path.resolve(path.dirname(fileURLToPath(import.meta.url)), "../..");

/** Downloaded weights and extracted features. Delete it after changing a graph or a drawing. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache/model");
export const MODEL_DIRECTORY = path.join(ROOT_DIRECTORY, "packages/app/assets/model");
export const MODEL_PATH = path.join(MODEL_DIRECTORY, "recognition.tflite");

export function getPhotoPath(relativePath: string): string {
  return getReferencePath(path.join("photos", relativePath));
}
