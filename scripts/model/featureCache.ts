import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { MODEL_INPUT_SIZE, createModelInput } from "@pendage/shared";
import sharp from "sharp";
import { CACHE_DIRECTORY } from "./paths";

/** Decodes a file path or JPEG bytes to the model's input tensor. */
export async function readModelInput(image: string | Buffer): Promise<Float32Array<ArrayBuffer>> {
  const pixels = await sharp(image)
    .resize(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, { fit: "fill" })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
  return createModelInput(pixels);
}

/** Returns the bytes cached under `key`, computing and storing them on the first call. */
export async function readCachedBytes(
  key: string,
  computeBytes: () => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const filePath = path.join(CACHE_DIRECTORY, key);
  if (!existsSync(filePath)) {
    const temporaryPath = `${filePath}.${process.pid}`;
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(temporaryPath, await computeBytes());
    renameSync(temporaryPath, filePath);
  }
  return new Uint8Array(readFileSync(filePath));
}
