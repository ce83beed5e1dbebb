import { roundToDecimals } from "../common";
import {
  HCL_RESULTS,
  SPECIMEN_CATEGORIES,
  type AiLabel,
  type HclResult,
  type SpecimenCategory,
} from "../schemas";

const SUGGESTION_COUNT = 3;

/** Calcium carbonate always fizzes in cold dilute HCl. */
const ALWAYS_REACTIVE_NAMES = ["Limestone", "Travertine", "Calcite", "Aragonite"];

/** Rocks that fizz strongly when their grains, clasts or cement are calcite. */
const POSSIBLY_REACTIVE_ROCKS = [
  "Marble",
  "Sandstone",
  "Conglomerate",
  "Breccia",
  "Shale",
  "Schist",
  "Tuff",
];

/**
 * The test is made on the whole rock. A reaction therefore rules out no mineral (pyrite occurs in
 * limestone), and a weak one rules out no rock (a calcite vein gives it). Fossils can be silicified.
 */
export function isRuledOutByHcl(
  { label, category }: Pick<AiLabel, "label" | "category">,
  hclTest: HclResult | null,
): boolean {
  const isAlwaysReactive = ALWAYS_REACTIVE_NAMES.includes(label);
  if (hclTest === "none" || hclTest === "powder") return isAlwaysReactive;
  if (hclTest !== "strong" || category !== "rock") return false;
  return !isAlwaysReactive && !POSSIBLY_REACTIVE_ROCKS.includes(label);
}

/** Returns the three best labels of `category` that `hclTest` allows. */
export function selectSuggestions(
  labels: readonly AiLabel[],
  category: SpecimenCategory,
  hclTest: HclResult | null,
): AiLabel[] {
  return labels
    .filter((label) => label.category === category && !isRuledOutByHcl(label, hclTest))
    .sort((first, second) => second.score - first.score)
    .slice(0, SUGGESTION_COUNT);
}

/** Keeps the labels that some HCl result would show, since the test may be made after the photo. */
export function selectStoredLabels(labels: readonly AiLabel[]): AiLabel[] {
  const shownLabels = new Set(
    SPECIMEN_CATEGORIES.flatMap((category) =>
      [null, ...HCL_RESULTS].flatMap((hclTest) => selectSuggestions(labels, category, hclTest)),
    ),
  );
  return labels
    .filter((label) => shownLabels.has(label))
    .map((label) => ({ ...label, score: roundToDecimals(label.score, 4) }));
}
