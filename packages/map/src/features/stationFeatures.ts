import { computeDistance, type Coordinates, getStructureSymbol } from "@pendage/shared";
import { normalizeAzimuth, STRUCTURE_STYLES, type StructureAttitude } from "@pendage/shared";
import type { Feature, FeatureCollection, Point } from "geojson";

export interface MapStation extends Coordinates {
  id: string;
  code: string;
  /** In the order in which they were measured. */
  attitudes: readonly StructureAttitude[];
}

export type StationPress =
  { kind: "station"; stationId: string } | { kind: "cluster"; point: Coordinates };

type PlaneAttitude = Extract<StructureAttitude, { kind: "plane" }>;
type LineAttitude = Extract<StructureAttitude, { kind: "line" }>;
type Properties = Record<string, string | number>;

/** Returns the name of the sprite image that draws `attitude`. */
export function getSymbolImageId(attitude: StructureAttitude): string {
  return `${attitude.structureType}-${getStructureSymbol(attitude).name}`;
}

/** A map shows one plane per station: the first bedding, otherwise the first plane. */
function selectPlane(attitudes: readonly StructureAttitude[]): PlaneAttitude | undefined {
  const planes = attitudes.filter((attitude) => attitude.kind === "plane");
  return planes.find(({ structureType }) => structureType === "bedding") ?? planes[0];
}

function buildPlaneProperties(plane: PlaneAttitude): Properties {
  const dip = Math.round(plane.dip);
  return {
    planeImage: getSymbolImageId(plane),
    planeRotation: getStructureSymbol(plane).rotation,
    planeColor: STRUCTURE_STYLES[plane.structureType].color.light,
    dipDir: plane.dipDir,
    // The horizontal and vertical symbols carry no figure.
    ...(dip > 0 && dip < 90 && { dipLabel: String(dip) }),
  };
}

function buildLineProperties(line: LineAttitude): Properties {
  return {
    lineImage: getSymbolImageId(line),
    lineRotation: line.trend,
    lineColor: STRUCTURE_STYLES[line.structureType].color.light,
    plungeLabel: String(Math.round(line.plunge)),
  };
}

/** Returns the azimuth of the free side of the symbol: up dip, or across the arrow. */
function computeCodeAzimuth(plane?: PlaneAttitude, line?: LineAttitude): number {
  if (plane) return normalizeAzimuth(plane.dipDir + 180);
  return line ? normalizeAzimuth(line.trend + 90) : 0;
}

function buildStationFeature({ id, code, lat, lon, attitudes }: MapStation): Feature<Point> {
  const plane = selectPlane(attitudes);
  const line = attitudes.find((attitude) => attitude.kind === "line");
  return {
    type: "Feature",
    geometry: { type: "Point", coordinates: [lon, lat] },
    properties: {
      stationId: id,
      code,
      codeAzimuth: computeCodeAzimuth(plane, line),
      ...(plane && buildPlaneProperties(plane)),
      ...(line && buildLineProperties(line)),
    },
  };
}

/** Returns one feature per station, so that a cluster counts stations. */
export function buildStationFeatures(stations: readonly MapStation[]): FeatureCollection<Point> {
  return { type: "FeatureCollection", features: stations.map(buildStationFeature) };
}

/** Returns the station or cluster of `features` that is nearest to `pressPoint`. */
export function findStationPress(
  features: readonly Feature[],
  pressPoint: Coordinates,
): StationPress | null {
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== "Point") return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    const point = { lat, lon };
    return [
      { point, stationId: properties?.stationId, distance: computeDistance(pressPoint, point) },
    ];
  });
  const [nearest] = candidates.sort((a, b) => a.distance - b.distance);
  if (!nearest) return null;
  return typeof nearest.stationId === "string"
    ? { kind: "station", stationId: nearest.stationId }
    : { kind: "cluster", point: nearest.point };
}
