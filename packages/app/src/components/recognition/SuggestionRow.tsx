import type { AiLabel, SpecimenCategory } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACE } from "../../theme";
import { Badge, Button, Chip, IconButton, LAYOUT, Text } from "../ui";

const ACCEPTED_LABELS: Record<SpecimenCategory, string> = {
  rock: "Set as rock type",
  mineral: "Added to minerals",
  fossil: "Added to fossils",
};

interface SuggestionRowProps {
  suggestion: AiLabel;
  onAnswer: (decision: AiLabel["decision"]) => void;
}

export function SuggestionRow({ suggestion, onAnswer }: SuggestionRowProps): ReactElement {
  const { label, category, decision } = suggestion;
  const isRejected = decision === "rejected";
  return (
    <View style={[LAYOUT.wrappingRow, styles.row]}>
      <Text
        variant="strong"
        color={isRejected ? "onSurfaceVariant" : "onSurface"}
        style={[LAYOUT.grow, isRejected && styles.rejected]}
      >
        {label}
      </Text>
      {decision === null && (
        <View style={LAYOUT.row}>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            accessibilityLabel={`Reject ${label}`}
            onPress={() => onAnswer("rejected")}
          />
          <Chip
            icon="checkmark"
            label="Accept"
            accessibilityLabel={`Accept ${label}`}
            onPress={() => onAnswer("accepted")}
          />
        </View>
      )}
      {decision === "accepted" && (
        <Badge tone="success" icon="checkmark-circle" label={ACCEPTED_LABELS[category]} />
      )}
      {isRejected && (
        <Button
          variant="link"
          label="Undo"
          accessibilityLabel={`Undo rejecting ${label}`}
          onPress={() => onAnswer(null)}
        />
      )}
    </View>
  );
}

// The buttons wrap under a long name, so that large text never splits a word.
const styles = StyleSheet.create({
  row: {
    alignContent: "center",
    justifyContent: "flex-end",
    rowGap: 0,
    minHeight: MIN_TOUCH_SIZE + SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  rejected: { textDecorationLine: "line-through" },
});
