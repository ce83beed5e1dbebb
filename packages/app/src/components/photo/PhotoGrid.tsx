import type { Photo } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { ScaleBadge } from "../recognition/ScaleBadge";
import { Touchable } from "../ui";
import { formatPhotoTitle } from "./photoLabels";
import { PhotoThumbnail } from "./PhotoThumbnail";

interface PhotoGridProps {
  photos: readonly Photo[];
  /** The number of spinner tiles after the photos. */
  savingCount: number;
}

export function PhotoGrid({ photos, savingCount }: PhotoGridProps): ReactElement {
  const { colors } = useAppTheme();
  const tileStyle = [
    styles.tile,
    { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
  ];
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            accessibilityLabel={[formatPhotoTitle(photo, index, photos.length), photo.caption]
              .filter(Boolean)
              .join(", ")}
            onPress={() => router.push(`/photo/${photo.id}`)}
            style={tileStyle}
          >
            <PhotoThumbnail photo={photo} />
          </Touchable>
          <View style={styles.badge} pointerEvents="box-none">
            <ScaleBadge photo={photo} />
          </View>
        </View>
      ))}
      {Array.from({ length: savingCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={tileStyle}>
            <ActivityIndicator accessibilityLabel="Saving photo" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { width: "33.33%", padding: SPACE.xs },
  tile: {
    aspectRatio: 1,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  badge: {
    position: "absolute",
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: "row",
  },
});
