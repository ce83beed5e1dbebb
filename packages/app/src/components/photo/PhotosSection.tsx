import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { listStationPhotos } from "../../db/photoRepository";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import { importPhotos } from "../../services/addPhotos";
import { storeSketchPage } from "../../services/storePhoto";
import { describeWriteError } from "../../services/writeNotebook";
import { useSavingPhotoCount } from "../../stores/pendingPhotoStore";
import { showToast } from "../../stores/toastStore";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, LAYOUT, Section, Text, Touchable, type IconName } from "../ui";
import { PhotoGrid } from "./PhotoGrid";
import { UnsavedPhotosNotice } from "./UnsavedPhotosNotice";

interface SourceButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function SourceButton({ icon, label, isDisabled, ...props }: SourceButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable {...props} disabled={isDisabled} style={[styles.sourceButton, colorStyle]}>
      <Icon name={icon} color="primary" />
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotosSection({ stationId }: { stationId: string }): ReactElement {
  const services = useServices();
  const photos = useQuery(listStationPhotos, stationId);
  const savingCount = useSavingPhotoCount(stationId);
  const [isOpeningSketch, setIsOpeningSketch] = useState(false);

  async function openNewSketch(): Promise<void> {
    setIsOpeningSketch(true);
    try {
      const page = await storeSketchPage(services, stationId);
      router.push(`/photo/${page.id}/annotate`);
    } catch (error) {
      showToast(describeWriteError(error));
    } finally {
      setIsOpeningSketch(false);
    }
  }

  return (
    <Section title={photos.length > 0 ? `Photos · ${photos.length}` : "Photos"}>
      {photos.length + savingCount > 0 && <PhotoGrid photos={photos} savingCount={savingCount} />}
      <UnsavedPhotosNotice stationId={stationId} />
      <View style={LAYOUT.columns}>
        <SourceButton
          icon="camera-outline"
          label="Camera"
          accessibilityLabel="Open camera"
          onPress={() => router.push(`/station/${stationId}/camera`)}
        />
        <SourceButton
          icon="images-outline"
          label="Import"
          accessibilityLabel="Import photos"
          onPress={() => void importPhotos(services, stationId)}
        />
        <SourceButton
          icon="pencil-outline"
          label="Sketch"
          accessibilityLabel="New sketch"
          isDisabled={isOpeningSketch}
          onPress={() => void openNewSketch()}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  sourceButton: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
