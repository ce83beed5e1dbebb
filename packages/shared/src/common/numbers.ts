export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/**
 * Parses one typed number. Accepts a decimal comma, a typographic minus sign, full-width digits and
 * surrounding spaces. Returns null for any other text, including the empty string.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim().replace(",", ".").replace(/^[−–]/, "-");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
