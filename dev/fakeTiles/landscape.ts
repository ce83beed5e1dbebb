import type { TileCoordinates } from "@pendage/map";
import type { LandMask } from "./landMask";
import { computeFractalNoise, computeNoise, hashCell } from "./noise";
import { createSampleGrid, type Rings, type SampleGrid, type ScatteredPoint } from "./sampleGrid";
import { STRATA, type Stratum } from "./strata";

/** An invented fold belt under one tile. Every theme draws from it, so the layers agree. */
export interface Landscape {
  traceUnits(): { stratum: Stratum; rings: Rings }[];
  traceFaults(): { isThrust: boolean; rings: Rings }[];
  /** Returns nested regions, each higher than the one before. */
  traceElevations(): Rings[];
  traceSea(): Rings;
  traceWoods(): Rings;
  traceRivers(): Rings;
  traceRoads(roadClass: RoadClass): Rings;
  scatterPoints: SampleGrid["scatterPoints"];
  scatterVillages(): (ScatteredPoint & { name: string })[];
}

export const ROAD_CLASSES = ["path", "minor", "primary"] as const;
type RoadClass = (typeof ROAD_CLASSES)[number];

const ROAD_SPACINGS: Record<RoadClass, number> = { path: 1.4, minor: 2.6, primary: 7 };
const VILLAGE_NAMES = [
  "Combe",
  "Cluse",
  "Crêt",
  "Reculée",
  "Doline",
  "Lapiaz",
  "Chaux",
  "Perrière",
];
const CONTOUR_LEVELS = Array.from({ length: 19 }, (_, index) => index / 10 - 0.9);
/** The land mask is too coarse for finer zooms, where everything is land. */
const MAX_COASTLINE_ZOOM = 8;

/** Returns the size of the landscape's features. Each scale band is a different, coarser map. */
export function getUnitKm(zoom: number): number {
  if (zoom >= 12) return 1;
  if (zoom >= 9) return 4;
  if (zoom >= 6) return 35;
  return zoom >= 3 ? 260 : 1500;
}

function computeElevation(x: number, y: number): number {
  return computeFractalNoise(x / 3.2, y / 3.2, 10);
}

/** Returns the position in `STRATA` before faulting: folds that trend north-north-east. */
function computeStratigraphicLevel(x: number, y: number): number {
  const foldPhase = (0.9 * x + 0.43 * y) / 1.15 + 2.2 * computeNoise(x / 7, y / 7, 20);
  const foldAmplitude = 1.7 + 0.8 * computeNoise(x / 5, y / 9, 21);
  return STRATA.length / 2 + foldAmplitude * Math.sin(foldPhase) + 1.5 * computeElevation(x, y);
}

/** Returns a value whose integer part identifies a fault block. */
function computeFaultBlock(x: number, y: number): number {
  return (0.45 * x - 0.89 * y) / 6.5 + 0.3 * computeNoise(x / 8, y / 8, 30);
}

function listIntegers(values: number[]): number[] {
  return [...new Set(values.map(Math.floor))];
}

export function createLandscape(
  tile: TileCoordinates,
  landMask: LandMask,
  unitKm: number,
): Landscape {
  const grid = createSampleGrid(tile, unitKm);
  const { sampleField, traceRings, worldSize } = grid;
  const land = sampleField((x, y) =>
    tile.z > MAX_COASTLINE_ZOOM ? 1 : landMask(x / worldSize, y / worldSize),
  );
  const traceOnLand = (values: number[]): Rings =>
    traceRings(
      tile.z > MAX_COASTLINE_ZOOM
        ? values
        : values.map((value, index) => Math.min(value, land[index] ?? 0)),
    );

  function traceUnits(): ReturnType<Landscape["traceUnits"]> {
    const levels = sampleField(computeStratigraphicLevel);
    const blocks = sampleField(computeFaultBlock);
    return listIntegers(blocks).flatMap((block) => {
      const faultThrow = (block % 2 === 0 ? 0.7 : -0.7) * (0.4 + hashCell(block, 0, 31));
      return STRATA.map((stratum, stratumIndex) => {
        const base = stratumIndex === 0 ? -Infinity : stratumIndex;
        const top = stratumIndex === STRATA.length - 1 ? Infinity : stratumIndex + 1;
        // Positive only between the two contacts of the stratum and the two faults of the block.
        const distances = levels.map((level, index) => {
          const blockDistance = 0.5 - Math.abs((blocks[index] ?? 0) - block - 0.5);
          return Math.min(level + faultThrow - base, top - level - faultThrow, 10 * blockDistance);
        });
        return { stratum, rings: traceOnLand(distances) };
      }).filter((unit) => unit.rings.length > 0);
    });
  }

  function traceFaults(): ReturnType<Landscape["traceFaults"]> {
    if (tile.z <= MAX_COASTLINE_ZOOM) return [];
    const blocks = sampleField(computeFaultBlock);
    return listIntegers(blocks)
      .filter((block) => blocks.some((value) => value < block))
      .map((block) => ({ isThrust: block % 3 === 0, rings: traceRings(blocks, block) }));
  }

  const traceNetwork = (spacing: number, seed: number): Rings =>
    tile.z <= MAX_COASTLINE_ZOOM
      ? []
      : traceRings(sampleField((x, y) => computeFractalNoise(x / spacing, y / spacing, seed)));

  return {
    traceUnits,
    traceFaults,
    traceElevations() {
      const elevations = sampleField(computeElevation);
      return CONTOUR_LEVELS.map((level) => traceRings(elevations, level));
    },
    traceSea: () => traceRings(land.map((value) => -value)),
    traceWoods: () => traceOnLand(sampleField((x, y) => computeFractalNoise(x, y, 40) - 0.12)),
    traceRivers: () => traceNetwork(5, 50),
    traceRoads: (roadClass) =>
      traceNetwork(ROAD_SPACINGS[roadClass], 60 + 3 * ROAD_CLASSES.indexOf(roadClass)),
    scatterPoints: grid.scatterPoints,
    scatterVillages: () =>
      (tile.z <= MAX_COASTLINE_ZOOM ? [] : grid.scatterPoints(3.5, 70)).map((village) => ({
        ...village,
        name: `${VILLAGE_NAMES[Math.floor(village.variant * VILLAGE_NAMES.length)]} (simulated)`,
      })),
  };
}
