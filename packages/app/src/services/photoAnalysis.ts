import { SCALE_SCORE_THRESHOLD } from "@pendage/shared";
import { findPhoto, updatePhoto } from "../db/photoRepository";
import { setAnalysisPending } from "../stores/photoAnalysisStore";
import type { Services } from "./Services";

type AnalysisServices = Pick<Services, "notebook" | "fileStore" | "localModel">;

/** Separate from the queue that stores photos, so that a new photo never waits for the model. */
let queueTail: Promise<void> = Promise.resolve();

async function analyzePhoto(
  { notebook, fileStore, localModel }: AnalysisServices,
  photoId: string,
): Promise<void> {
  const photo = findPhoto(notebook.database, photoId);
  if (photo?.kind !== "photo" || photo.hasScale !== null) return;
  const imageUri = fileStore.getUri(photo.filePath);
  const hasScale = (await localModel.detectScale(imageUri)) >= SCALE_SCORE_THRESHOLD;
  const aiLabels = await localModel.classify(imageUri);
  notebook.write((database) => updatePhoto(database, photoId, { hasScale, aiLabels }));
}

/**
 * Runs the scale check and the identification in the background, one photo at a time. A failure
 * leaves `hasScale` null, which the photo's screen shows with a retry.
 */
export function enqueuePhotoAnalysis(services: AnalysisServices, photoId: string): void {
  setAnalysisPending(photoId, true);
  queueTail = queueTail
    .then(() => analyzePhoto(services, photoId))
    .catch((error: unknown) => console.warn(`Analysis of photo ${photoId} failed`, error))
    .finally(() => setAnalysisPending(photoId, false));
}
