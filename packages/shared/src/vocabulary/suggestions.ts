import { createSearchPredicate, normalizeSearchText } from "../common";

/** Returns the key under which two labels are equal despite case, accents and outer spaces. */
export function getLabelKey(label: string): string {
  return normalizeSearchText(label).trim();
}

/** Returns each of `labels` once, in order, leaving out those equal to one of `excludedLabels`. */
export function listDistinctLabels(
  labels: readonly string[],
  excludedLabels: readonly string[] = [],
): string[] {
  const seenKeys = new Set(excludedLabels.map(getLabelKey));
  const distinctLabels: string[] = [];
  for (const label of labels) {
    const key = getLabelKey(label);
    if (!seenKeys.has(key)) distinctLabels.push(label);
    seenKeys.add(key);
  }
  return distinctLabels;
}

/** Returns the `labels` that match `query`, in order, with those that start with it first. */
export function searchLabels(labels: readonly string[], query: string): string[] {
  const matchesQuery = createSearchPredicate(query);
  const hasPrefix = (label: string): boolean => getLabelKey(label).startsWith(getLabelKey(query));
  const matches = labels.filter((label) => matchesQuery(getLabelKey(label)));
  return [...matches.filter(hasPrefix), ...matches.filter((label) => !hasPrefix(label))];
}
