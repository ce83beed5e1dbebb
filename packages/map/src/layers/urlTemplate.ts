const BBOX_PLACEHOLDER = "{bbox-epsg-3857}";
const XYZ_PLACEHOLDERS = ["{z}", "{x}", "{y}"];
const KNOWN_PLACEHOLDERS = [...XYZ_PLACEHOLDERS, BBOX_PLACEHOLDER];

/** Trims a pasted template and restores the braces that a browser's address bar escapes. */
export function normalizeTemplate(text: string): string {
  return text.trim().replace(/%7B/gi, "{").replace(/%7D/gi, "}");
}

/** Returns a sentence that names what is wrong with a tile URL template, or null if it is valid. */
export function findTemplateError(template: string): string | null {
  if (template === "") return "Enter the address of the tiles";
  // iOS and Android release builds both refuse cleartext HTTP.
  if (!/^https:\/\//i.test(template)) return "The address must start with https://";
  if (/\s/.test(template)) return "The address cannot contain spaces";
  if (!/^https:\/\/[^/?#:]/i.test(template)) return "The address is missing its server name";

  const placeholders: string[] = template.match(/\{[^{}]*\}/g) ?? [];
  const unknownPlaceholder = placeholders.find((name) => !KNOWN_PLACEHOLDERS.includes(name));
  if (unknownPlaceholder) {
    return `Replace ${unknownPlaceholder} with its value. Only {z}, {x}, {y} and ${BBOX_PLACEHOLDER} are filled in`;
  }
  if (placeholders.includes(BBOX_PLACEHOLDER)) return null;

  const missingPlaceholders = XYZ_PLACEHOLDERS.filter((name) => !placeholders.includes(name));
  if (missingPlaceholders.length === XYZ_PLACEHOLDERS.length) {
    return `The address is missing {z}, {x} and {y}, or ${BBOX_PLACEHOLDER}`;
  }
  if (missingPlaceholders.length > 0) {
    return `The address is missing ${missingPlaceholders.join(" and ")}`;
  }
  return null;
}

/** Returns the server name of a valid template, without any credentials. */
export function getTemplateHost(template: string): string {
  return /^https:\/\/(?:[^/@]*@)?([^/?#]+)/i.exec(template)?.[1] ?? template;
}
