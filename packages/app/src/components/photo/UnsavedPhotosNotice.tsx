import { formatCount } from "@pendage/shared";
import type { ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import { addPhoto } from "../../services/addPhotos";
import { usePendingPhotoStore } from "../../stores/pendingPhotoStore";
import { Notice } from "../ui";

/** Says why photos of a station could not be written, and offers to write them again. */
export function UnsavedPhotosNotice({ stationId }: { stationId: string }): ReactElement | null {
  const services = useServices();
  const pendingPhotos = usePendingPhotoStore((state) => state.photos);
  const failedPhotos = pendingPhotos.filter(
    (photo) => photo.stationId === stationId && photo.error,
  );
  const error = failedPhotos[0]?.error;
  if (!error) return null;

  function retryPhotos(): void {
    for (const { image } of failedPhotos) void addPhoto(services, stationId, image);
  }

  return (
    <Notice
      tone="error"
      message={`${formatCount(failedPhotos.length, "photo")} waiting. ${error}`}
      action={{ label: "Retry", onPress: retryPhotos }}
    />
  );
}
