import { CHART_ATTRIBUTION } from "@pendage/shared";
import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import { Text } from "../ui";

interface ChartListProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolls chart rows, and ends with the credit that the licence of the chart requires. */
export function ChartList({ children, ref }: ChartListProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children}
      <Text variant="badge" weight="regular" color="onSurfaceVariant" style={styles.credit}>
        {CHART_ATTRIBUTION}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, padding: SPACE.lg, paddingTop: SPACE.xs },
  credit: { marginTop: SPACE.md },
});
