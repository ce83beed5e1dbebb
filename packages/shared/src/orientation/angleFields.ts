import {
  createFailure,
  createSuccess,
  normalizeAzimuth,
  parseDecimal,
  type Result,
} from "../common";

const MAX_ANGLES = { Dip: 90, Plunge: 90, Rake: 180 };
/** An azimuth is reduced modulo 360, but a fourth digit is a typing error. */
const AZIMUTH_LIMIT = 1000;

function parseDegrees(text: string, fieldLabel: string): Result<number> {
  if (text.trim() === "") return createFailure(`Enter the ${fieldLabel.toLowerCase()}`);
  const degrees = parseDecimal(text.replace(/[°º]\s*$/, ""));
  return degrees === null
    ? createFailure(`${fieldLabel} must be a number of degrees`)
    : createSuccess(degrees);
}

/** Parses a typed azimuth into [0, 360). `fieldLabel` names it in the error. */
export function parseAzimuth(text: string, fieldLabel: string): Result<number> {
  const degrees = parseDegrees(text, fieldLabel);
  if (!degrees.success) return degrees;
  return Math.abs(degrees.data) < AZIMUTH_LIMIT
    ? createSuccess(normalizeAzimuth(degrees.data))
    : createFailure(`${fieldLabel} must be between 0 and 360°`);
}

/** Parses a typed dip, plunge or rake, and refuses a value outside its range. */
export function parseBoundedAngle(
  text: string,
  fieldLabel: keyof typeof MAX_ANGLES,
): Result<number> {
  const degrees = parseDegrees(text, fieldLabel);
  if (!degrees.success) return degrees;
  const maximum = MAX_ANGLES[fieldLabel];
  return degrees.data >= 0 && degrees.data <= maximum
    ? createSuccess(Math.abs(degrees.data))
    : createFailure(`${fieldLabel} must be between 0 and ${maximum}°`);
}
