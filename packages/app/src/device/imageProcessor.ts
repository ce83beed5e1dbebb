import type { Size } from "@pendage/shared";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { computeResizedSize, type ImageProcessor } from "../services/ImageProcessor";

const JPEG_QUALITY = 0.88;

/**
 * Returns sizes from `source` to `target`, each at least half of the one before. Android's resize
 * reads only 2 × 2 pixels for each one it writes, so a larger step turns rock texture into noise.
 */
function listResizeSteps(source: Size, target: Size): Size[] {
  const width = Math.max(target.width, Math.ceil(source.width / 2));
  const height = Math.max(target.height, Math.ceil(source.height / 2));
  const isLast = width === target.width && height === target.height;
  return isLast ? [target] : [{ width, height }, ...listResizeSteps({ width, height }, target)];
}

/** Both platforms decode HEIC and apply the EXIF orientation before they report a size. */
export function createDeviceImageProcessor(): ImageProcessor {
  return {
    async encodeJpeg(uri, resize) {
      const context = ImageManipulator.manipulate(uri);
      // A decoded photo holds about 50 MB that the garbage collector does not see.
      const nativeObjects: { release(): void }[] = [context];
      try {
        const original = await context.renderAsync();
        nativeObjects.push(original);
        const targetSize = computeResizedSize(original, resize);
        for (const size of listResizeSteps(original, targetSize)) context.resize(size);
        const resized = await context.renderAsync();
        nativeObjects.push(resized);

        const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        const temporaryFile = new File(result.uri);
        const bytes = await temporaryFile.bytes();
        temporaryFile.delete();
        return { bytes, width: result.width, height: result.height };
      } finally {
        for (const nativeObject of nativeObjects) nativeObject.release();
      }
    },
    deleteCachedImage(uri) {
      if (!uri.startsWith(Paths.cache.uri)) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
