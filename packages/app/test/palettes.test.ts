import { computeContrastRatio } from "@pendage/shared";
import { DARK_PALETTE, LIGHT_PALETTE } from "../src/theme/palettes";

const TEXT_PAIRS = [
  ["onSurface", "surfaceRaised"],
  ["onSurfaceVariant", "background"],
  ["onSurfaceVariant", "surfaceVariant"],
  ["primary", "surfaceVariant"],
  ["error", "surface"],
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["warning", "warningContainer"],
  ["error", "errorContainer"],
  ["onError", "error"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("%s palette", (_name, palette) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5", (foreground, background) => {
    expect(computeContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
