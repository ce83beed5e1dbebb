/** Prints identification accuracy in five-fold cross-validation, grouped by photographer. */
import { SPECIMEN_CATEGORIES, SPECIMEN_CLASSES } from "@pendage/shared";
import { readBackboneLayers } from "./backboneWeights";
import { formatRankAccuracy } from "./metrics";
import { computeLayerWeights, extractSpecimenFeatures } from "./specimenFeatures";
import { listSpecimens } from "./specimens";
import { crossValidate } from "./trainClassifier";

async function printAccuracy(): Promise<void> {
  const layers = readBackboneLayers();
  for (const category of SPECIMEN_CATEGORIES) {
    const samples = await extractSpecimenFeatures(listSpecimens(category), layers);
    const ranks = crossValidate(samples, {
      classCount: SPECIMEN_CLASSES[category].length,
      featureWeights: computeLayerWeights(layers),
    });
    console.log(`${category}: ${formatRankAccuracy(ranks)}`);
  }
}

void printAccuracy();
