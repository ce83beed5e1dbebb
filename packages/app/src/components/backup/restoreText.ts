import { formatCount } from "@pendage/shared";
import type { ReplaceImpact } from "../../services/backup/replaceImpact";
import type { RestoreSummary } from "../../services/backup/restoreArchive";

const MAX_LISTED_NAME_COUNT = 6;

function formatNameList(names: readonly string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  const items = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`);
  return items.join(", ") + (hiddenCount > 0 ? ` and ${hiddenCount} more` : "");
}

/** Returns null when Replace overwrites no record on this phone. */
export function describeReplaceImpact(impact: ReplaceImpact): string | null {
  const { overwrittenNames, lostStationCount, lostEditCount } = impact;
  const targets = [
    ...(overwrittenNames.length > 0 ? [formatNameList(overwrittenNames)] : []),
    ...(impact.overwritesChecklist ? ["the gear checklist"] : []),
  ];
  if (targets.length === 0) return null;
  if (impact.overwritesSettings) targets.push("the display settings");

  const losses = [
    ...(lostStationCount > 0 ? [formatCount(lostStationCount, "station")] : []),
    ...(lostEditCount > 0 ? [formatCount(lostEditCount, "edit")] : []),
  ];
  const lossSentence =
    losses.length > 0
      ? `You will lose ${losses.join(" and ")} that the backup does not have.`
      : "No station or edit there is newer than the backup.";
  return `This overwrites ${targets.join(" and ")}. ${lossSentence} Everything else is kept.`;
}

export function describeRestoreSummary(summary: RestoreSummary): string {
  if (!summary.hasChanges) return "This phone already had everything in the backup.";
  const outcome =
    summary.addedStationCount > 0
      ? `${formatCount(summary.addedStationCount, "station")} added to your notebook.`
      : "Your notebook has been updated from the backup.";
  return summary.suffixedCodes.length > 0
    ? `${outcome} Codes already in use here were given a suffix: ${formatNameList(summary.suffixedCodes)}.`
    : outcome;
}
