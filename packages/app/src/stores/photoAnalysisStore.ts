import { create } from "zustand";

/** The photos that are queued or being analysed. After a restart they count as not checked. */
export const usePhotoAnalysisStore = create<{ pendingPhotoIds: string[] }>()(() => ({
  pendingPhotoIds: [],
}));

export function setAnalysisPending(photoId: string, isPending: boolean): void {
  usePhotoAnalysisStore.setState(({ pendingPhotoIds }) => ({
    pendingPhotoIds: isPending
      ? [...pendingPhotoIds, photoId]
      : pendingPhotoIds.filter((id) => id !== photoId),
  }));
}
