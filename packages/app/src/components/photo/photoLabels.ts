import type { Photo } from "@pendage/shared";

export const PHOTO_KIND_LABELS: Record<Photo["kind"], string> = {
  photo: "Photo",
  sketch: "Sketch",
};

/** Formats the kind and the position of a photo in its station: "Photo 2 of 5". */
export function formatPhotoTitle(photo: Pick<Photo, "kind">, index: number, count: number): string {
  return `${PHOTO_KIND_LABELS[photo.kind]} ${index + 1} of ${count}`;
}
