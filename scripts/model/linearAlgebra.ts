export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++)
    sum += (first[index] as number) * (second[index] as number);
  return sum;
}

/** Adds `factor * source` to `target`. */
export function addScaledVector(target: Float32Array, source: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] as number) + factor * (source[index] as number);
  }
}

/** Keeps a rarely active channel from being amplified without bound. */
const DEVIATION_OFFSET = 0.02;

/** Per-channel statistics that map features to zero mean and about unit variance. */
export interface Standardizer {
  means: Float32Array;
  deviations: Float32Array;
}

export function fitStandardizer(rows: Float32Array[]): Standardizer {
  const means = new Float32Array(rows[0]?.length ?? 0);
  const variances = new Float32Array(means.length);
  for (const row of rows) addScaledVector(means, row, 1 / rows.length);
  for (const row of rows) {
    addScaledVector(
      variances,
      row.map((value, index) => (value - (means[index] as number)) ** 2),
      1 / rows.length,
    );
  }
  return { means, deviations: variances.map((variance) => Math.sqrt(variance) + DEVIATION_OFFSET) };
}

export function standardizeRow(
  row: Float32Array,
  { means, deviations }: Standardizer,
): Float32Array {
  const result = new Float32Array(row.length);
  for (let index = 0; index < row.length; index++) {
    result[index] =
      ((row[index] as number) - (means[index] as number)) / (deviations[index] as number);
  }
  return result;
}

export interface LinearUnit {
  weights: Float32Array;
  bias: number;
}

/** Returns the unit that gives on raw features what `unit` gives on standardized ones. */
export function foldStandardizer(
  unit: LinearUnit,
  { means, deviations }: Standardizer,
): LinearUnit {
  const weights = unit.weights.map((weight, index) => weight / (deviations[index] as number));
  return { weights, bias: unit.bias - computeDotProduct(weights, means) };
}

export function evaluateUnit({ weights, bias }: LinearUnit, row: Float32Array): number {
  return computeDotProduct(weights, row) + bias;
}
