import { useState, type ReactElement } from "react";
import { findPhoto } from "../../../db/photoRepository";
import { useQuery } from "../../../hooks/useQuery";
import { MissingRecordScreen } from "../../ui";
import { DarkThemeScope } from "../DarkThemeScope";
import { PhotoViewer } from "./PhotoViewer";

/** Opens the photos of a station at `photoId`. */
export function PhotoViewerScreen({ photoId }: { photoId: string }): ReactElement {
  // Kept from the first render: the viewer stays open on the others if this photo is deleted.
  const [stationId] = useState(useQuery(findPhoto, photoId)?.stationId);
  if (!stationId) return <MissingRecordScreen noun="photo" />;
  return (
    <DarkThemeScope>
      <PhotoViewer stationId={stationId} initialPhotoId={photoId} />
    </DarkThemeScope>
  );
}
