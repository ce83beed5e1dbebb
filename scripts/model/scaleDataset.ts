import { readdirSync } from "node:fs";
import path from "node:path";
import { getPhotoPath } from "./paths";
import { Random } from "./Random";
import specimenScaleLabels from "./specimenScaleLabels.json";
import { readCreditRows } from "./specimens";

const TRAINING_COMPOSITE_COUNT = 4500;
const VALIDATION_COMPOSITE_COUNT = 500;
/** One source photo or photographer in this many is kept for validation. */
const VALIDATION_INTERVAL = 5;
/** One scale-free specimen photo in this many is also a sample as it is. */
const SPECIMEN_INTERVAL = 3;
const BACKGROUND_DIRECTORY = "scale/open/backgrounds";

/** None of these comes from the test photos. */
export interface ScaleSample {
  id: string;
  photoPath: string;
  hasScale: boolean;
  isValidation: boolean;
  /** Set for a composite drawn over the photo; null for the unaltered photo. */
  composite: { seed: number; isTiled: boolean; objectCount: number } | null;
}

/** Several crops share one source photo, which the file name starts with. */
function listOutcropPhotos(): ScaleSample[] {
  const fileNames = readdirSync(getPhotoPath(BACKGROUND_DIRECTORY)).sort();
  const getSourceId = (fileName: string): string => fileName.replace(/_.*/, "");
  const sourceIds = [...new Set(fileNames.map(getSourceId))];
  return fileNames.map((fileName) => ({
    id: path.parse(fileName).name,
    photoPath: getPhotoPath(`${BACKGROUND_DIRECTORY}/${fileName}`),
    hasScale: false,
    isValidation: sourceIds.indexOf(getSourceId(fileName)) % VALIDATION_INTERVAL === 0,
    composite: null,
  }));
}

/** Real specimen photos. One that is model-labelled neither way is taken to have no scale. */
function listSpecimenPhotos(): (ScaleSample & { isRock: boolean })[] {
  return readCreditRows()
    .filter((row) => row.is_synthetic === "0")
    .map(({ file, group, category }) => ({
      id: path.parse(file).name,
      photoPath: getPhotoPath(`specimens/${file}`),
      hasScale: specimenScaleLabels.withScale.includes(path.parse(file).name),
      isValidation: Number(group) % VALIDATION_INTERVAL === 0,
      composite: null,
      isRock: category === "rock",
    }))
    .filter(({ id }) => !specimenScaleLabels.uncertain.includes(id));
}

/** Backgrounds are outcrops, rock faces tiled from a specimen, and whole specimens. */
function listComposites(isValidation: boolean): ScaleSample[] {
  const isBackground = (photo: ScaleSample): boolean =>
    !photo.hasScale && photo.isValidation === isValidation;
  const specimens = listSpecimenPhotos().filter(isBackground);
  const outcropSource = { photos: listOutcropPhotos().filter(isBackground), isTiled: false };
  const sources = [
    outcropSource,
    outcropSource,
    { photos: specimens.filter(({ isRock }) => isRock), isTiled: true },
    { photos: specimens, isTiled: false },
  ];
  // Validation needs images without a scale. In training, every cell off the objects is a negative.
  const [length, firstSeed, objectCounts] = isValidation
    ? [VALIDATION_COMPOSITE_COUNT, TRAINING_COMPOSITE_COUNT, [0, 0, 1]]
    : [TRAINING_COMPOSITE_COUNT, 0, [0, 1, 2, 2, 3, 3, 4]];
  const random = new Random(0);
  return Array.from({ length }, (_, index) => {
    const { photos, isTiled } = random.sampleItem(sources);
    const composite = {
      seed: firstSeed + index,
      isTiled,
      objectCount: random.sampleItem(objectCounts),
    };
    return {
      id: `composite${composite.seed}`,
      photoPath: random.sampleItem(photos).photoPath,
      hasScale: composite.objectCount > 0,
      isValidation,
      composite,
    };
  });
}

export function listScaleSamples(): ScaleSample[] {
  return [
    ...listOutcropPhotos(),
    ...listSpecimenPhotos().filter(
      ({ hasScale }, index) => hasScale || index % SPECIMEN_INTERVAL === 0,
    ),
    ...listComposites(false),
    ...listComposites(true),
  ];
}
