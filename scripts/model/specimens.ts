import { readFileSync } from "node:fs";
import { SPECIMEN_CLASSES, type SpecimenCategory } from "@pendage/shared";
import Papa from "papaparse";
import { getPhotoPath } from "./paths";

export const FOLD_COUNT = 5;
/** One photographer in this many is left out of the shipped model, for the reference test. */
const HOLDOUT_INTERVAL = 5;
/** One synthetic fossil image in this many is used, which evens out the fossil classes. */
const SYNTHETIC_INTERVAL = 3;

/** Directories whose name is not the class name. A merged class takes its commonest member's name. */
const CLASS_NAMES: Record<string, string> = {
  bauxite_laterite: "bauxite",
  gneiss_migmatite: "gneiss",
  goethite_limonite: "goethite",
  jasper_chert: "chert",
  marcasite_pyrite: "pyrite",
  phyllite_slate: "phyllite",
  shale_mudstone: "shale",
};

/** One row of specimens/credits.csv. `group` identifies a photographer or collection. */
export type CreditRow = Record<
  | "file"
  | "class"
  | "source_label"
  | "is_synthetic"
  | "group"
  | "author"
  | "licence"
  | "origin"
  | "title",
  string
> & {
  category: SpecimenCategory;
};

export interface Specimen {
  photoPath: string;
  classIndex: number;
  /** The cross-validation fold; null for a synthetic image, which is only ever trained on. */
  foldIndex: number | null;
  isHeldOut: boolean;
}

export function readCreditRows(): CreditRow[] {
  const csv = readFileSync(getPhotoPath("specimens/credits.csv"), "utf8");
  return Papa.parse<CreditRow>(csv, { header: true, skipEmptyLines: true }).data;
}

/** Returns -1 for a photo of a type that has no class. */
function findClassIndex(row: CreditRow): number {
  const directoryName = row.class === "other" ? row.source_label : row.class;
  const name = (CLASS_NAMES[directoryName] ?? directoryName).replaceAll("_", " ");
  return SPECIMEN_CLASSES[row.category].findIndex((label) => label.toLowerCase() === name);
}

/** Puts each group, largest first, in the fold that has the fewest photos so far. */
function assignFolds(rows: CreditRow[]): Map<string, number> {
  const groupSizes = new Map<string, number>();
  for (const { group } of rows) groupSizes.set(group, (groupSizes.get(group) ?? 0) + 1);
  const foldSizes = new Array<number>(FOLD_COUNT).fill(0);
  const folds = new Map<string, number>();
  for (const [group, size] of [...groupSizes].sort((first, second) => second[1] - first[1])) {
    const smallestSize = Math.min(...foldSizes);
    const foldIndex = foldSizes.indexOf(smallestSize);
    foldSizes[foldIndex] = smallestSize + size;
    folds.set(group, foldIndex);
  }
  return folds;
}

export function listSpecimens(category: SpecimenCategory): Specimen[] {
  const rows = readCreditRows()
    .filter((row) => row.category === category && findClassIndex(row) >= 0)
    .filter((row, index) => row.is_synthetic === "0" || index % SYNTHETIC_INTERVAL === 0);
  const folds = assignFolds(rows.filter((row) => row.is_synthetic === "0"));
  return rows.map((row) => ({
    photoPath: getPhotoPath(`specimens/${row.file}`),
    classIndex: findClassIndex(row),
    foldIndex: folds.get(row.group) ?? null,
    isHeldOut: row.is_synthetic === "0" && Number(row.group) % HOLDOUT_INTERVAL === 2,
  }));
}
