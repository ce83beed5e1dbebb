import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { Illustration, type IllustrationName } from "./Illustration";
import { LAYOUT } from "./layout";
import { Text } from "./Text";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The action that leads on. */
  children?: ReactNode;
}

/** The empty, denied or failed state of a screen: a drawing, one sentence and one action. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="title" style={LAYOUT.centeredText}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={[LAYOUT.centeredText, styles.message]}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  message: { maxWidth: 320 },
  actions: { gap: SPACE.xs, marginTop: SPACE.lg, minWidth: 200, maxWidth: "100%" },
});
