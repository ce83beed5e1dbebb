import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useAppTheme, type Palette } from "../../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  /** Overrides `color`, for an icon on a chart colour or a photo. */
  colorHex?: string;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = "onSurface", colorHex }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colorHex ?? colors[color]} aria-hidden />;
}
