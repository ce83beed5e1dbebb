/** Control characters, unpaired surrogates and the two noncharacters, all illegal in XML 1.0. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Escapes `text` for XML, SVG or HTML, as content or as an attribute value. */
export function escapeXml(text: string): string {
  return text
    .replace(ILLEGAL_CHARACTER_PATTERN, "")
    .replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
