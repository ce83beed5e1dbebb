import { formatExportBaseName, type Photo } from "@pendage/shared";
import { findStation } from "../db/stationRepository";
import { enqueuePhotoTask, PHOTO_DIRECTORY } from "./photoFiles";
import type { Services } from "./Services";

export const MAX_COMPOSITE_SIDE = 2048;

/**
 * Shares a copy of `photo` named after its station and date. `compositePng`, the photo with its
 * sketch drawn on it, replaces the original when given.
 *
 * The receiving app may read the copy after the share sheet closes, so it is not deleted here. No
 * row references it, and the next `deleteOrphanFiles` removes it.
 */
export async function sharePhoto(
  { notebook, fileStore, imageProcessor, sharing }: Services,
  photo: Photo,
  compositePng?: Uint8Array,
): Promise<void> {
  const stationCode = findStation(notebook.database, photo.stationId)?.code ?? "";
  const baseName = formatExportBaseName(`${stationCode} ${photo.kind}`, new Date(photo.takenAt));
  const copyPath = `${PHOTO_DIRECTORY}/shared/${baseName}.jpg`;

  await enqueuePhotoTask(async () => {
    if (!compositePng) return fileStore.importFile(fileStore.getUri(photo.filePath), copyPath);
    const pngPath = `${PHOTO_DIRECTORY}/shared/composite.png`;
    await fileStore.writeFile(pngPath, compositePng);
    const resize = { maxSide: MAX_COMPOSITE_SIDE };
    const { bytes } = await imageProcessor.encodeJpeg(fileStore.getUri(pngPath), resize);
    await fileStore.writeFile(copyPath, bytes);
    await fileStore.deletePath(pngPath);
  });
  await sharing.shareFile(copyPath, "image/jpeg");
}
