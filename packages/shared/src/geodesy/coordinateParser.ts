import { createFailure, createSuccess, type Result } from "../common";
import { normalizeCoordinateText, parseLatitude, parseLongitude } from "./angleParser";
import type { Coordinates } from "./coordinates";
import { convertFromLambert93, convertFromUtm } from "./gridProjections";

const FORMAT_ERROR = "Enter a latitude and a longitude, such as 46.7103, 5.5572";

const UTM_PATTERN = /^(\d{1,2}) ?([A-Z]) +(\d{6}(?:\.\d+)?)[ ,;]+(\d{1,8}(?:\.\d+)?)$/;
const LAMBERT_93_PATTERN = /^(?:L93 +)?(\d{5,7}(?:\.\d+)?)[ ,;]+(\d{7}(?:\.\d+)?)$/;

/** Replaces decimal commas with points. The only comma of "46.7,5.5" or "46,5" is a separator. */
function replaceDecimalCommas(text: string): string {
  if (text.includes(".") || /^-?\d+,\d+$/.test(text)) return text;
  return text.replace(/(\d+),(\d+)/g, "$1.$2");
}

function parseGridText(text: string): Result<Coordinates> | null {
  const utmMatch = UTM_PATTERN.exec(text);
  if (utmMatch) {
    const [, zone, band = "", easting, northing] = utmMatch;
    const coordinates = convertFromUtm({
      zone: Number(zone),
      band,
      easting: Number(easting),
      northing: Number(northing),
    });
    return coordinates
      ? createSuccess(coordinates)
      : createFailure("Check the UTM zone and band letter, as in 31T 695470 5176140");
  }
  const lambertMatch = LAMBERT_93_PATTERN.exec(text);
  if (!lambertMatch) return null;
  const [, easting, northing] = lambertMatch;
  const coordinates = convertFromLambert93({
    easting: Number(easting),
    northing: Number(northing),
  });
  return coordinates
    ? createSuccess(coordinates)
    : createFailure("These Lambert-93 coordinates are outside France");
}

/** Splits `text` into its two angles, or returns null when it has no boundary between them. */
function splitAngles(text: string): [string, string] | null {
  const match =
    /^([^,;/]+)[,;/]([^,;/]+)$/.exec(text) ??
    /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/.exec(text) ??
    /^([^NSEW]+[NSEW])([^NSEW]+[NSEW]?)$/.exec(text) ??
    /^([^°]+°[^°]*?) ([+-]?[\d.]+ ?°[^°]*)$/.exec(text);
  if (match) return [match[1] ?? "", match[2] ?? ""];

  const words = text.split(" ");
  if (words.length % 2 !== 0) return null;
  return [words.slice(0, words.length / 2).join(" "), words.slice(words.length / 2).join(" ")];
}

/**
 * Parses a typed or pasted position: two angles (latitude first, unless letters say otherwise),
 * UTM with its band letter, or Lambert-93 metres. Accepts decimal commas and "O" for west.
 */
export function parseCoordinates(text: string): Result<Coordinates> {
  const normalizedText = replaceDecimalCommas(
    normalizeCoordinateText(text.replace(/[()[\]]/g, "")).replace(/\s+/g, " "),
  );
  const gridResult = parseGridText(normalizedText);
  if (gridResult) return gridResult;

  const angles = splitAngles(normalizedText);
  if (!angles) return createFailure(FORMAT_ERROR);
  const [first, second] = angles;
  const isLongitudeFirst = /[EW]/.test(first) && /[NS]/.test(second);

  const latitude = parseLatitude(isLongitudeFirst ? second : first);
  if (!latitude.success) return latitude;
  const longitude = parseLongitude(isLongitudeFirst ? first : second);
  if (!longitude.success) return longitude;
  return createSuccess({ lat: latitude.data, lon: longitude.data });
}
