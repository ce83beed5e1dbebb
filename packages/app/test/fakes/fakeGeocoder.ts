import type { Geocoder } from "../../src/services/Geocoder";

export const FAKE_ADDRESS = "4 km N of Lons-le-Saunier, Jura, France";

export interface FakeGeocoder extends Geocoder {
  /** Sets the outcome of later calls: an address, null, or an error to reject with. */
  setResult(result: string | null | Error): void;
}

export function createFakeGeocoder(): FakeGeocoder {
  let currentResult: string | null | Error = FAKE_ADDRESS;
  return {
    async reverse() {
      if (currentResult instanceof Error) throw currentResult;
      return currentResult;
    },
    setResult(result) {
      currentResult = result;
    },
  };
}
