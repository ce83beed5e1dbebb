import type { Station } from "@pendage/shared";
import type { Database } from "../db/database";
import { findStation } from "../db/stationRepository";
import { useQuery } from "./useQuery";

function findStationFields<Key extends keyof Station>(
  database: Database,
  stationId: string,
  keys: readonly Key[],
): Pick<Station, Key> | null {
  const station = findStation(database, stationId);
  if (!station) return null;
  return Object.fromEntries(keys.map((key) => [key, station[key]])) as Pick<Station, Key>;
}

/** Returns the named fields of a station. A change to any other field causes no render. */
export function useStationFields<Key extends keyof Station>(
  stationId: string,
  keys: readonly Key[],
): Pick<Station, Key> | null {
  return useQuery(findStationFields<Key>, stationId, keys);
}
