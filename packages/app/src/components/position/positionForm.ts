import {
  convertToDms,
  createFailure,
  createSuccess,
  METRES_PER_FOOT,
  parseDecimal,
  parseLatitude,
  parseLongitude,
  roundToDecimals,
  type Coordinates,
  type LengthUnit,
  type Result,
} from "@pendage/shared";

export type Axis = keyof Coordinates;
export type AngleFormat = "decimal" | "dms";

/** The typed parts of a latitude or longitude. `minutes` and `seconds` are empty for "decimal". */
export interface AngleText {
  degrees: string;
  minutes: string;
  seconds: string;
  hemisphere: string;
}

/** The positive hemisphere, then the negative one. */
export const HEMISPHERES = { lat: ["N", "S"], lon: ["E", "W"] } as const;

const MIN_ALTITUDE_M = -11_000;
const MAX_ALTITUDE_M = 9000;

export function formatAngleText(angle: number | null, axis: Axis, format: AngleFormat): AngleText {
  const hemisphere = HEMISPHERES[axis][angle !== null && angle < 0 ? 1 : 0];
  if (angle === null) return { degrees: "", minutes: "", seconds: "", hemisphere };
  if (format === "decimal") {
    const degrees = String(roundToDecimals(Math.abs(angle), 6));
    return { degrees, minutes: "", seconds: "", hemisphere };
  }
  const { degrees, minutes, seconds } = convertToDms(angle, axis);
  return {
    degrees: String(degrees),
    minutes: String(minutes),
    seconds: String(seconds),
    hemisphere,
  };
}

/** A sign or a hemisphere letter typed in the degrees field overrides the hemisphere toggle. */
export function parseAngleText(text: AngleText, axis: Axis): Result<number> {
  const parseAngle = axis === "lat" ? parseLatitude : parseLongitude;
  if (text.degrees.trim() === "") return parseAngle("");
  const minutes = text.minutes.trim() || (text.seconds.trim() && "0");
  const hemisphere = /[-−–a-z]/i.test(text.degrees) ? "" : text.hemisphere;
  return parseAngle([text.degrees, minutes, text.seconds, hemisphere].join(" "));
}

function getMetresPerUnit(lengthUnit: LengthUnit): number {
  return lengthUnit === "feet" ? METRES_PER_FOOT : 1;
}

export function formatAltitudeText(altitudeM: number | null, lengthUnit: LengthUnit): string {
  return altitudeM === null ? "" : String(Math.round(altitudeM / getMetresPerUnit(lengthUnit)));
}

/** Returns metres, or null for an empty field. A typed unit overrides `lengthUnit`. */
export function parseAltitudeText(text: string, lengthUnit: LengthUnit): Result<number | null> {
  const compactText = text.replace(/\s|(m|ft)\s*$/gi, "");
  if (compactText === "") return createSuccess(null);
  // No altitude has millimetres, so a separator before three digits marks thousands.
  const value = parseDecimal(compactText.replace(/^(-?[1-9]\d?)[,.](\d{3})$/, "$1$2"));
  if (value === null) return createFailure("Altitude must be a number");
  const typedUnit = /ft\s*$/i.test(text) ? "feet" : /m\s*$/i.test(text) ? "metres" : null;
  const altitudeM = value * getMetresPerUnit(typedUnit ?? lengthUnit);
  return altitudeM < MIN_ALTITUDE_M || altitudeM > MAX_ALTITUDE_M
    ? createFailure("No ground is that far from sea level")
    : createSuccess(altitudeM);
}
