import type { TextStyle } from "react-native";

export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILY;

function defineTextStyle(weight: FontWeight, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight };
}

/** Inter's tabular feature also widens the hyphen, so only styles that show numbers enable it. */
const TABULAR_NUMBERS: TextStyle = { fontVariant: ["tabular-nums"] };

export const TEXT_STYLES = {
  reading: { ...defineTextStyle("bold", 42, 48), ...TABULAR_NUMBERS, letterSpacing: -1 },
  display: { ...defineTextStyle("bold", 28, 34), letterSpacing: -0.6 },
  title: { ...defineTextStyle("bold", 22, 28), letterSpacing: -0.3 },
  header: { ...defineTextStyle("bold", 18, 24), letterSpacing: -0.2 },
  body: defineTextStyle("regular", 16, 22),
  strong: defineTextStyle("semibold", 16, 22),
  number: { ...defineTextStyle("semibold", 16, 22), ...TABULAR_NUMBERS },
  label: defineTextStyle("semibold", 14, 20),
  caption: defineTextStyle("medium", 13, 18),
  badge: defineTextStyle("semibold", 12, 16),
  section: { ...defineTextStyle("bold", 12, 16), letterSpacing: 0.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
