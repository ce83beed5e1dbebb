export interface Geocoder {
  /** Returns the address of a WGS 84 position in degrees, or null when it has none. May reject. */
  reverse(lat: number, lon: number): Promise<string | null>;
}
