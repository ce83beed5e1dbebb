import { getLabelKey, listDistinctLabels, searchLabels } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACE } from "../../theme";
import { Chip, ChipGroup, Text, TextField, type TextFieldProps } from "../ui";

const MAX_SUGGESTION_COUNT = 20;

interface SuggestionFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** In order of preference. They may repeat. */
  suggestions: readonly string[];
}

/** A free text field above one row of the suggestions that match it. The row keeps its height. */
export function SuggestionField({
  suggestions,
  ...fieldProps
}: SuggestionFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  const matches = searchLabels(listDistinctLabels(suggestions), value).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  return (
    <View style={styles.field}>
      <TextField autoCorrect={false} {...fieldProps} />
      {matches.length > 0 ? (
        // The key returns the row to its start when the text changes.
        <ChipGroup key={value} isScrollable>
          {matches.map((label) => {
            const isSelected = getLabelKey(label) === getLabelKey(value);
            return (
              <Chip
                key={label}
                label={label}
                isSelected={isSelected}
                onPress={() => onChangeText(isSelected ? "" : label)}
              />
            );
          })}
        </ChipGroup>
      ) : (
        <View style={styles.noMatch}>
          <Text variant="caption" color="onSurfaceVariant">
            Not in the list. It will be saved as you typed it.
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  noMatch: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
