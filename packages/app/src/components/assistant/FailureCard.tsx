import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, useAppTheme } from "../../theme";
import { Card, Icon, LAYOUT, Text } from "../ui";
import type { FailureMessage } from "./assistantMessages";

interface FailureCardProps {
  failure: FailureMessage;
  children?: ReactNode;
}

export function FailureCard({ failure, children }: FailureCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.error }]}>
      <View role="alert" aria-live="polite" style={LAYOUT.row}>
        <Icon name="alert-circle-outline" color="error" />
        <Text variant="strong" color="error" style={LAYOUT.fill}>
          {failure.title}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{failure.message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
