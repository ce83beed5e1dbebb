import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import type { StyleProp, TextInputProps, ViewStyle } from "react-native";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  /** The accessibility label, also drawn above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  /** A unit such as "°" or "m". */
  suffix?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  suffix,
  trailing,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  const borderColor = error ? colors.error : restingBorderColor;
  const message = error ?? hint;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="caption" color="onSurfaceVariant" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface },
            style,
          ]}
        />
        {suffix ? <Text color="onSurfaceVariant">{suffix}</Text> : null}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {message ? (
        <Text variant="caption" color={error ? "error" : "onSurfaceVariant"} aria-live="polite">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            color="onSurfaceVariant"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.md, lineHeight: 22, textAlignVertical: "top" },
  trailing: { marginRight: -SPACE.md },
});
