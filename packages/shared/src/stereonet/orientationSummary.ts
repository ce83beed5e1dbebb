import {
  computeAxisAngle,
  computePlaneFromPole,
  convertLineToVector,
  type LineAttitude,
  type PlaneAttitude,
} from "../orientation";
import { computeLowerHemisphereSum, computeMeanVector, type MeanVector } from "./meanVector";
import {
  classifyDistribution,
  computePrincipalAxes,
  type DistributionShape,
} from "./principalAxes";

export interface PlainSum {
  /** Null when the vectors cancel. */
  direction: LineAttitude | null;
  rBar: number;
  isDispersed: boolean;
}

export interface Girdle {
  /** The pole of `plane`. For poles to a folded surface, it is the fold axis. */
  axis: LineAttitude;
  plane: PlaneAttitude;
}

export interface OrientationSummary {
  mean: MeanVector;
  shape: DistributionShape;
  /** The plain lower-hemisphere sum. Null when it agrees with `mean`. */
  plainSum: PlainSum | null;
  /** The best-fit great circle. Null when the lines are parallel, since any plane then fits. */
  girdle: Girdle | null;
}

const MAX_AGREEMENT_ANGLE = 2;
const MIN_UNDISPERSED_R_BAR = 0.1;
const ZERO_TOLERANCE = 1e-9;

function describePlainSum(sum: MeanVector, mean: MeanVector): PlainSum | null {
  const hasDirection = sum.rBar > ZERO_TOLERANCE;
  const angle = computeAxisAngle(convertLineToVector(sum), convertLineToVector(mean));
  const isDispersed = sum.rBar < MIN_UNDISPERSED_R_BAR;
  if (angle <= MAX_AGREEMENT_ANGLE && !isDispersed) return null;
  return {
    direction: hasDirection ? { trend: sum.trend, plunge: sum.plunge } : null,
    rBar: sum.rBar,
    isDispersed,
  };
}

/** Returns the statistics of one population of `lines`, or null for fewer than two. */
export function summarizeOrientations(lines: readonly LineAttitude[]): OrientationSummary | null {
  const mean = computeMeanVector(lines);
  const sum = computeLowerHemisphereSum(lines);
  if (!mean || !sum) return null;
  const axes = computePrincipalAxes(lines);
  const [, secondAxis, { trend, plunge }] = axes;
  const axis = { trend, plunge };
  return {
    mean,
    shape: classifyDistribution(axes),
    plainSum: describePlainSum(sum, mean),
    girdle:
      secondAxis.eigenvalue > ZERO_TOLERANCE ? { axis, plane: computePlaneFromPole(axis) } : null,
  };
}
