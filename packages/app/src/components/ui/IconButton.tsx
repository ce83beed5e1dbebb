import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, useAppTheme, type Palette } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "filled" sits beside a Button; "floating" is the round button above the map. */
  variant?: "plain" | "filled" | "floating";
  color?: keyof Palette;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.base,
        variant === "filled" && [styles.filled, { backgroundColor: colors.surfaceVariant }],
        variant === "floating" && [styles.floating, { backgroundColor: colors.surface }],
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { width: 52, height: 52, borderRadius: RADIUS.card },
  floating: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
