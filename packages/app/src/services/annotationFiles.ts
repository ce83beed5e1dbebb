import {
  parseAnnotation,
  serializeAnnotation,
  type AnnotationShape,
  type FileStore,
  type Photo,
} from "@pendage/shared";
import { findPhoto, updatePhoto } from "../db/photoRepository";
import { enqueuePhotoTask, PHOTO_DIRECTORY, type PhotoStorage } from "./photoFiles";

/** Returns an empty list for a photo without a sketch. Rejects when the file is missing or invalid. */
export async function readAnnotation(
  fileStore: FileStore,
  { annotationPath }: Pick<Photo, "annotationPath">,
): Promise<AnnotationShape[]> {
  return annotationPath === null ? [] : parseAnnotation(await fileStore.readText(annotationPath));
}

/** Replaces the sketch of a photo. The image files are never changed. */
export function writeAnnotation(
  { notebook, fileStore }: PhotoStorage,
  photoId: string,
  shapes: readonly AnnotationShape[],
): Promise<void> {
  return enqueuePhotoTask(async () => {
    const photo = findPhoto(notebook.database, photoId);
    if (!photo) return;
    const annotationPath = photo.annotationPath ?? `${PHOTO_DIRECTORY}/${photoId}.annotation.json`;
    await fileStore.writeFile(annotationPath, serializeAnnotation(shapes));
    notebook.write((database) => updatePhoto(database, photoId, { annotationPath }));
  });
}
