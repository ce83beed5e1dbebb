import { formatInteger, type Photo } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { PhotoImage } from "../photo/PhotoImage";
import { LAYOUT, Section, SelectionMark, Text, Touchable } from "../ui";
import { UPLOAD_MAX_SIDE } from "./useAssistantRequest";

const TILE_SIZE = 88;

interface PhotoSelectorProps {
  photos: Photo[];
  photoId: string | null;
  isDisabled: boolean;
  onChange: (photoId: string | null) => void;
}

/** Selects at most one photo. */
export function PhotoSelector({
  photos,
  photoId,
  isDisabled,
  onChange,
}: PhotoSelectorProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Section title="Photo" note="Optional, one at most">
      <View style={LAYOUT.wrappingRow}>
        {photos.map((photo, index) => {
          const isSelected = photo.id === photoId;
          return (
            <Touchable
              key={photo.id}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={`Send photo ${index + 1}`}
              disabled={isDisabled}
              onPress={() => onChange(isSelected ? null : photo.id)}
              style={[
                styles.tile,
                { borderColor: isSelected ? colors.primary : colors.outlineVariant },
              ]}
            >
              <PhotoImage photo={photo} resolution="thumbnail" />
              <View style={[styles.mark, { backgroundColor: colors.surface }]}>
                <SelectionMark isSelected={isSelected} />
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        Reduced to {formatInteger(UPLOAD_MAX_SIDE)} pixels, without its position, date or sketch.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  mark: { position: "absolute", top: SPACE.xs, right: SPACE.xs, borderRadius: RADIUS.pill },
});
