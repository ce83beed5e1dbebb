import { selectTextColor } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { Card, Icon, LAYOUT, Text, Touchable } from "../ui";

interface RockTileProps {
  label: string;
  /** Undefined until the user chooses. */
  value: string | undefined;
  caption: string;
  /** A chart colour that fills the tile. */
  colorHex?: string;
  onPress: () => void;
}

/** A chosen value that opens its picker. */
export function RockTile({
  label,
  value,
  caption,
  colorHex,
  onPress,
}: RockTileProps): ReactElement {
  const textColorHex = colorHex && selectTextColor(colorHex);
  const textStyle = textColorHex ? { color: textColorHex } : undefined;
  const fillStyle = colorHex ? { backgroundColor: colorHex, borderColor: colorHex } : undefined;

  return (
    <Touchable
      accessibilityLabel={
        value ? `${label}: ${value}, ${caption}` : `Choose ${label.toLowerCase()}`
      }
      onPress={onPress}
      style={styles.tile}
    >
      <Card style={[styles.card, fillStyle]}>
        <View style={LAYOUT.row}>
          <Text variant="caption" color="onSurfaceVariant" style={[LAYOUT.grow, textStyle]}>
            {label}
          </Text>
          <Icon name="chevron-forward" size={16} color="onSurfaceVariant" colorHex={textColorHex} />
        </View>
        <Text variant="header" color={value ? "onSurface" : "primary"} style={textStyle}>
          {value ?? "Choose"}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" style={textStyle}>
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a row, and stack when a name such as "Paleoproterozoic" needs more than half.
  tile: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
  card: { flexGrow: 1, gap: SPACE.xs / 2 },
});
