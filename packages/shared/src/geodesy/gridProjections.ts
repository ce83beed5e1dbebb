import proj4 from "proj4";
import type { Coordinates } from "./coordinates";

/** Metres on a projected grid. */
export interface GridPosition {
  easting: number;
  northing: number;
}

export interface UtmPosition extends GridPosition {
  zone: number;
  /** The latitude band, "C" to "X". "N" and later letters are north of the equator. */
  band: string;
}

const UTM_BANDS = "CDEFGHJKLMNPQRSTUVWX";

/** EPSG:2154. Its datum, RGF93, is taken as WGS 84; they differ by about 1 m. */
const LAMBERT_93 =
  "+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80";

function projectToGrid(definition: string, { lat, lon }: Coordinates): GridPosition {
  const { x, y } = proj4(definition).forward({ x: lon, y: lat });
  return { easting: x, northing: y };
}

function unprojectFromGrid(definition: string, { easting, northing }: GridPosition): Coordinates {
  const { x, y } = proj4(definition).inverse({ x: easting, y: northing });
  return { lat: y, lon: x };
}

function getUtmDefinition(zone: number, band: string): string {
  return `+proj=utm +zone=${zone} +datum=WGS84${band < "N" ? " +south" : ""}`;
}

/** Returns the UTM zone, with the exceptions for south-west Norway (band V) and Svalbard (X). */
function computeUtmZone(lon: number, band: string): number {
  if (band === "V" && lon >= 3 && lon < 12) return 32;
  if (band === "X" && lon >= 0 && lon < 42) return 31 + 2 * Math.floor((lon + 3) / 12);
  return Math.min(Math.floor((lon + 180) / 6) + 1, 60);
}

/** Returns null south of 80° S and north of 84° N, where UTM is undefined. */
export function convertToUtm(coordinates: Coordinates): UtmPosition | null {
  if (coordinates.lat < -80 || coordinates.lat > 84) return null;
  const band = UTM_BANDS[Math.floor((coordinates.lat + 80) / 8)] ?? "X";
  const zone = computeUtmZone(coordinates.lon, band);
  return { zone, band, ...projectToGrid(getUtmDefinition(zone, band), coordinates) };
}

/** Returns null when the zone or the easting is out of range, or the northing is outside `band`. */
export function convertFromUtm(position: UtmPosition): Coordinates | null {
  const { zone, band, easting, northing } = position;
  const bandIndex = UTM_BANDS.indexOf(band);
  if (zone < 1 || zone > 60 || bandIndex < 0 || easting > 1e6 || northing > 1e7) return null;
  const coordinates = unprojectFromGrid(getUtmDefinition(zone, band), position);
  const southLat = bandIndex * 8 - 80;
  const northLat = band === "X" ? 84 : southLat + 8;
  const tolerance = 0.01;
  const isInBand = coordinates.lat > southLat - tolerance && coordinates.lat < northLat + tolerance;
  return isInBand ? coordinates : null;
}

/** Tests the area of use of EPSG:2154: mainland France and Corsica. */
function isInLambert93Area({ lat, lon }: Coordinates): boolean {
  return lat >= 41.15 && lat <= 51.56 && lon >= -9.86 && lon <= 10.38;
}

/** Returns null outside mainland France and Corsica. */
export function convertToLambert93(coordinates: Coordinates): GridPosition | null {
  return isInLambert93Area(coordinates) ? projectToGrid(LAMBERT_93, coordinates) : null;
}

/** Returns null outside mainland France and Corsica. */
export function convertFromLambert93(position: GridPosition): Coordinates | null {
  const coordinates = unprojectFromGrid(LAMBERT_93, position);
  return isInLambert93Area(coordinates) ? coordinates : null;
}
