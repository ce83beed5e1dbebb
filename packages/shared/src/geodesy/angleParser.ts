import { createFailure, createSuccess, type Result } from "../common";
import type { Coordinates } from "./coordinates";

const AXES = {
  lat: { name: "Latitude", limit: 90, letters: "NS", example: "46.7103 or 46°42′37″ N" },
  lon: { name: "Longitude", limit: 180, letters: "EW", example: "5.5572 or 5°33′26″ E" },
};

/** An optional letter, a sign, degrees, up to two more numbers, and an optional letter. */
const ANGLE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d+(?: \d+){0,2}(?:\.\d+)?) ?([NSEW]?)$/;

/** Uppercases `text`, and replaces full-width forms, typographic dashes and French "O" (ouest). */
export function normalizeCoordinateText(text: string): string {
  return text
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/O/g, "W")
    .trim();
}

function parseAngle(text: string, axis: keyof Coordinates): Result<number> {
  const { name, limit, letters, example } = AXES[axis];
  if (/['′’]\s*[\d.,]+s\b/.test(text)) {
    return createFailure("Write ″ for seconds, and a capital S for south");
  }
  const match = ANGLE_PATTERN.exec(
    normalizeCoordinateText(text)
      .replace(",", ".")
      .replace(/[°'"′’”:\s]+/g, " ")
      .trim(),
  );
  if (!match) return createFailure(`Enter a ${name.toLowerCase()} such as ${example}`);

  const [, prefix = "", sign = "", numbers = "", suffix = ""] = match;
  const letter = prefix + suffix;
  if (letter.length > 1 || !letters.includes(letter)) {
    return createFailure(`${name} takes ${letters[0]} or ${letters[1]}`);
  }
  if (sign === "-" && letter) return createFailure(`Use a minus sign or ${letter}, not both`);

  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(" ").map(Number);
  if (minutes >= 60 || seconds >= 60) return createFailure("Minutes and seconds must be below 60");
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > limit) return createFailure(`${name} must be between −${limit} and ${limit}°`);

  const isNegative = sign === "-" || letter === letters[1];
  return createSuccess(isNegative && magnitude > 0 ? -magnitude : magnitude);
}

/** Parses decimal degrees, degrees and minutes, or DMS, with a sign or N/S. */
export function parseLatitude(text: string): Result<number> {
  return parseAngle(text, "lat");
}

/** Parses decimal degrees, degrees and minutes, or DMS, with a sign or E/W/O. */
export function parseLongitude(text: string): Result<number> {
  return parseAngle(text, "lon");
}
