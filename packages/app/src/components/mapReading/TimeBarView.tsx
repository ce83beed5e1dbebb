import { buildTimeBar } from "@pendage/map";
import { formatInteger, type AgeRange } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, useAppTheme } from "../../theme";
import { Text } from "../ui";

const BAR_HEIGHT = 14;
const MARKER_OVERHANG = 4;

/** Marks `range` on a bar of geological time in the chart's colours. */
export function TimeBarView({ range }: { range: AgeRange }): ReactElement {
  const { colors } = useAppTheme();
  const { units, startMa, startFraction, endFraction } = buildTimeBar(range);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Time bar: from ${range.startMa} to ${range.endMa} million years ago`}
      style={styles.container}
    >
      <View>
        <View style={styles.bar}>
          {units.map((unit) => (
            <View
              key={unit.id}
              style={{ flex: unit.startMa - unit.endMa, backgroundColor: unit.colorHex }}
            />
          ))}
        </View>
        <View
          style={[
            styles.marker,
            {
              left: `${100 * startFraction}%`,
              right: `${100 * (1 - endFraction)}%`,
              borderColor: colors.onSurface,
            },
          ]}
        />
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="onSurfaceVariant">
          {formatInteger(startMa)} Ma
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          Today
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, paddingTop: MARKER_OVERHANG },
  bar: { flexDirection: "row", height: BAR_HEIGHT, borderRadius: SPACE.xs, overflow: "hidden" },
  // The negative margin puts the outline around the range, so that a short one stays visible.
  marker: {
    position: "absolute",
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    marginHorizontal: -MARKER_OVERHANG,
    borderWidth: 2,
    borderRadius: SPACE.xs,
  },
  labels: { flexDirection: "row", justifyContent: "space-between" },
});
