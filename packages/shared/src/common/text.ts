const BASE_LETTERS: Record<string, string> = {
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  "’": "'",
};

/** Lowercases `text` and removes its accents, so that "Grès" and "gres" compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[œæßøłđı’]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createSearchPredicate(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Formats an integer with comma separators: "20,000". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats a count with its noun: "1 station", "1,200 stations". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a size in decimal units, as iOS and Android do: "2.9 MB", "41 GB". */
export function formatByteCount(byteCount: number): string {
  const [divisor, unit] =
    byteCount >= 999.5e6 ? [1e9, "GB"] : byteCount >= 999.5e3 ? [1e6, "MB"] : [1e3, "KB"];
  const value = byteCount / divisor;
  return `${value < 9.95 && unit !== "KB" ? value.toFixed(1) : Math.round(value)} ${unit}`;
}

/**
 * Inserts `words` into `text` at `index`, adding a space on each side where words would touch.
 * Returns the new text and the index after the inserted words.
 */
export function insertWords(
  text: string,
  words: string,
  index: number,
): { text: string; cursorIndex: number } {
  const [before, after] = [text.slice(0, index), text.slice(index)];
  const head = `${before}${/\S$/.test(before) ? " " : ""}${words}`;
  return {
    text: `${head}${/^[^\s.,;:!?)]/.test(after) ? " " : ""}${after}`,
    cursorIndex: head.length,
  };
}
