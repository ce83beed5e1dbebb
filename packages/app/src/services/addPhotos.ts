import { deletePendingPhoto, upsertPendingPhoto } from "../stores/pendingPhotoStore";
import { showToast } from "../stores/toastStore";
import { enqueuePhotoAnalysis } from "./photoAnalysis";
import { deleteOrphanFiles } from "./photoFiles";
import type { PickedImage } from "./PhotoPicker";
import type { Services } from "./Services";
import { storePhoto, UnreadableImageError } from "./storePhoto";
import { describeWriteError } from "./writeNotebook";

/** Below this, a failed conversion is blamed on storage: the encoder writes a temporary file. */
const MIN_FREE_BYTE_COUNT = 20e6;

/** Stores `image` and queues its analysis. After a failed write it stays pending, for a retry. */
export async function addPhoto(
  services: Services,
  stationId: string,
  image: PickedImage,
): Promise<void> {
  upsertPendingPhoto({ stationId, image, error: null });
  try {
    const photo = await storePhoto(services, stationId, image);
    enqueuePhotoAnalysis(services, photo.id);
  } catch (error) {
    console.warn("Photo was not stored", error);
    await deleteOrphanFiles(services);
    const isUnreadable =
      error instanceof UnreadableImageError &&
      (await services.fileStore.getFreeByteCount()) > MIN_FREE_BYTE_COUNT;
    if (!isUnreadable) {
      upsertPendingPhoto({ stationId, image, error: describeWriteError(error) });
      return;
    }
    showToast("One image could not be read, so it was not added.");
  }
  deletePendingPhoto(image);
  services.imageProcessor.deleteCachedImage(image.uri);
}

/** Opens the system picker and adds the chosen images to a station. */
export async function importPhotos(services: Services, stationId: string): Promise<void> {
  const images = await services.photoPicker.pickImages().catch((error: unknown) => {
    console.warn("Photo picker failed", error);
    showToast("The photos could not be imported. If they are in the cloud, connect and try again.");
    return [];
  });
  await Promise.all(images.map((image) => addPhoto(services, stationId, image)));
}
