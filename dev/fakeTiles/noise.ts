/** Returns a repeatable value in [0, 1) for three integers. */
export function hashCell(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function blendValues(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Interpolates between the four values of `getValue` around (`x`, `y`), with a continuous slope. */
export function interpolateGrid(
  x: number,
  y: number,
  getValue: (column: number, row: number) => number,
): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  return blendValues(
    blendValues(getValue(column, row), getValue(column + 1, row), x - column),
    blendValues(getValue(column, row + 1), getValue(column + 1, row + 1), x - column),
    y - row,
  );
}

/** Returns value noise in [-1, 1], with features about one unit wide. */
export function computeNoise(x: number, y: number, seed: number): number {
  return interpolateGrid(x, y, (column, row) => hashCell(column, row, seed)) * 2 - 1;
}

/** Returns three octaves of noise, each rotated so that the lattice does not show. */
export function computeFractalNoise(x: number, y: number, seed: number): number {
  return (
    0.62 * computeNoise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x, seed) +
    0.27 * computeNoise(2.1 * x - 0.7 * y, 2.1 * y + 0.7 * x, seed + 1) +
    0.11 * computeNoise(3.1 * x + 3.7 * y, 3.1 * y - 3.7 * x, seed + 2)
  );
}
