import type { Photo } from "@pendage/shared";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../providers/ServicesContext";
import { SPACE, useAppTheme } from "../../theme";
import { Icon, LAYOUT, Text } from "../ui";

const MESSAGE_PROPS = { maxFontSizeMultiplier: 1.2, style: LAYOUT.centeredText };

interface PhotoImageProps {
  photo: Pick<Photo, "filePath" | "thumbnailPath">;
  /** Lists use "thumbnail", which never decodes the original. */
  resolution: "thumbnail" | "original";
}

/** Fills its parent with a photo, or with a placeholder when the file is missing or unreadable. */
export function PhotoImage({ photo, resolution }: PhotoImageProps): ReactElement {
  const { fileStore } = useServices();
  const { colors } = useAppTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isOriginal = resolution === "original";
  const thumbnailUri = fileStore.getUri(photo.thumbnailPath);
  const uri = isOriginal ? fileStore.getUri(photo.filePath) : thumbnailUri;

  if (failedUri === uri) {
    return (
      <View
        style={[StyleSheet.absoluteFill, styles.placeholder, { backgroundColor: colors.surface }]}
      >
        <Icon name="image-outline" size={isOriginal ? 48 : 22} color="onSurfaceVariant" />
        <Text
          variant={isOriginal ? "strong" : "badge"}
          color={isOriginal ? "onSurface" : "onSurfaceVariant"}
          {...MESSAGE_PROPS}
        >
          {isOriginal ? "This image cannot be opened" : "File missing"}
        </Text>
        {isOriginal && (
          <Text variant="caption" color="onSurfaceVariant" {...MESSAGE_PROPS}>
            Its file is missing or damaged. Restoring a backup that holds it brings it back.
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      testID={`photo-${resolution}`}
      source={{ uri }}
      placeholder={isOriginal ? { uri: thumbnailUri } : undefined}
      placeholderContentFit="cover"
      // Pinch zoom needs every pixel of the original, not the size of the view.
      allowDownscaling={!isOriginal}
      cachePolicy={isOriginal ? "none" : "memory"}
      onError={() => setFailedUri(uri)}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "center", gap: SPACE.xs, padding: SPACE.sm },
});
