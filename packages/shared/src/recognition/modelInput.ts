/** Side of the square model input, in pixels. Photos are stretched to it, never cropped. */
export const MODEL_INPUT_SIZE = 320;

const PIXEL_COUNT = MODEL_INPUT_SIZE ** 2;

/** Runs the image model on one input tensor and returns its output tensors in graph order. */
export type RunModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/**
 * Converts 8-bit RGB pixels to the model's float32 input in [-1, 1]. The phone runtime does not
 * check the input length, so this function does.
 */
export function createModelInput(rgbPixels: Uint8Array): Float32Array<ArrayBuffer> {
  if (rgbPixels.length !== PIXEL_COUNT * 3) {
    throw new RangeError(
      `rgbPixels must have ${PIXEL_COUNT * 3} bytes, received ${rgbPixels.length}`,
    );
  }
  const input = new Float32Array(rgbPixels);
  for (let index = 0; index < input.length; index++) input[index] = (input[index] ?? 0) / 127.5 - 1;
  return input;
}
