import {
  computeAzimuthDelta,
  createFailure,
  createSuccess,
  normalizeAzimuth,
  type Result,
} from "../common";
import { parseAzimuth } from "./angleFields";

/** The parts of a typed attitude, as canonical text. */
export interface AttitudeSyntax {
  /** "120", "N 120" or "N 30 E". */
  bearing: string;
  inclination: string;
  /** The azimuth of the compass point after the inclination, if there is one. */
  quadrantAzimuth: number | null;
  /**
   * bearingFirst: "N30E 45NW" or "120/45". arrow: "45→210" or "45 vers N210".
   * inclinationFirst: "25 N30E".
   */
  order: "bearingFirst" | "arrow" | "inclinationFirst";
}

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const LETTERED_BEARING = `[NESW] ${NUMBER}(?: [NESW])?`;
const BEARING = `${LETTERED_BEARING}|${NUMBER}`;
const BEARING_FIRST_PATTERN = new RegExp(
  `^(${BEARING}) (${NUMBER})(?: (${COMPASS_POINTS.join("|")}))?$`,
);
const ARROW_PATTERN = new RegExp(`^(${NUMBER}) > (${BEARING})$`);
const INCLINATION_FIRST_PATTERN = new RegExp(`^(${NUMBER}) (${LETTERED_BEARING})$`);

/** Returns upper-case tokens separated by one space: "n120,5°/45so" is "N 120.5 45 SW". */
function normalizeAttitudeText(text: string): string {
  // NFKC would turn the ordinal sign, a common substitute for the degree sign, into the letter O.
  const plainText = text.replace(/[°º˚]/g, " ").normalize("NFKC").toUpperCase().trim();
  // In "120,45" the comma separates two numbers; anywhere else between digits it is decimal.
  const isCommaSeparator = /^[A-Z ]*\d+,\d\d[A-Z ]*$/.test(plainText);
  return (isCommaSeparator ? plainText : plainText.replace(/(\d),(?=\d)/g, "$1."))
    .replace(/[−–—]/g, "-")
    .replace(/→|-+>|VERS|TOWARDS?|TO/g, ">")
    .replace(/O/g, "W")
    .replace(/([\dA-Z])-|-(?!\d)/g, "$1 ")
    .replace(/[A-Z]+|>/g, " $& ")
    .replace(/[\s/,;:]+/g, " ")
    .trim();
}

function getCompassPointAzimuth(compassPoint: string): number {
  return (COMPASS_POINTS.indexOf(compassPoint) * 360) / COMPASS_POINTS.length;
}

/** Splits a typed attitude into its parts, or returns null when it matches no known form. */
export function parseAttitudeSyntax(text: string): AttitudeSyntax | null {
  const tokens = normalizeAttitudeText(text);

  const bearingFirstMatch = BEARING_FIRST_PATTERN.exec(tokens);
  if (bearingFirstMatch) {
    const [, bearing = "", inclination = "", quadrant] = bearingFirstMatch;
    const quadrantAzimuth = quadrant ? getCompassPointAzimuth(quadrant) : null;
    return { order: "bearingFirst", bearing, inclination, quadrantAzimuth };
  }

  const arrowMatch = ARROW_PATTERN.exec(tokens);
  const match = arrowMatch ?? INCLINATION_FIRST_PATTERN.exec(tokens);
  if (!match) return null;
  const [, inclination = "", bearing = ""] = match;
  const order = arrowMatch ? "arrow" : "inclinationFirst";
  return { order, bearing, inclination, quadrantAzimuth: null };
}

export function isBareNumber(bearing: string): boolean {
  return !bearing.includes(" ");
}

/** Converts `AttitudeSyntax.bearing` to an azimuth. `fieldLabel` names it in the error. */
export function parseBearing(bearing: string, fieldLabel: string): Result<number> {
  if (isBareNumber(bearing)) return parseAzimuth(bearing, fieldLabel);

  // French usage counts from north through east, and may omit the E.
  const [origin = "", angleText, side = origin === "N" ? "E" : origin] = bearing.split(" ");
  const originAzimuth = getCompassPointAzimuth(origin);
  const turn = computeAzimuthDelta(originAzimuth, getCompassPointAzimuth(side));
  const typedBearing = bearing.replace(/ /g, "");
  if (Math.abs(turn) !== 90) {
    return createFailure(`${typedBearing} is not a bearing. Write it like N30E, S45W or N120.`);
  }

  const angle = Number(angleText);
  const maximum = origin === "N" ? 360 : 90;
  return angle >= 0 && angle <= maximum
    ? createSuccess(normalizeAzimuth(originAzimuth + Math.sign(turn) * angle))
    : createFailure(`The angle in ${typedBearing} must be between 0 and ${maximum}°`);
}

/** A compass point within this angle of the perpendicular to an axis selects neither end. */
const MIN_QUADRANT_MARGIN = 30;

/** Returns the end of the axis along `azimuth` that faces `quadrantAzimuth`, or null if unclear. */
export function selectAxisEnd(azimuth: number, quadrantAzimuth: number): number | null {
  const separation = Math.abs(computeAzimuthDelta(azimuth, quadrantAzimuth));
  if (Math.abs(separation - 90) <= MIN_QUADRANT_MARGIN) return null;
  return normalizeAzimuth(separation < 90 ? azimuth : azimuth + 180);
}

/** Azimuths are written with three digits and inclinations with two, so "30/090" is reversed. */
export function isReversedPair({ bearing, inclination }: AttitudeSyntax): boolean {
  return /^\d\d?(\.|$)/.test(bearing) && /^[0-3]\d\d(\.|$)/.test(inclination);
}
