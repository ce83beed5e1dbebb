// @ts-expect-error magvar ships no type declarations.
import { magneticField } from "magvar";

export interface GeomagneticField {
  /** Degrees from true north to magnetic north, east positive. */
  declination: number;
  /** Degrees below the horizontal. */
  inclination: number;
  /** In µT. */
  intensity: number;
}

export interface GeodeticPosition {
  lat: number;
  lon: number;
  /** Metres above sea level. Sea level is assumed when it is missing. */
  alt?: number | null;
}

const evaluateMagneticModel: (
  lat: number,
  lon: number,
  altitudeKm: number,
  date: Date,
) => { declination: number; inclination: number; f: number } = magneticField;

/** Evaluates the World Magnetic Model 2025, which is valid from 2025 to the end of 2029. */
export function computeGeomagneticField(position: GeodeticPosition, date: Date): GeomagneticField {
  const altitudeKm = (position.alt ?? 0) / 1000;
  const field = evaluateMagneticModel(position.lat, position.lon, altitudeKm, date);
  return {
    declination: field.declination,
    inclination: field.inclination,
    intensity: field.f / 1000,
  };
}
