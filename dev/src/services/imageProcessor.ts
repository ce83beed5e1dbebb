import { computeResizedSize, type ImageProcessor } from "@pendage/app/src/services/ImageProcessor";
import { SOFTWARE_CANVAS } from "./camera/drawOutcrop";

export function createDevImageProcessor(): ImageProcessor {
  return {
    async encodeJpeg(uri, resize) {
      const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      const { width, height } = computeResizedSize(bitmap, resize);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext("2d", SOFTWARE_CANVAS) as OffscreenCanvasRenderingContext2D;
      context.imageSmoothingQuality = "high";
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.88 });
      return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
    },
    deleteCachedImage: (uri) => URL.revokeObjectURL(uri),
  };
}
