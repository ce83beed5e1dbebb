import { createSearchPredicate, normalizeSearchText, parseDecimal } from "../common";
import { CHRONO_UNITS, getChronoLineage } from "./chart";
import type { AgeRange, ChronoUnit } from "./chronoUnit";

/** Traditional names that maps still print, by unit id. */
const SYNONYMS_BY_UNIT_ID: Record<string, readonly string[]> = {
  UpperJurassic: ["Malm"],
  MiddleJurassic: ["Dogger"],
  LowerJurassic: ["Lias"],
  Tithonian: ["Portlandian", "Portlandien"],
  Rupelian: ["Stampian", "Stampien"],
};

/** Maps dated with an older chart place a boundary up to this fraction of its age away. */
const BOUNDARY_TOLERANCE_RATIO = 0.015;

/** Returns the normalized names of `unit`: English, French, British, geochronologic and traditional. */
function listNames(unit: ChronoUnit): string[] {
  const englishName = unit.id.startsWith("CambrianS") ? `Cambrian ${unit.name}` : unit.name;
  const names = [
    unit.name,
    unit.nameFr,
    englishName,
    englishName.replace("Upper", "Late").replace("Lower", "Early"),
    englishName.replace("Paleo", "Palaeo").replace(/rchean$/, "rchaean"),
    ...(SYNONYMS_BY_UNIT_ID[unit.id] ?? []),
  ];
  return [...new Set(names.map(normalizeSearchText))];
}

let namesByUnit: Map<ChronoUnit, string[]> | undefined;

function getNames(unit: ChronoUnit): string[] {
  namesByUnit ??= new Map(CHRONO_UNITS.map((chartUnit) => [chartUnit, listNames(chartUnit)]));
  return namesByUnit.get(unit) ?? [];
}

/** Finds the unit with exactly this name, ignoring case and accents: "Late Jurassic", "bajocien". */
export function findChronoUnitByName(name: string): ChronoUnit | null {
  const normalizedName = normalizeSearchText(name).trim();
  return CHRONO_UNITS.find((unit) => getNames(unit).includes(normalizedName)) ?? null;
}

/** Returns the units that contain `ageMa`, from the root down. A boundary is in the younger unit. */
export function findChronoUnitsAtAge(ageMa: number): ChronoUnit[] {
  return CHRONO_UNITS.filter(
    ({ startMa, endMa }) => ageMa <= startMa && (ageMa > endMa || (ageMa === 0 && endMa === 0)),
  );
}

/** Returns the chart boundary closest to `ageMa`, or `ageMa` when none is within the tolerance. */
function snapToBoundary(ageMa: number): number {
  const closestMa = CHRONO_UNITS.map((unit) => unit.startMa).reduce((bestMa, boundaryMa) =>
    Math.abs(boundaryMa - ageMa) < Math.abs(bestMa - ageMa) ? boundaryMa : bestMa,
  );
  return Math.abs(closestMa - ageMa) <= ageMa * BOUNDARY_TOLERANCE_RATIO ? closestMa : ageMa;
}

/** Finds the lowest-ranked unit that contains `range`. Returns null when none contains all of it. */
export function findChronoUnitForRange(range: AgeRange): ChronoUnit | null {
  const snappedRange = {
    startMa: snapToBoundary(range.startMa),
    endMa: snapToBoundary(range.endMa),
  };
  const { startMa, endMa } = snappedRange.startMa > snappedRange.endMa ? snappedRange : range;
  return (
    findChronoUnitsAtAge(startMa)
      .filter((unit) => unit.endMa <= endMa)
      .at(-1) ?? null
  );
}

/** Parses "168", "168,5 Ma", "12 ka" or "2.7 Ga" to millions of years. */
function parseAgeMa(text: string): number | null {
  const [, numberText = "", unitText = ""] = /^~?(.*?)(ka|ma|ga)?$/is.exec(text.trim()) ?? [];
  const value = parseDecimal(numberText);
  if (value === null) return null;
  if (unitText.toLowerCase() === "ka") return value / 1000;
  return unitText.toLowerCase() === "ga" ? value * 1000 : value;
}

/** Searches by age, shortest unit first, or by name, with names that start with `query` first. */
export function searchChronoUnits(query: string): ChronoUnit[] {
  const ageMa = parseAgeMa(query);
  if (ageMa !== null) return findChronoUnitsAtAge(ageMa).reverse();

  const matchesQuery = createSearchPredicate(query);
  const prefix = normalizeSearchText(query).trim();
  const hasPrefix = (unit: ChronoUnit): boolean =>
    getNames(unit).some((name) => name.startsWith(prefix));
  const units = CHRONO_UNITS.filter((unit) => getNames(unit).some(matchesQuery));
  return [...units.filter(hasPrefix), ...units.filter((unit) => !hasPrefix(unit))];
}

/** Returns the normalized names of `unit` and its ancestors, so "Jurassic" finds a Bajocian station. */
export function getChronoSearchText(unit: ChronoUnit): string {
  return getChronoLineage(unit).flatMap(getNames).join(" ");
}
