import type { Photo } from "@pendage/shared";
import { createTimestamp } from "../db/database";
import { deletePhoto, findPhoto, insertPhoto } from "../db/photoRepository";
import type { JpegImage } from "./ImageProcessor";
import {
  deleteOrphanFiles,
  enqueuePhotoTask,
  PHOTO_DIRECTORY,
  type PhotoStorage,
} from "./photoFiles";
import type { PickedImage } from "./PhotoPicker";
import type { Services } from "./Services";
import { writeNotebook } from "./writeNotebook";

/** Keeps a 12-megapixel photo whole, and is the largest texture that every phone can draw. */
const MAX_ORIGINAL_SIDE = 4096;
const MAX_THUMBNAIL_SIDE = 640;

const SKETCH_PAGE_SIZE = { width: 1536, height: 2048 };
const WHITE_PIXEL_URI =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC";

type PhotoServices = PhotoStorage & Pick<Services, "imageProcessor">;

/** The image processor rejected the source of a photo. */
export class UnreadableImageError extends Error {}

/** Writes the original and its thumbnail, then inserts the row. */
async function writePhoto(
  { notebook, fileStore, imageProcessor }: PhotoServices,
  original: JpegImage,
  fields: Pick<Photo, "stationId" | "kind" | "takenAt">,
): Promise<Photo> {
  const id = notebook.database.generateId();
  const photo: Photo = {
    ...fields,
    id,
    filePath: `${PHOTO_DIRECTORY}/${id}.jpg`,
    thumbnailPath: `${PHOTO_DIRECTORY}/${id}.thumb.jpg`,
    annotationPath: null,
    width: original.width,
    height: original.height,
    hasScale: null,
    isScaleWarningDismissed: false,
    aiLabels: [],
    caption: "",
    updatedAt: createTimestamp(),
  };
  await fileStore.writeFile(photo.filePath, original.bytes);
  const thumbnail = await imageProcessor.encodeJpeg(fileStore.getUri(photo.filePath), {
    maxSide: MAX_THUMBNAIL_SIDE,
  });
  await fileStore.writeFile(photo.thumbnailPath, thumbnail.bytes);
  notebook.write((database) => insertPhoto(database, photo));
  return photo;
}

/** Copies `image` into the notebook as an upright JPEG with a thumbnail. */
export function storePhoto(
  services: PhotoServices,
  stationId: string,
  image: PickedImage,
): Promise<Photo> {
  return enqueuePhotoTask(async () => {
    const original = await services.imageProcessor
      .encodeJpeg(image.uri, { maxSide: MAX_ORIGINAL_SIDE })
      .catch((cause: unknown) => {
        throw new UnreadableImageError(`encodeJpeg failed for ${image.uri}`, { cause });
      });
    const takenAt = image.takenAt?.toISOString() ?? createTimestamp();
    return writePhoto(services, original, { stationId, kind: "photo", takenAt });
  });
}

/** Adds a white page for a field sketch. */
export function storeSketchPage(services: PhotoServices, stationId: string): Promise<Photo> {
  return enqueuePhotoTask(async () => {
    const page = await services.imageProcessor.encodeJpeg(WHITE_PIXEL_URI, SKETCH_PAGE_SIZE);
    return writePhoto(services, page, { stationId, kind: "sketch", takenAt: createTimestamp() });
  });
}

/** Deletes a sketch page that was never drawn on or captioned, once pending writes have ended. */
export async function deleteBlankSketchPage(
  services: PhotoStorage,
  photoId: string,
): Promise<void> {
  const { notebook } = services;
  const photo = await enqueuePhotoTask(async () => findPhoto(notebook.database, photoId));
  if (photo?.kind !== "sketch" || photo.annotationPath !== null || photo.caption !== "") return;
  writeNotebook(notebook, (database) => deletePhoto(database, photo));
  await deleteOrphanFiles(services);
}
