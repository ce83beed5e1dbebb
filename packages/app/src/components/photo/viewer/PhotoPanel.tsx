import type { Photo } from "@pendage/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnotation } from "../../../hooks/useAnnotation";
import { useServices } from "../../../providers/ServicesContext";
import { sharePhoto } from "../../../services/sharePhoto";
import { showToast } from "../../../stores/toastStore";
import { SPACE, useAppTheme } from "../../../theme";
import { PhotoSuggestions } from "../../recognition/PhotoSuggestions";
import { Button, IconButton, LAYOUT, Notice } from "../../ui";
import { CaptionField } from "./CaptionField";
import { ShareSketchSheet } from "./ShareSketchSheet";

interface PhotoPanelProps {
  photo: Photo;
  showsSketch: boolean;
  onShowsSketchChange: (showsSketch: boolean) => void;
}

/** The caption, the suggestions and the actions under the photo in the viewer. */
export function PhotoPanel({
  photo,
  showsSketch,
  onShowsSketchChange,
}: PhotoPanelProps): ReactElement {
  const services = useServices();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { status, shapes } = useAnnotation(photo);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const isPhoto = photo.kind === "photo";

  function startSharing(): void {
    if (shapes.length > 0 && (showsSketch || !isPhoto)) return setIsShareSheetOpen(true);
    sharePhoto(services, photo).catch((error: unknown) => {
      console.warn("Photo was not shared", error);
      showToast("The photo could not be shared. Its file is missing, or the phone is full.");
    });
  }

  function openEditor(): void {
    onShowsSketchChange(true);
    router.push(`/photo/${photo.id}/annotate`);
  }

  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.panel, colorStyle, { paddingBottom: insets.bottom + SPACE.md }]}>
      <ScrollView contentContainerStyle={styles.details}>
        <CaptionField photo={photo} />
        {status === "unreadable" && (
          <Notice
            tone="warning"
            message="The sketch cannot be shown: its file is missing or damaged."
          />
        )}
        {isPhoto && <PhotoSuggestions photoId={photo.id} />}
      </ScrollView>
      <View style={[LAYOUT.row, styles.actions]}>
        <Button label="Annotate" icon="pencil-outline" onPress={openEditor} style={LAYOUT.fill} />
        {isPhoto && shapes.length > 0 && (
          <IconButton
            variant="filled"
            icon={showsSketch ? "eye-outline" : "eye-off-outline"}
            accessibilityLabel={showsSketch ? "Hide sketch" : "Show sketch"}
            onPress={() => onShowsSketchChange(!showsSketch)}
          />
        )}
        <IconButton
          variant="filled"
          icon="share-outline"
          accessibilityLabel="Share"
          isDisabled={status === "loading"}
          onPress={startSharing}
        />
      </View>
      {isShareSheetOpen && (
        <ShareSketchSheet
          photo={photo}
          shapes={shapes}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: "44%", borderTopWidth: 1 },
  details: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  actions: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
