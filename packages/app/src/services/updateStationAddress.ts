import { hasCoordinates } from "@pendage/shared";
import { findStation, updateStation } from "../db/stationRepository";
import type { Services } from "./Services";

/**
 * Geocodes a station that has a position and no address. Never rejects: after a failure the address
 * stays empty, so the next call tries again.
 */
export async function updateStationAddress(
  { notebook, geocoder }: Pick<Services, "notebook" | "geocoder">,
  stationId: string,
): Promise<void> {
  try {
    const station = findStation(notebook.database, stationId);
    if (!station || !hasCoordinates(station) || station.address !== null) return;

    const address = await geocoder.reverse(station.lat, station.lon);
    // The station may have been moved, deleted or given an address during the lookup.
    const current = findStation(notebook.database, stationId);
    const isUnchanged =
      current?.lat === station.lat && current.lon === station.lon && current.address === null;
    if (address === null || !isUnchanged) return;
    notebook.write((database) => updateStation(database, stationId, { address }));
  } catch (error) {
    console.warn(`Address update failed for station ${stationId}`, error);
  }
}
