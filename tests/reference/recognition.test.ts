// Runs the bundled model through the app's own LocalModel, on photos that it was not trained on.
import {
  SCALE_SCORE_THRESHOLD,
  SPECIMEN_CLASSES,
  selectSuggestions,
  type SpecimenCategory,
} from "@pendage/shared";
import { pathToFileURL } from "node:url";
import { createNodeLocalModel } from "../../packages/app/test/recognition/nodeLocalModel";
import { computeShare, formatPercentage, formatRankAccuracy } from "../../scripts/model/metrics";
import { listSpecimens } from "../../scripts/model/specimens";
import { getReferencePath, readReferenceJson } from "./referenceData";

/** Limits the duration of this file: an inference takes up to a second in WebAssembly. */
const MAX_PHOTOS_PER_CATEGORY = 100;

const localModel = createNodeLocalModel();

function sampleHeldOutSpecimens(category: SpecimenCategory) {
  const specimens = listSpecimens(category).filter(({ isHeldOut }) => isHeldOut);
  const stride = Math.ceil(specimens.length / MAX_PHOTOS_PER_CATEGORY);
  return specimens.filter((_, index) => index % stride === 0);
}

test("scale check on the 246 test photos", async () => {
  const photos: { file: string; hasScale: boolean }[] = readReferenceJson(
    "photos/scale/scale_test_labels.json",
  );
  const results = [];
  for (const { file, hasScale } of photos) {
    const score = await localModel.detectScale(
      pathToFileURL(getReferencePath(`photos/scale/${file}`)).href,
    );
    results.push({ hasScale, isDetected: score >= SCALE_SCORE_THRESHOLD });
  }
  const precision = computeShare(
    results.filter(({ isDetected }) => isDetected),
    ({ hasScale }) => hasScale,
  );
  const recall = computeShare(
    results.filter(({ hasScale }) => hasScale),
    ({ isDetected }) => isDetected,
  );
  console.log(
    `Scale: precision ${formatPercentage(precision)}, recall ${formatPercentage(recall)}, ${results.length} photos`,
  );

  expect(precision).toBeGreaterThanOrEqual(0.85);
  expect(recall).toBeGreaterThanOrEqual(0.85);
});

// These floors detect a broken model; the samples are too small to measure a target.
// `npm run model:evaluate` cross-validates on every photo.
test.each<[SpecimenCategory, number]>([
  ["rock", 0.37],
  ["mineral", 0.37],
  ["fossil", 0.7],
])(
  "%s identification on held-out photographers has a top-3 of at least %d",
  async (category, minimumShare) => {
    const ranks = [];
    for (const { photoPath, classIndex } of sampleHeldOutSpecimens(category)) {
      const suggestions = selectSuggestions(
        await localModel.classify(pathToFileURL(photoPath).href),
        category,
        null,
      );
      const rank = suggestions.findIndex(
        ({ label }) => label === SPECIMEN_CLASSES[category][classIndex],
      );
      ranks.push(rank === -1 ? Infinity : rank);
    }
    console.log(`${category}: ${formatRankAccuracy(ranks)}`);

    expect(computeShare(ranks, Number.isFinite)).toBeGreaterThanOrEqual(minimumShare);
  },
);
