/** From the longest rank to the shortest. */
export const CHRONO_RANKS = [
  "supereon",
  "eon",
  "era",
  "period",
  "subperiod",
  "epoch",
  "age",
] as const;
export type ChronoRank = (typeof CHRONO_RANKS)[number];

export const CHRONO_RANK_LABELS: Record<ChronoRank, string> = {
  supereon: "Supereon",
  eon: "Eon",
  era: "Era",
  period: "Period",
  subperiod: "Subperiod",
  epoch: "Epoch",
  age: "Age",
};

/** Ages are in millions of years before present, so `startMa` is greater than `endMa`. */
export interface AgeRange {
  startMa: number;
  endMa: number;
}

export interface ChronoUnit extends AgeRange {
  id: string;
  name: string;
  nameFr: string;
  rank: ChronoRank;
  parentId: string | null;
  colorHex: string;
  startUncertaintyMa: number | null;
  isStartApproximate: boolean;
}

/** Formats a range with the digits of the chart: "170.9 – 168.2 Ma". */
export function formatAgeRange({ startMa, endMa }: AgeRange): string {
  return `${startMa} – ${endMa} Ma`;
}

/** Formats the base of `unit` as the chart prints it: "170.9 ± 0.8 Ma", "~237 Ma". */
export function formatStartAge(unit: ChronoUnit): string {
  if (unit.isStartApproximate) return `~${unit.startMa} Ma`;
  if (unit.startUncertaintyMa === null) return `${unit.startMa} Ma`;
  return `${unit.startMa} ± ${unit.startUncertaintyMa} Ma`;
}
