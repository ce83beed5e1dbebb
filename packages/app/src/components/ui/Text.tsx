import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import {
  FONT_FAMILY,
  TEXT_STYLES,
  useAppTheme,
  type FontWeight,
  type Palette,
  type TextVariant,
} from "../../theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  weight?: FontWeight;
}

export function Text({
  variant = "body",
  color = "onSurface",
  weight,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILY[weight] },
        style,
      ]}
    />
  );
}
