import { ROCK_TYPES, normalizeSearchText, type AiLabel, type Photo } from "@pendage/shared";
import type { Database } from "../db/database";
import { insertFossil, listFossils } from "../db/fossilRepository";
import { insertMineral, listMinerals } from "../db/mineralRepository";
import { updatePhoto } from "../db/photoRepository";
import { updateStation } from "../db/stationRepository";

function includesName(names: string[], name: string): boolean {
  return names.map(normalizeSearchText).includes(normalizeSearchText(name));
}

/** Sets the rock type, or adds the mineral or fossil unless the station already lists it. */
function applySuggestion(
  database: Database,
  stationId: string,
  { category, label }: AiLabel,
): void {
  if (category === "rock") {
    const rockType = ROCK_TYPES.find(({ name }) => name === label);
    if (!rockType) throw new RangeError(`label must be a rock type name, received "${label}"`);
    updateStation(database, stationId, { rockType: rockType.id });
  } else if (category === "mineral") {
    const names = listMinerals(database, stationId).map(({ name }) => name);
    if (!includesName(names, label))
      insertMineral(database, stationId, { name: label, abundancePct: null });
  } else {
    const taxa = listFossils(database, stationId).map(({ taxon }) => taxon);
    if (!includesName(taxa, label))
      insertFossil(database, stationId, { taxon: label, preservation: null });
  }
}

/** Records the user's answer to `suggestion`. Only "accepted" changes the station. */
export function recordDecision(
  database: Database,
  photo: Photo,
  suggestion: AiLabel,
  decision: AiLabel["decision"],
): void {
  if (decision === "accepted") applySuggestion(database, photo.stationId, suggestion);
  const aiLabels = photo.aiLabels.map((label) =>
    label.category === suggestion.category && label.label === suggestion.label
      ? { ...label, decision }
      : label,
  );
  updatePhoto(database, photo.id, { aiLabels });
}
