import type { Photo } from "@pendage/shared";
import { format } from "date-fns";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { deletePhoto, listStationPhotos } from "../../../db/photoRepository";
import { useDeleteWithFiles } from "../../../hooks/useDeleteWithFiles";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { useQuery } from "../../../hooks/useQuery";
import { SPACE, useAppTheme } from "../../../theme";
import { ConfirmSheet, Header, IconButton, LAYOUT, navigateBack } from "../../ui";
import { formatPhotoTitle } from "../photoLabels";
import { PhotoPager } from "./PhotoPager";
import { PhotoPanel } from "./PhotoPanel";

interface PhotoViewerProps {
  stationId: string;
  initialPhotoId: string;
}

export function PhotoViewer({ stationId, initialPhotoId }: PhotoViewerProps): ReactElement {
  const deleteWithFiles = useDeleteWithFiles();
  const { colors } = useAppTheme();
  const photos = useQuery(listStationPhotos, stationId);
  const [pagerSize, onPagerLayout] = useLayoutSize();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [showsSketch, setShowsSketch] = useState(true);
  const [showsControls, setShowsControls] = useState(true);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const screenStyle = [LAYOUT.fill, { backgroundColor: colors.background }];

  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  if (!photo) {
    return (
      <View style={screenStyle}>
        <Header title="No photos" />
      </View>
    );
  }
  const index = photos.indexOf(photo);

  function selectIndex(nextIndex: number): void {
    const nextPhoto = photos[nextIndex];
    if (nextPhoto) setPhotoId(nextPhoto.id);
  }

  function deleteCurrentPhoto(currentPhoto: Photo): void {
    setIsConfirmingDelete(false);
    if (!deleteWithFiles((database) => deletePhoto(database, currentPhoto))) return;
    if (photos.length === 1) navigateBack();
    else selectIndex(index === photos.length - 1 ? index - 1 : index + 1);
  }

  return (
    <View style={screenStyle}>
      {showsControls && (
        <Header
          title={formatPhotoTitle(photo, index, photos.length)}
          subtitle={format(new Date(photo.takenAt), "d MMM yyyy, HH:mm")}
          actions={
            <IconButton
              icon="trash-outline"
              accessibilityLabel={`Delete ${photo.kind}`}
              onPress={() => setIsConfirmingDelete(true)}
            />
          }
        />
      )}
      <View testID="photo-pager" onLayout={onPagerLayout} style={styles.pager}>
        {pagerSize && (
          <PhotoPager
            photos={photos}
            currentPhoto={photo}
            size={pagerSize}
            showsSketch={showsSketch}
            onIndexChange={selectIndex}
            onTap={() => setShowsControls(!showsControls)}
          />
        )}
        {showsControls && index > 0 && (
          <IconButton
            variant="floating"
            icon="chevron-back"
            accessibilityLabel="Previous photo"
            onPress={() => selectIndex(index - 1)}
            style={[styles.stepButton, { left: SPACE.sm }]}
          />
        )}
        {showsControls && index < photos.length - 1 && (
          <IconButton
            variant="floating"
            icon="chevron-forward"
            accessibilityLabel="Next photo"
            onPress={() => selectIndex(index + 1)}
            style={[styles.stepButton, { right: SPACE.sm }]}
          />
        )}
      </View>
      {showsControls && (
        <PhotoPanel
          key={photo.id}
          photo={photo}
          showsSketch={showsSketch}
          onShowsSketchChange={setShowsSketch}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={`Delete this ${photo.kind}?`}
          message="It is removed from this phone, with its caption and annotations. This cannot be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteCurrentPhoto(photo)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, justifyContent: "center" },
  stepButton: { position: "absolute", opacity: 0.85 },
});
