import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { computeResizedSize, type ImageProcessor } from "../../src/services/ImageProcessor";

function openImage(uri: string) {
  const isData = uri.startsWith("data:");
  return sharp(
    isData ? Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64") : fileURLToPath(uri),
  );
}

/** Really resizes the image at a `file:` or `data:` URI, for tests that depend on its pixels. */
export function createSharpImageProcessor(): ImageProcessor {
  return {
    async encodeJpeg(uri, resize) {
      const image = openImage(uri).autoOrient();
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
