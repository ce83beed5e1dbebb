import type { Size } from "@pendage/shared";

export interface JpegImage extends Size {
  bytes: Uint8Array;
}

/** `maxSide` keeps the aspect ratio and never enlarges. An exact size stretches the image. */
export type ImageResize = { maxSide: number } | Size;

export interface ImageProcessor {
  /**
   * Decodes the file or data URI `uri`, applies its EXIF orientation, resizes it and encodes it
   * as a JPEG without metadata. Rejects when the image is missing or unreadable.
   */
  encodeJpeg(uri: string, resize: ImageResize): Promise<JpegImage>;
  /** Deletes a camera or picker result from the app's cache. Any other `uri` is left alone. */
  deleteCachedImage(uri: string): void;
}

/** Returns the pixel size that `resize` gives to an upright image of `sourceSize`. */
export function computeResizedSize(sourceSize: Size, resize: ImageResize): Size {
  if (!("maxSide" in resize)) return { width: resize.width, height: resize.height };
  const scale = Math.min(1, resize.maxSide / Math.max(sourceSize.width, sourceSize.height));
  return {
    width: Math.max(1, Math.round(sourceSize.width * scale)),
    height: Math.max(1, Math.round(sourceSize.height * scale)),
  };
}
