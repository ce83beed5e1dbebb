import { toDegrees, toRadians } from "../common";
import { computeBearing, computeDistance, hasCoordinates, type Coordinates } from "../geodesy";
import { convertLineToVector, type Vector3 } from "../orientation";
import type { Station } from "../schemas";

const AR_RANGE_M = 2000;
/** At least 2,210 m of latitude. */
const RANGE_BOX_DEGREES = 0.02;
/** Bounds the number of mounted views. A screen has room for about 15 labels at once. */
export const MAX_AR_TARGET_COUNT = 50;

export type ArStation = Pick<Station, "id" | "code" | "name" | "lat" | "lon" | "alt">;
type LocatedStation = ArStation & Coordinates;

export interface ArObserver extends Coordinates {
  /** Metres above sea level. */
  alt: number | null;
  accuracyM: number | null;
}

export interface ArTarget {
  station: ArStation;
  distanceM: number;
  bearing: number;
  /** Metres above the observer. Null when either altitude is unknown. */
  heightDifferenceM: number | null;
  /** The unit vector towards the station, in the frame x north, y east, z down. */
  direction: Vector3;
  /** True when the station is closer than the accuracy of the fix, so its bearing means nothing. */
  isReached: boolean;
}

export interface ArScene {
  /** The stations to label, in layout priority: the focused station, then the nearest first. */
  targets: ArTarget[];
  /** Every station in range, the nearest first, including those that `targets` leaves out. */
  inRangeTargets: ArTarget[];
  /** The focused station, at any distance. Null when there is none or it has no position. */
  focusedTarget: ArTarget | null;
  /** The nearest station, at any distance. Null when no station has a position. */
  nearestTarget: ArTarget | null;
}

function createTarget(station: LocatedStation, observer: ArObserver): ArTarget {
  const distanceM = computeDistance(observer, station);
  const bearing = computeBearing(observer, station);
  const heightDifferenceM =
    station.alt === null || observer.alt === null ? null : station.alt - observer.alt;
  const plunge = -toDegrees(Math.atan2(heightDifferenceM ?? 0, distanceM));
  const direction = convertLineToVector({ trend: bearing, plunge });
  const isReached = distanceM <= (observer.accuracyM ?? 0);
  return { station, distanceM, bearing, heightDifferenceM, direction, isReached };
}

/** Returns the stations in a box around the range, without trigonometry per station. */
function selectCandidates(
  stations: readonly LocatedStation[],
  observer: ArObserver,
): LocatedStation[] {
  const lonScale = Math.cos(toRadians(Math.abs(observer.lat) + RANGE_BOX_DEGREES));
  return stations.filter((station) => {
    if (Math.abs(station.lat - observer.lat) > RANGE_BOX_DEGREES) return false;
    const lonDifference = Math.abs(station.lon - observer.lon);
    return Math.min(lonDifference, 360 - lonDifference) * lonScale <= RANGE_BOX_DEGREES;
  });
}

function createSortedTargets(
  stations: readonly LocatedStation[],
  observer: ArObserver,
): ArTarget[] {
  return stations
    .map((station) => createTarget(station, observer))
    .sort((a, b) => a.distanceM - b.distanceM);
}

/** Selects the stations around `observer`. Runs once per fix, so that no frame sees the others. */
export function computeArScene(
  stations: readonly ArStation[],
  observer: ArObserver,
  focusedStationId?: string,
): ArScene {
  const locatedStations = stations.filter(hasCoordinates);
  const focusedStation = locatedStations.find((station) => station.id === focusedStationId);
  const inRangeTargets = createSortedTargets(
    selectCandidates(locatedStations, observer),
    observer,
  ).filter((target) => target.distanceM <= AR_RANGE_M);
  const distantTargets = inRangeTargets.filter((target) => !target.isReached);
  return {
    targets: [
      ...distantTargets.filter((target) => target.station === focusedStation),
      ...distantTargets.filter((target) => target.station !== focusedStation),
    ].slice(0, MAX_AR_TARGET_COUNT),
    inRangeTargets,
    focusedTarget: focusedStation ? createTarget(focusedStation, observer) : null,
    nearestTarget: inRangeTargets[0] ?? createSortedTargets(locatedStations, observer)[0] ?? null,
  };
}
