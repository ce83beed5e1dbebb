import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** Secondary text on the right, such as the notation of the list below. */
  note?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "accessibilityLabel">;
  children?: ReactNode;
}

/** A small uppercase label, an optional action on its right, and the content under them. */
export function Section({ title, note, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" color="onSurfaceVariant" style={styles.title}>
          {title.toUpperCase().replace("HCL", "HCl")}
        </Text>
        {note && (
          <Text variant="badge" weight="medium" color="onSurfaceVariant" style={styles.note}>
            {note}
          </Text>
        )}
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  header: { flexDirection: "row", alignItems: "center", minHeight: 24, gap: SPACE.md },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1, textAlign: "right" },
  // The negative margin keeps a full-height touch target without making the header taller.
  action: { marginVertical: -SPACE.md, justifyContent: "flex-end" },
});
