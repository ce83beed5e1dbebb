import { normalizeAzimuth, toDegrees, toRadians } from "../common";
import {
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
  type Vector3,
} from "../orientation/vector";
import type { Coordinates } from "./coordinates";

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the Earth-centred position of `coordinates` on the WGS 84 ellipsoid, in metres. */
function convertToGeocentric(coordinates: Coordinates): Vector3 {
  const lat = toRadians(coordinates.lat);
  const lon = toRadians(coordinates.lon);
  const normalRadius =
    WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(lat) ** 2);
  return {
    x: normalRadius * Math.cos(lat) * Math.cos(lon),
    y: normalRadius * Math.cos(lat) * Math.sin(lon),
    z: normalRadius * (1 - WGS84_ECCENTRICITY_SQUARED) * Math.sin(lat),
  };
}

/**
 * Returns the ground distance in metres: the geocentric angle times the mean geocentric radius.
 * The error is below 0.001% over a few kilometres, where a spherical Earth errs by up to 0.56%.
 */
export function computeDistance(from: Coordinates, to: Coordinates): number {
  const start = convertToGeocentric(from);
  const end = convertToGeocentric(to);
  const centralAngle = Math.atan2(
    computeMagnitude(computeCrossProduct(start, end)),
    computeDotProduct(start, end),
  );
  return (centralAngle * (computeMagnitude(start) + computeMagnitude(end))) / 2;
}

/** Returns the azimuth of `to` seen from `from`, in degrees in [0, 360) from true north. */
export function computeBearing(from: Coordinates, to: Coordinates): number {
  // With `from` on the prime meridian, the geocentric y axis is its east.
  const start = convertToGeocentric({ lat: from.lat, lon: 0 });
  const end = convertToGeocentric({ lat: to.lat, lon: to.lon - from.lon });
  const lat = toRadians(from.lat);
  const north = (end.z - start.z) * Math.cos(lat) - (end.x - start.x) * Math.sin(lat);
  return normalizeAzimuth(toDegrees(Math.atan2(end.y, north)));
}

/** Returns the nearest of the eight compass points: 40 is "NE". */
export function formatCompassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeAzimuth(bearing) / 45)] ?? "N";
}
