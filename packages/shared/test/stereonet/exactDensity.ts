import type { LineAttitude, NetType } from "../../src";

const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * The all-pairs exponential Kamb formula, sharing no code with `computeDensityGrid`. Cells outside
 * the primitive circle are NaN. It uses flat arrays, so that it is also a fair speed baseline.
 */
export function computeExactDensityGrid(lines: LineAttitude[], netType: NetType, gridSize: number) {
  const count = lines.length;
  const components = new Float64Array(3 * count);
  lines.forEach((line, index) => {
    const trend = line.trend * RADIANS_PER_DEGREE;
    const plunge = line.plunge * RADIANS_PER_DEGREE;
    const horizontal = Math.cos(plunge);
    components.set(
      [horizontal * Math.sin(trend), horizontal * Math.cos(trend), Math.sin(plunge)],
      3 * index,
    );
  });
  const { abs, exp } = Math;
  const f = 2 * (1 + count / 9);
  const sigma = Math.sqrt((count * (f / 2 - 1)) / f ** 2);

  return Array.from({ length: gridSize ** 2 }, (_, cellIndex) => {
    const x = (2 * (cellIndex % gridSize) + 1) / gridSize - 1;
    const y = 1 - (2 * Math.floor(cellIndex / gridSize) + 1) / gridSize;
    const radius = Math.hypot(x, y);
    if (radius > 1) return NaN;
    const polarAngle =
      2 * (netType === "schmidt" ? Math.asin(radius / Math.SQRT2) : Math.atan(radius));
    const east = Math.sin(polarAngle) * Math.sin(Math.atan2(x, y));
    const north = Math.sin(polarAngle) * Math.cos(Math.atan2(x, y));
    const down = Math.cos(polarAngle);
    let sum = 0;
    for (let offset = 0; offset < 3 * count; offset += 3) {
      const cosine =
        east * (components[offset] as number) +
        north * (components[offset + 1] as number) +
        down * (components[offset + 2] as number);
      sum += exp(f * (abs(cosine) - 1));
    }
    return Math.max(0, (sum - 0.5) / sigma);
  });
}

/** Returns the largest difference inside the primitive circle, as a fraction of the exact peak. */
export function computeRelativeError(actualGrid: number[], exactGrid: number[]) {
  let peak = 0;
  let maxError = 0;
  exactGrid.forEach((expected, index) => {
    if (Number.isNaN(expected)) return;
    peak = Math.max(peak, expected);
    maxError = Math.max(maxError, Math.abs((actualGrid[index] ?? NaN) - expected));
  });
  return maxError / peak;
}
