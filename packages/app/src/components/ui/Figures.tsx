import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { Text } from "./Text";

export interface Figure {
  label: string;
  value: string;
}

/** Labelled values in a row that wraps when the screen is narrow or the text is large. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label} ${value}`} style={styles.figure}>
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
          <Text variant="number" weight="bold">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.sm },
  figure: { flexGrow: 1, maxWidth: "100%" },
});
