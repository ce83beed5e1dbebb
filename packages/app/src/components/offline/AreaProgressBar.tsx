import type { AreaGroup } from "@pendage/map";
import { formatInteger } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, useAppTheme } from "../../theme";
import { LAYOUT, Text } from "../ui";

export function AreaProgressBar({ group }: { group: AreaGroup }): ReactElement {
  const { colors } = useAppTheme();
  const isStopped = group.status === "partial" || group.status === "failed";
  const percent = Math.floor((100 * group.storedTileCount) / group.tileCount);
  return (
    <View style={LAYOUT.row}>
      <View
        accessible
        role="progressbar"
        accessibilityLabel={`Download of ${group.name}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.outlineVariant }]}
      >
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, backgroundColor: isStopped ? colors.warning : colors.primary },
          ]}
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant" style={styles.count}>
        {formatInteger(group.storedTileCount)} of {formatInteger(group.tileCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
  count: { fontVariant: ["tabular-nums"] },
});
