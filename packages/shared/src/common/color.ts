const DARK_TEXT_COLOR = "#000000";
const LIGHT_TEXT_COLOR = "#FFFFFF";

/** Returns the WCAG relative luminance of a `#RRGGBB` colour. */
function computeLuminance(colorHex: string): number {
  const computeChannel = (offset: number): number => {
    const value = parseInt(colorHex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * computeChannel(1) + 0.7152 * computeChannel(3) + 0.0722 * computeChannel(5);
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function computeContrastRatio(firstColorHex: string, secondColorHex: string): number {
  const ratio =
    (computeLuminance(firstColorHex) + 0.05) / (computeLuminance(secondColorHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns black or white, whichever contrasts more with `backgroundHex`. Always 4.5:1 or more. */
export function selectTextColor(backgroundHex: string): string {
  return computeContrastRatio(backgroundHex, DARK_TEXT_COLOR) >=
    computeContrastRatio(backgroundHex, LIGHT_TEXT_COLOR)
    ? DARK_TEXT_COLOR
    : LIGHT_TEXT_COLOR;
}
