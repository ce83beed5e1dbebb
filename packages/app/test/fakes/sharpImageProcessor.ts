import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { computeResizedSize, type ImageProcessor } from "../../src/services/ImageProcessor";

/** Really resizes the image at a `file:` URI, for tests that depend on its pixels. */
export function createSharpImageProcessor(): ImageProcessor {
  return {
    async encodeJpeg(uri, resize) {
      const image = sharp(fileURLToPath(uri)).autoOrient();
      const size = computeResizedSize((await image.metadata()).autoOrient, resize);
      const bytes = await image
        .resize({ ...size, fit: "fill" })
        .toColourspace("srgb")
        .jpeg({ quality: 90 })
        .toBuffer();
      return { ...size, bytes };
    },
    deleteCachedImage: () => undefined,
  };
}
