import type { HclResult } from "../schemas";

export const HCL_LABELS: Record<HclResult, string> = {
  none: "None",
  weak: "Weak",
  strong: "Strong",
  powder: "Powdered only",
};

export const HCL_NOT_TESTED_LABEL = "Not tested";

/** What each result usually means with cold 10% acid. */
export const HCL_INTERPRETATIONS: Record<HclResult, string> = {
  none: "No reaction: little or no carbonate.",
  weak: "Slow fizz: some calcite, as cement or in an impure rock.",
  strong: "Brisk fizz: calcite or aragonite.",
  powder: "Fizzes only when powdered: typical of dolomite.",
};
