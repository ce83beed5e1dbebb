import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";
import type { MD3Theme } from "react-native-paper";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";
import { FONT_FAMILY } from "./typography";

export type AppTheme = MD3Theme & { colors: Palette };

/** Assigns every Paper colour role and elevation level from `palette`. */
function buildTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { surface, primary, onPrimary, primaryContainer, onPrimaryContainer } = palette;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.medium, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      ...palette,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onBackground: palette.onSurface,
      onErrorContainer: palette.error,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.outline,
      shadow: "#000000",
      scrim: "#000000",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
