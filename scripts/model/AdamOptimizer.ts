const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
const EPSILON = 1e-8;

/** Minimizes a loss over one array of weights, by Adam with decoupled weight decay. */
export class AdamOptimizer {
  /** The caller adds each example's gradient here. A step resets it. */
  readonly gradient: Float32Array;
  private readonly means: Float32Array;
  private readonly variances: Float32Array;
  private stepCount = 0;

  constructor(
    readonly weights: Float32Array,
    private readonly weightDecay: number,
  ) {
    this.gradient = new Float32Array(weights.length);
    this.means = new Float32Array(weights.length);
    this.variances = new Float32Array(weights.length);
  }

  applyStep(learningRate: number): void {
    const { weights, gradient, means, variances } = this;
    this.stepCount++;
    const biasCorrection =
      Math.sqrt(1 - VARIANCE_DECAY ** this.stepCount) / (1 - MEAN_DECAY ** this.stepCount);
    for (let index = 0; index < weights.length; index++) {
      const slope = gradient[index] as number;
      const mean = MEAN_DECAY * (means[index] as number) + (1 - MEAN_DECAY) * slope;
      const variance =
        VARIANCE_DECAY * (variances[index] as number) + (1 - VARIANCE_DECAY) * slope * slope;
      const weight = weights[index] as number;
      const update = (biasCorrection * mean) / (Math.sqrt(variance) + EPSILON);
      weights[index] = weight - learningRate * (update + this.weightDecay * weight);
      means[index] = mean;
      variances[index] = variance;
    }
    gradient.fill(0);
  }
}
