import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, useAppTheme } from "../../theme";
import { Badge, Card, LAYOUT, Text } from "../ui";

interface ChecklistProgressProps {
  checkedCount: number;
  itemCount: number;
}

export function ChecklistProgress({
  checkedCount,
  itemCount,
}: ChecklistProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const remainingCount = itemCount - checkedCount;

  return (
    <Card>
      <View style={LAYOUT.wrappingRow}>
        <Text variant="header" aria-live="polite" style={LAYOUT.grow}>
          {`${checkedCount} of ${itemCount} packed`}
        </Text>
        {remainingCount === 0 ? (
          <Badge tone="success" icon="checkmark" label="Ready for the field" />
        ) : (
          <Badge label={`${remainingCount} to go`} />
        )}
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View
          style={{ width: `${(100 * checkedCount) / itemCount}%`, backgroundColor: colors.primary }}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
});
