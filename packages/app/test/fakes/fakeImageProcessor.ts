import fs from "node:fs";
import { fileURLToPath } from "node:url";
import jpeg from "jpeg-js";
import { computeResizedSize, type ImageProcessor } from "../../src/services/ImageProcessor";

const SOURCE_SIZE = { width: 3024, height: 4032 };
/** A larger result reports its size but holds a 32-pixel JPEG, because jpeg-js encodes slowly. */
const MAX_ENCODED_SIDE = 320;

/**
 * Treats every source as a grey 12-megapixel portrait. Rejects a `file:` URI that does not exist
 * and any URI containing "corrupt".
 */
export function createFakeImageProcessor(): ImageProcessor {
  return {
    async encodeJpeg(uri, resize) {
      const isMissing = uri.startsWith("file:") && !fs.existsSync(fileURLToPath(uri));
      if (isMissing || uri.includes("corrupt")) throw new Error(`Could not load the image: ${uri}`);

      const size = computeResizedSize(SOURCE_SIZE, resize);
      const isLarge = Math.max(size.width, size.height) > MAX_ENCODED_SIDE;
      const { width, height } = isLarge ? computeResizedSize(size, { maxSide: 32 }) : size;
      const data = new Uint8Array(width * height * 4).fill(128);
      return { ...size, bytes: new Uint8Array(jpeg.encode({ width, height, data }).data) };
    },
    deleteCachedImage: () => undefined,
  };
}
