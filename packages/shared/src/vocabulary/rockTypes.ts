import { createSearchPredicate, normalizeSearchText } from "../common";
import type { Station } from "../schemas";
import { ROCK_FAMILIES, ROCK_ROWS, type RockFamily } from "./rockTable";

export interface RockType {
  id: string;
  name: string;
  nameFr: string;
  family: RockFamily;
  /** The English name, the French name and the synonyms, normalized for search. */
  searchNames: readonly string[];
}

export const ROCK_TYPES: readonly RockType[] = ROCK_FAMILIES.flatMap((family) =>
  ROCK_ROWS[family].map(([id, name, nameFr, ...synonyms]) => ({
    id,
    name,
    nameFr,
    family,
    searchNames: [name, nameFr, ...synonyms].map(normalizeSearchText),
  })),
);

const ROCK_TYPE_BY_ID = new Map(ROCK_TYPES.map((rockType) => [rockType.id, rockType]));

/** Returns null when `id` is null or is not in the vocabulary. */
export function getRockType(id: string | null): RockType | null {
  return id === null ? null : (ROCK_TYPE_BY_ID.get(id) ?? null);
}

/** Searches English names, French names and synonyms. Names that start with `query` come first. */
export function searchRockTypes(query: string): RockType[] {
  const matchesQuery = createSearchPredicate(query);
  const prefix = normalizeSearchText(query).trim();
  const hasPrefix = (rockType: RockType): boolean =>
    rockType.searchNames.some((name) => name.startsWith(prefix));
  const rockTypes = ROCK_TYPES.filter((rockType) => rockType.searchNames.some(matchesQuery));
  return [...rockTypes.filter(hasPrefix), ...rockTypes.filter((rockType) => !hasPrefix(rockType))];
}

/** Reduces `text` to singular words between single spaces, so that "Marnes," contains " marne ". */
function normalizeWords(text: string): string {
  const words = normalizeSearchText(text).split(/[^a-z]+/);
  return ` ${words.map((word) => word.replace(/s$/, "")).join(" ")} `;
}

/**
 * Finds the first rock that an English or French `text` names, preferring the longer of two names
 * at one position: "Calcaires marneux et marnes" is marly limestone.
 */
export function findRockTypeInText(text: string): RockType | null {
  const words = normalizeWords(text);
  const matches = ROCK_TYPES.flatMap((rockType) =>
    rockType.searchNames.map((name) => ({
      rockType,
      name,
      index: words.indexOf(normalizeWords(name)),
    })),
  ).filter((match) => match.index >= 0);
  matches.sort((a, b) => a.index - b.index || b.name.length - a.name.length);
  return matches[0]?.rockType ?? null;
}

/**
 * Formats the rock of a station on one line, without repeating a name that the description already
 * has: "Limestone, crinoidal", "Ochre limestone". Returns "" when the station has neither field.
 */
export function formatLithology(station: Pick<Station, "rockType" | "lithology">): string {
  const description = station.lithology.trim().replace(/\s+/g, " ");
  const name = getRockType(station.rockType)?.name;
  if (name === undefined || normalizeWords(description).includes(normalizeWords(name))) {
    return description;
  }
  return description ? `${name}, ${description}` : name;
}
