import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** A pill 38 points high inside a 48-point touch target. */
export function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, icon, trailingIcon } = props;
  const { colors } = useAppTheme();
  const color = isSelected ? "onPrimaryContainer" : "onSurface";
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-selected={isSelected}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, colorStyle]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {props.leading}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** Keeps one line that scrolls to the screen edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({ children, isScrollable = false }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrappingGroup}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 38,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  wrappingGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
