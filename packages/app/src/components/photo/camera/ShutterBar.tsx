import type { Photo } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { RADIUS, useAppTheme } from "../../../theme";
import { Button, navigateBack, Touchable } from "../../ui";
import { PhotoThumbnail } from "../PhotoThumbnail";

interface ShutterBarProps {
  lastPhoto: Photo | null;
  isSaving: boolean;
  isShutterDisabled: boolean;
  onShutterPress: () => void;
}

export function ShutterBar({ lastPhoto, isSaving, ...props }: ShutterBarProps): ReactElement {
  const { colors } = useAppTheme();
  const tileStyle = [styles.tile, { backgroundColor: colors.surfaceVariant }];
  return (
    <>
      <View style={styles.side}>
        {lastPhoto && !isSaving ? (
          <Touchable
            accessibilityLabel="Open last photo"
            onPress={() => router.push(`/photo/${lastPhoto.id}`)}
            style={tileStyle}
          >
            <PhotoThumbnail key={lastPhoto.id} photo={lastPhoto} />
          </Touchable>
        ) : (
          <View style={tileStyle}>
            {isSaving && <ActivityIndicator accessibilityLabel="Saving photo" />}
          </View>
        )}
      </View>
      <Touchable
        accessibilityLabel="Shutter"
        disabled={props.isShutterDisabled}
        onPress={props.onShutterPress}
        style={[styles.shutterRing, { borderColor: colors.onSurface }]}
      >
        <View style={[styles.shutterDisc, { backgroundColor: colors.onSurface }]} />
      </Touchable>
      <View style={[styles.side, styles.trailingSide]}>
        <Button variant="secondary" label="Done" onPress={navigateBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, justifyContent: "center" },
  trailingSide: { alignItems: "flex-end" },
  tile: {
    width: 56,
    height: 56,
    justifyContent: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  shutterRing: { width: 76, height: 76, padding: 4, borderWidth: 3, borderRadius: RADIUS.pill },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill },
});
