import { mineCells } from "./mineCells";
import { Perceptron } from "./Perceptron";
import { Random } from "./Random";
import { QUANTIZATION_STEP, type ScaleFeatures } from "./scaleFeatures";
import { WINDOW_VALUE_COUNT, compileScaleHead, readWindow, type ScaleHead } from "./scaleHead";

const HIDDEN_UNIT_COUNT = 64;
const ROUND_COUNT = 12;
/** Each round mines one sample in this many, in rotation. */
const MINING_INTERVAL = 6;
const BATCHES_PER_ROUND = 300;
const BATCH_SIZE = 128;
const POSITIVE_SHARE = 0.3;
const LEARNING_RATE = 0.004;
const DROPOUT_RATE = 0.15;

/** Converts a cached window to the head's input, with a random DROPOUT_RATE of its values zeroed. */
function applyDropout(random: Random, values: Int8Array, row: Float32Array): Float32Array {
  const gain = QUANTIZATION_STEP / (1 - DROPOUT_RATE);
  for (let index = 0; index < row.length; index++) {
    row[index] = random.sampleBoolean(DROPOUT_RATE) ? 0 : gain * (values[index] as number);
  }
  return row;
}

/** Alternates hard-example mining with gradient descent. Examples accumulate over the rounds. */
export async function trainScaleHead(samples: ScaleFeatures[]): Promise<ScaleHead> {
  const random = new Random(1);
  const perceptron = new Perceptron(random, WINDOW_VALUE_COUNT, HIDDEN_UNIT_COUNT);
  const positives: Int8Array[] = [];
  const negatives: Int8Array[] = [];
  const row = new Float32Array(WINDOW_VALUE_COUNT);

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const scoreCells = await compileScaleHead(perceptron.exportLayers());
    // Photos of real scales are mined from roundIndex 2, when the head can locate a scale.
    const roundSamples = samples.filter(({ sample }, index) =>
      sample.hasScale && !sample.composite
        ? roundIndex >= 2
        : index % MINING_INTERVAL === roundIndex % MINING_INTERVAL,
    );
    for (const features of roundSamples) {
      const cells = mineCells(features, await scoreCells(features.cells));
      positives.push(...cells.positives.map((index) => readWindow(features.cells, index)));
      negatives.push(...cells.negatives.map((index) => readWindow(features.cells, index)));
    }

    for (let batchIndex = 0; batchIndex < BATCHES_PER_ROUND; batchIndex++) {
      for (let exampleIndex = 0; exampleIndex < BATCH_SIZE; exampleIndex++) {
        const isPositive = random.sampleBoolean(POSITIVE_SHARE);
        const values = random.sampleItem(isPositive ? positives : negatives);
        perceptron.addExample(applyDropout(random, values, row), isPositive);
      }
      const progress = (roundIndex + batchIndex / BATCHES_PER_ROUND) / ROUND_COUNT;
      perceptron.applyBatch(LEARNING_RATE * (1 - progress));
    }
  }
  return perceptron.exportLayers();
}
