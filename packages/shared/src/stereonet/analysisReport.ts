import { formatInteger } from "../common";
import { computePlaneFromPole, formatLineAttitude, formatPlaneAttitude } from "../orientation";
import type { AttitudeNotation } from "../schemas";
import { MIN_MEAN_COUNT } from "./meanVector";
import {
  summarizeOrientations,
  type OrientationSummary,
  type PlainSum,
} from "./orientationSummary";
import type { StructureGroup } from "./structureGroups";

export type AnalysisMode = "mean" | "foldAxis";

export interface GroupAnalysis {
  group: StructureGroup;
  /** Null when `group` has fewer than two measurements. */
  summary: OrientationSummary | null;
}

export interface ReportField {
  label: string;
  value: string;
}

/** The statistics of one group as text, for the screen and for the shared figure. */
export interface AnalysisReport {
  fields: ReportField[];
  warning: string | null;
  remark: string | null;
  /** The plain lower-hemisphere sum, when it disagrees with the mean. */
  plainSum: { text: string; warning: string | null } | null;
}

const TOO_FEW_MESSAGE = `Need at least ${MIN_MEAN_COUNT} measurements`;
const DISPERSED_MESSAGE = "Highly dispersed";
const MAX_DISPLAYED_KAPPA = 9999;
const EMPTY_REPORT: AnalysisReport = { fields: [], warning: null, remark: null, plainSum: null };

export function analyzeGroup(group: StructureGroup): GroupAnalysis {
  return { group, summary: summarizeOrientations(group.lines) };
}

/** Uses a third decimal near 1, where two would hide the spread. */
function formatRBar(rBar: number): string {
  return rBar.toFixed(rBar >= 0.99 ? 3 : 2);
}

function formatKappa(kappa: number): string {
  if (kappa > MAX_DISPLAYED_KAPPA) return `> ${MAX_DISPLAYED_KAPPA}`;
  return kappa.toFixed(kappa < 100 ? 1 : 0);
}

function reportPlainSum({ direction, rBar, isDispersed }: PlainSum): AnalysisReport["plainSum"] {
  const directionText = direction ? formatLineAttitude(direction) : "no direction";
  return {
    text: `Plain lower-hemisphere sum: ${directionText}, R̄ ${formatRBar(rBar)}`,
    warning: isDispersed ? DISPERSED_MESSAGE : null,
  };
}

function reportMean(
  { mean, shape, plainSum }: OrientationSummary,
  isPlane: boolean,
  notation: AttitudeNotation,
): AnalysisReport {
  const meanPlane = formatPlaneAttitude(computePlaneFromPole(mean), notation);
  const remarks = {
    cluster: null,
    girdle: isPlane
      ? "Poles spread along a girdle, as in a fold: see Fold axis."
      : "Lines spread along a plane: see Fold axis.",
    dispersed: "There is no preferred orientation, so the mean says little.",
  };
  return {
    fields: [
      { label: "Trend/plunge", value: formatLineAttitude(mean) },
      { label: "R̄", value: formatRBar(mean.rBar) },
      { label: "n", value: formatInteger(mean.count) },
      ...(isPlane ? [{ label: "Mean plane", value: meanPlane }] : []),
      { label: "Kappa", value: formatKappa(mean.kappa) },
      { label: "95% cone", value: mean.alpha95 === null ? "None" : `${mean.alpha95.toFixed(1)}°` },
    ],
    warning: shape === "dispersed" ? DISPERSED_MESSAGE : null,
    remark: remarks[shape],
    plainSum: plainSum && reportPlainSum(plainSum),
  };
}

function reportFoldAxis(
  { mean, shape, girdle }: OrientationSummary,
  isPlane: boolean,
  notation: AttitudeNotation,
): AnalysisReport {
  if (!girdle)
    return { ...EMPTY_REPORT, remark: "The readings are parallel: they define no axis." };
  const remarks = {
    cluster: `${isPlane ? "Poles" : "Lines"} form one cluster, so this axis is poorly constrained.`,
    girdle: isPlane
      ? "Poles spread along a girdle, as in a fold."
      : "Lines spread along a plane. The axis is its pole.",
    dispersed: "There is no girdle, so this axis says little.",
  };
  return {
    fields: [
      { label: "Trend/plunge", value: formatLineAttitude(girdle.axis) },
      { label: "Best-fit plane", value: formatPlaneAttitude(girdle.plane, notation) },
      { label: "n", value: formatInteger(mean.count) },
    ],
    warning: shape === "dispersed" ? DISPERSED_MESSAGE : null,
    remark: remarks[shape],
    plainSum: null,
  };
}

export function buildAnalysisReport(
  { group, summary }: GroupAnalysis,
  mode: AnalysisMode,
  notation: AttitudeNotation,
): AnalysisReport {
  if (!summary) return { ...EMPTY_REPORT, remark: TOO_FEW_MESSAGE };
  const buildReport = mode === "mean" ? reportMean : reportFoldAxis;
  return buildReport(summary, group.kind === "plane", notation);
}
