import { roundToDecimals } from "../common";
import type { CoordinateFormat } from "../schemas/settings";
import { convertToDms, getHemisphere, type Coordinates } from "./coordinates";
import { convertToLambert93, convertToUtm } from "./gridProjections";

export interface CoordinateField {
  label: string;
  value: string;
}

export const COORDINATE_FORMAT_LABELS: Record<CoordinateFormat, string> = {
  decimal: "Decimal degrees",
  dms: "Degrees, minutes, seconds",
  utm: "UTM",
  lambert93: "Lambert-93",
};

function formatDecimalAngle(angle: number, axis: keyof Coordinates): string {
  const roundedAngle = roundToDecimals(angle, 5);
  return `${Math.abs(roundedAngle).toFixed(5)}° ${getHemisphere(roundedAngle, axis)}`;
}

function formatDmsAngle(angle: number, axis: keyof Coordinates): string {
  const { degrees, minutes, seconds, hemisphere } = convertToDms(angle, axis);
  const minuteText = String(minutes).padStart(2, "0");
  return `${degrees}°${minuteText}′${seconds.toFixed(1).padStart(4, "0")}″ ${hemisphere}`;
}

function getGridFields(
  coordinates: Coordinates,
  format: CoordinateFormat,
): CoordinateField[] | null {
  const utm = format === "utm" ? convertToUtm(coordinates) : null;
  if (utm) {
    return [
      { label: "UTM zone", value: `${utm.zone}${utm.band}` },
      { label: "Easting", value: String(Math.round(utm.easting)) },
      { label: "Northing", value: String(Math.round(utm.northing)) },
    ];
  }
  const lambert = format === "lambert93" ? convertToLambert93(coordinates) : null;
  if (lambert) {
    return [
      { label: "X (L93)", value: String(Math.round(lambert.easting)) },
      { label: "Y (L93)", value: String(Math.round(lambert.northing)) },
    ];
  }
  return null;
}

function getAngleFields(coordinates: Coordinates, format: CoordinateFormat): CoordinateField[] {
  const formatAngle = format === "dms" ? formatDmsAngle : formatDecimalAngle;
  return [
    { label: "Latitude", value: formatAngle(coordinates.lat, "lat") },
    { label: "Longitude", value: formatAngle(coordinates.lon, "lon") },
  ];
}

/**
 * Returns the labelled parts of a position: three for UTM, otherwise two. A position outside the
 * area of a grid `format` is given in decimal degrees.
 */
export function getCoordinateFields(
  coordinates: Coordinates,
  format: CoordinateFormat,
): CoordinateField[] {
  return getGridFields(coordinates, format) ?? getAngleFields(coordinates, format);
}

/** Formats a position on one line that `parseCoordinates` reads back. */
export function formatCoordinates(coordinates: Coordinates, format: CoordinateFormat): string {
  const gridValues = getGridFields(coordinates, format)?.map((field) => field.value);
  if (gridValues) return (format === "utm" ? gridValues : ["L93", ...gridValues]).join(" ");
  return getAngleFields(coordinates, format)
    .map((field) => field.value)
    .join(", ");
}
