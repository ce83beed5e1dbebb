import { computeStrike } from "../orientation";
import type { StructureAttitude } from "../schemas";

export const ROSE_BIN_WIDTH = 10;

/** Returns null for a horizontal plane or a vertical line, which has no direction on a map. */
function getMapAzimuth(attitude: StructureAttitude): number | null {
  if (attitude.kind === "plane") return attitude.dip === 0 ? null : computeStrike(attitude);
  return attitude.plunge === 90 ? null : attitude.trend;
}

/**
 * Counts the strikes of planes and the trends of lines in 18 classes of 10°, from north. Both are
 * axes, so 010 and 190 fall in the same class.
 */
export function countRoseBins(attitudes: readonly StructureAttitude[]): number[] {
  const counts = new Array<number>(180 / ROSE_BIN_WIDTH).fill(0);
  for (const attitude of attitudes) {
    const azimuth = getMapAzimuth(attitude);
    if (azimuth === null) continue;
    const binIndex = Math.floor((azimuth % 180) / ROSE_BIN_WIDTH);
    counts[binIndex] = (counts[binIndex] ?? 0) + 1;
  }
  return counts;
}
