import type { Photo } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { updatePhoto } from "../../db/photoRepository";
import { useWrite } from "../../hooks/useWrite";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, LAYOUT, Text, Touchable } from "../ui";

/** Extends the 24-point pill to a 48-point touch target. */
const HIT_SLOP = { top: SPACE.md, bottom: SPACE.md };

interface ScaleBadgeProps {
  photo: Pick<Photo, "id" | "hasScale" | "isScaleWarningDismissed">;
}

/** Shown only after a check that found no scale, until the user dismisses it. */
export function ScaleBadge({ photo }: ScaleBadgeProps): ReactElement | null {
  const { colors } = useAppTheme();
  const write = useWrite();
  if (photo.hasScale !== false || photo.isScaleWarningDismissed) return null;
  return (
    <Touchable
      accessibilityLabel="No scale, dismiss"
      hitSlop={HIT_SLOP}
      onPress={() =>
        write((database) => updatePhoto(database, photo.id, { isScaleWarningDismissed: true }))
      }
      style={[styles.pill, { backgroundColor: colors.warningContainer }]}
    >
      <Text variant="badge" color="warning" maxFontSizeMultiplier={1.2} style={LAYOUT.shrink}>
        No scale
      </Text>
      <Icon name="close" size={12} color="warning" />
    </Touchable>
  );
}

// Narrower than Badge, so that it fits a thumbnail on a 320-point screen.
const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 1,
    padding: SPACE.xs,
    paddingLeft: 6,
    borderRadius: RADIUS.small,
  },
});
