import { AdamOptimizer } from "./AdamOptimizer";
import { addScaledVector, computeDotProduct, type LinearUnit } from "./linearAlgebra";
import type { Random } from "./Random";

const WEIGHT_DECAY = 0.05;

export interface PerceptronLayers {
  hiddenUnits: LinearUnit[];
  outputUnit: LinearUnit;
}

/** The last weight is the bias: its input is always 1. */
function createUnit(random: Random, inputCount: number): AdamOptimizer {
  const limit = 1 / Math.sqrt(inputCount);
  const weights = Float32Array.from({ length: inputCount + 1 }, () =>
    random.sampleUniform(-limit, limit),
  );
  return new AdamOptimizer(weights, WEIGHT_DECAY);
}

function exportUnit({ weights }: AdamOptimizer): LinearUnit {
  return { weights: weights.slice(0, -1), bias: weights.at(-1) ?? 0 };
}

/** A binary classifier with one hidden ReLU layer, trained in batches on the logistic loss. */
export class Perceptron {
  private readonly hiddenUnits: AdamOptimizer[];
  private readonly outputUnit: AdamOptimizer;
  private readonly inputs: Float32Array;
  private readonly activations: Float32Array;

  constructor(random: Random, inputCount: number, hiddenUnitCount: number) {
    this.hiddenUnits = Array.from({ length: hiddenUnitCount }, () =>
      createUnit(random, inputCount),
    );
    this.outputUnit = createUnit(random, hiddenUnitCount);
    this.inputs = new Float32Array(inputCount + 1).fill(1);
    this.activations = new Float32Array(hiddenUnitCount + 1).fill(1);
  }

  /** Adds the gradient of one example to the current batch. */
  addExample(row: Float32Array, isPositive: boolean): void {
    const { hiddenUnits, outputUnit, inputs, activations } = this;
    inputs.set(row);
    hiddenUnits.forEach(({ weights }, index) => {
      activations[index] = Math.max(0, computeDotProduct(weights, inputs));
    });
    const logit = computeDotProduct(outputUnit.weights, activations);
    const error = 1 / (1 + Math.exp(-logit)) - Number(isPositive);
    addScaledVector(outputUnit.gradient, activations, error);
    hiddenUnits.forEach(({ gradient }, index) => {
      if (activations[index])
        addScaledVector(gradient, inputs, error * (outputUnit.weights[index] ?? 0));
    });
  }

  /** Updates the weights from the current batch, and starts a new one. */
  applyBatch(learningRate: number): void {
    for (const unit of [...this.hiddenUnits, this.outputUnit]) unit.applyStep(learningRate);
  }

  exportLayers(): PerceptronLayers {
    return {
      hiddenUnits: this.hiddenUnits.map(exportUnit),
      outputUnit: exportUnit(this.outputUnit),
    };
  }
}
