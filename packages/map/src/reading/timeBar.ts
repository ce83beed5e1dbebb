import { clampNumber, CHRONO_UNITS, type AgeRange, type ChronoUnit } from "@pendage/shared";

export interface TimeBar {
  /** Chart units from oldest to youngest, without gaps, ending today. */
  units: ChronoUnit[];
  startMa: number;
  /** Where the marked range starts and ends, as fractions of the bar from its old end. */
  startFraction: number;
  endFraction: number;
}

const PHANEROZOIC_START_MA = 539;

/** Places `range` among the Phanerozoic periods or, when it is older, among the eras of all time. */
export function buildTimeBar(range: AgeRange): TimeBar {
  const isInScale = (unit: ChronoUnit): boolean =>
    range.startMa <= PHANEROZOIC_START_MA
      ? unit.rank === "period" && unit.startMa <= PHANEROZOIC_START_MA
      : unit.rank === "era" || unit.id === "Hadean";
  const units = CHRONO_UNITS.filter(isInScale).sort((a, b) => b.startMa - a.startMa);
  const startMa = Math.max(...units.map((unit) => unit.startMa));
  const getFraction = (ageMa: number): number => clampNumber(1 - ageMa / startMa, 0, 1);
  return {
    units,
    startMa,
    startFraction: getFraction(range.startMa),
    endFraction: getFraction(range.endMa),
  };
}
