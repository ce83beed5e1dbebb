import { computeAzimuthDelta, toRadians } from "../common";
import { computeBearing, computeDistance, formatCompassPoint, type Coordinates } from "../geodesy";
import {
  FIELD_SEPARATOR,
  getCellKey,
  OFFSET_STEPS_PER_DEGREE,
  TOWN_SEPARATOR,
  type GazetteerData,
} from "./gazetteerFormat";

declare const require: (path: string) => unknown;

export const GAZETTEER_ATTRIBUTION =
  "Place names from GeoNames, https://www.geonames.org, CC BY 4.0.";

const MAX_TOWN_DISTANCE_M = 50_000;
/** Slightly more than `MAX_TOWN_DISTANCE_M` along a meridian. */
const SEARCH_RADIUS_DEGREES = 0.46;

export interface Town extends Coordinates {
  name: string;
  /** "Jura, France". */
  region: string;
}

/** Parses the towns of one cell. The first call loads the gazetteer. */
function readCellTowns(south: number, west: number): Town[] {
  const { cells, regions } = require("./generated/gazetteer.json") as GazetteerData;
  const lines = cells[getCellKey(south, west)]?.split(TOWN_SEPARATOR) ?? [];
  return lines.map((line) => {
    const [name = "", latOffset, lonOffset, regionIndex] = line.split(FIELD_SEPARATOR);
    return {
      name,
      region: regions[Number(regionIndex)] ?? "",
      lat: south + Number(latOffset) / OFFSET_STEPS_PER_DEGREE,
      lon: west + Number(lonOffset) / OFFSET_STEPS_PER_DEGREE,
    };
  });
}

/** Returns the towns of every cell that the search radius around `position` touches. */
function listCandidateTowns({ lat, lon }: Coordinates): Town[] {
  const lonRadius = Math.min(SEARCH_RADIUS_DEGREES / Math.cos(toRadians(lat)), 180);
  const towns: Town[] = [];
  for (
    let south = Math.floor(lat - SEARCH_RADIUS_DEGREES);
    south <= lat + SEARCH_RADIUS_DEGREES;
    south++
  ) {
    for (let west = Math.floor(lon - lonRadius); west <= lon + lonRadius; west++) {
      // The azimuth delta wraps `west` into [-180, 180) across the antimeridian.
      towns.push(...readCellTowns(south, computeAzimuthDelta(0, west)));
    }
  }
  return towns;
}

/** Returns the town closest to `position`, or null when none lies within 50 km. */
export function findNearestTown(position: Coordinates): Town | null {
  let nearestTown: Town | null = null;
  let nearestDistanceM = MAX_TOWN_DISTANCE_M;
  for (const town of listCandidateTowns(position)) {
    const distanceM = computeDistance(town, position);
    if (distanceM <= nearestDistanceM) [nearestTown, nearestDistanceM] = [town, distanceM];
  }
  return nearestTown;
}

/** Describes `position` from `town`: "4 km N of Lons-le-Saunier, Jura, France". */
export function formatAddress(position: Coordinates, town: Town): string {
  const townLabel = `${town.name}, ${town.region}`;
  const distanceKm = Math.round(computeDistance(town, position) / 1000);
  if (distanceKm === 0) return townLabel;
  return `${distanceKm} km ${formatCompassPoint(computeBearing(town, position))} of ${townLabel}`;
}
