import { getChronoUnit } from "../chronostratigraphy";
import type { Station } from "../schemas";
import { findRockTypeInText, formatLithology } from "./rockTypes";
import { getLabelKey } from "./suggestions";

export const ROCK_FIELD_NAMES = ["rockType", "lithology", "chronoUnitId", "texture"] as const;
export type RockFields = Pick<Station, (typeof ROCK_FIELD_NAMES)[number]>;

export const EMPTY_ROCK: RockFields = {
  rockType: null,
  lithology: "",
  chronoUnitId: null,
  texture: "",
};

/** Returns the fields that are empty in `current` and set in `source`, or null when there is none. */
function selectMissingFields(current: RockFields, source: RockFields): Partial<RockFields> | null {
  const names = ROCK_FIELD_NAMES.filter((name) => !current[name]?.trim() && source[name]?.trim());
  return names.length > 0 ? Object.fromEntries(names.map((name) => [name, source[name]])) : null;
}

/** Returns what `previous` can add to `current`: nothing when they name different rock types. */
export function suggestFromPreviousRock(
  current: RockFields,
  previous: RockFields,
): Partial<RockFields> | null {
  const isOtherRock =
    current.rockType && previous.rockType && current.rockType !== previous.rockType;
  return isOtherRock ? null : selectMissingFields(current, previous);
}

/** Returns what a mapped unit can add to `current`: only its age once the rock is described. */
export function suggestFromMappedUnit(
  current: RockFields,
  mappedUnit: Pick<RockFields, "lithology" | "chronoUnitId">,
): Partial<RockFields> | null {
  const { lithology, chronoUnitId } = mappedUnit;
  if (formatLithology(current) !== "")
    return selectMissingFields(current, { ...EMPTY_ROCK, chronoUnitId });

  const rockType = findRockTypeInText(lithology);
  const isOnlyRockName = rockType?.searchNames.includes(getLabelKey(lithology));
  return selectMissingFields(current, {
    ...EMPTY_ROCK,
    rockType: rockType?.id ?? null,
    lithology: isOnlyRockName ? "" : lithology,
    chronoUnitId,
  });
}

/** Formats suggested fields on one line: "Limestone, crinoidal · Bajocian · grainstone". */
export function formatRockSuggestion(suggestion: Partial<RockFields>): string {
  const rock = { ...EMPTY_ROCK, ...suggestion };
  return [formatLithology(rock), getChronoUnit(rock.chronoUnitId)?.name, rock.texture]
    .filter(Boolean)
    .join(" · ");
}
