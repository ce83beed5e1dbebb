import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Also called for the selected option, so that the caller can clear it. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.track,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            hitSlop={{ top: SPACE.xs, bottom: SPACE.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? "onSurface" : "onSurfaceVariant"}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderWidth: 1, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 40,
    minHeight: MIN_TOUCH_SIZE - SPACE.sm,
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.small,
  },
  selected: { boxShadow: "0px 1px 3px rgba(15, 23, 42, 0.18)" },
  label: { textAlign: "center" },
});
