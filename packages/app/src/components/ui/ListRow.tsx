import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn in a tinted square. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron or the selection mark; null shows nothing. It must not be a control. */
  trailing?: ReactNode;
  /** Shown under the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  /** When set, the row is a radio button, or a checkbox if `isMultiple`. */
  isSelected?: boolean;
  isMultiple?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="outline" />
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, onPress, isSelected } = props;
  const { colors } = useAppTheme();
  const color = props.isDestructive ? "error" : "onSurface";
  const defaultTrailing =
    isSelected === undefined ? (
      onPress && <Icon name="chevron-forward" size={20} color="onSurfaceVariant" />
    ) : (
      <SelectionMark isSelected={isSelected} />
    );

  const content = (
    <>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors.surfaceVariant }]}>
          <Icon name={icon} size={20} color={color} />
        </View>
      )}
      {props.leading}
      <View style={styles.text}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </View>
      {props.trailing === undefined ? defaultTrailing : props.trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const selectionRole = props.isMultiple ? "checkbox" : "radio";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : selectionRole}
      aria-checked={isSelected}
      accessibilityLabel={props.accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  iconTile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.small,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
});
