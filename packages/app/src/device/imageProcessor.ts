import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { computeResizedSize, type ImageProcessor } from "../services/ImageProcessor";

const JPEG_QUALITY = 0.88;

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
        const resized = await context.resize(computeResizedSize(original, resize)).renderAsync();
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
