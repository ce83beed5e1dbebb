import { findNearestTown, formatAddress } from "@pendage/shared";
import type { Geocoder } from "./Geocoder";

/** Creates the geocoder of the release. It reads the bundled gazetteer and needs no connection. */
export function createGazetteerGeocoder(): Geocoder {
  return {
    async reverse(lat, lon) {
      const town = findNearestTown({ lat, lon });
      return town && formatAddress({ lat, lon }, town);
    },
  };
}
