import { format } from "date-fns/format";
import { normalizeSearchText } from "../common";

/** At 4 bytes per code point, this leaves room for the suffixes under a 255-byte name limit. */
const MAX_SLUG_LENGTH = 48;

/**
 * Returns a file name without extension that every file system accepts:
 * "Crète / failles" on 9 January 2027 is "crete-failles_2027-01-09". `date` is read in local time.
 */
export function formatExportBaseName(title: string, date: Date): string {
  const hyphenatedTitle = normalizeSearchText(title)
    .normalize("NFC")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, "-")
    .replace(/^-/, "");
  const slug = Array.from(hyphenatedTitle).slice(0, MAX_SLUG_LENGTH).join("").replace(/-$/, "");
  return `${slug || "project"}_${format(date, "yyyy-MM-dd")}`;
}
