import { readdirSync } from "node:fs";
import path from "node:path";
import { getPhotoPath } from "./paths";
import { Random } from "./Random";
import specimenScaleLabels from "./specimenScaleLabels.json";
import { readCreditRows } from "./specimens";

const COMPOSITE_COUNT = 4000;
/** One source photo or photographer in this many is kept for validation. */
const VALIDATION_INTERVAL = 5;
const BACKGROUND_DIRECTORY = "scale/open/backgrounds";

/** None of these comes from the test photos. */
export interface ScaleSample {
  id: string;
  kind: "outcrop" | "specimen";
  photoPath: string;
  hasScale: boolean;
  isValidation: boolean;
  /** Set for a composite drawn over the photo; null for the unaltered photo. */
  compositeSeed: number | null;
}

/** Several crops share one source photo, which the file name starts with. */
function listOutcropPhotos(): ScaleSample[] {
  const fileNames = readdirSync(getPhotoPath(BACKGROUND_DIRECTORY)).sort();
  const getSourceId = (fileName: string): string => fileName.replace(/_.*/, "");
  const sourceIds = [...new Set(fileNames.map(getSourceId))];
  return fileNames.map((fileName) => ({
    id: path.parse(fileName).name,
    kind: "outcrop",
    photoPath: getPhotoPath(`${BACKGROUND_DIRECTORY}/${fileName}`),
    hasScale: false,
    isValidation: sourceIds.indexOf(getSourceId(fileName)) % VALIDATION_INTERVAL === 0,
    compositeSeed: null,
  }));
}

/** Specimen photos, model-labelled by file name. Those with a real scale are only for validation. */
function listSpecimenPhotos(): ScaleSample[] {
  return readCreditRows().flatMap(({ file, group }): ScaleSample[] => {
    const id = path.parse(file).name;
    const hasScale = specimenScaleLabels.withScale.includes(id);
    if (!hasScale && !specimenScaleLabels.withoutScale.includes(id)) return [];
    const isValidation = hasScale || Number(group) % VALIDATION_INTERVAL === 0;
    return [
      {
        id,
        kind: "specimen",
        photoPath: getPhotoPath(`specimens/${file}`),
        hasScale,
        isValidation,
        compositeSeed: null,
      },
    ];
  });
}

export function listScaleSamples(): ScaleSample[] {
  const photos = [...listOutcropPhotos(), ...listSpecimenPhotos()];
  const random = new Random(0);
  const composites = Array.from({ length: COMPOSITE_COUNT }, (_, seed) => {
    const kind = random.sampleBoolean(0.6) ? "outcrop" : "specimen";
    const background = random.sampleItem(
      photos.filter((photo) => photo.kind === kind && !photo.hasScale),
    );
    // Validation needs more negatives than training, where every cell off the object is one.
    const hasScale = random.sampleBoolean(background.isValidation ? 0.5 : 0.85);
    return { ...background, id: `composite${seed}`, hasScale, compositeSeed: seed };
  });
  return [...photos, ...composites];
}
