import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  floating: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "surfaceVariant", foreground: "onSurface" },
  destructive: { background: "error", foreground: "onError" },
  link: { background: null, foreground: "primary" },
  destructiveLink: { background: null, foreground: "error" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers when `label` alone is ambiguous, such as "Edit". */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.base,
        background ? [styles.filled, { backgroundColor: colors[background] }] : styles.link,
        variant === "floating" && styles.floating,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={background ? 22 : 18} color={foreground} />}
      <Text
        variant={background ? "strong" : "label"}
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  filled: {
    minHeight: 52,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, gap: SPACE.xs },
  floating: {
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
