import { create } from "zustand";
import type { PickedImage } from "../services/PhotoPicker";

/** A taken or picked image that is not in the notebook yet. */
export interface PendingPhoto {
  stationId: string;
  image: PickedImage;
  /** Why saving failed, for the user. Null while it is being saved. */
  error: string | null;
}

/** Outlives the camera screen, so that leaving it loses neither a shot nor its failure. */
export const usePendingPhotoStore = create<{ photos: PendingPhoto[] }>()(() => ({ photos: [] }));

export function deletePendingPhoto(image: PickedImage): void {
  usePendingPhotoStore.setState(({ photos }) => ({
    photos: photos.filter((photo) => photo.image !== image),
  }));
}

export function upsertPendingPhoto(pendingPhoto: PendingPhoto): void {
  usePendingPhotoStore.setState(({ photos }) => ({
    photos: [...photos.filter((photo) => photo.image !== pendingPhoto.image), pendingPhoto],
  }));
}

/** Returns how many photos of a station are being saved. */
export function useSavingPhotoCount(stationId: string): number {
  return usePendingPhotoStore(
    ({ photos }) => photos.filter((photo) => photo.stationId === stationId && !photo.error).length,
  );
}
