import { computePlaneFromPole, type LineAttitude, type PlaneAttitude } from "../../orientation";
import type { StructureAttitude } from "../../schemas";
import type { AnalysisMode, GroupAnalysis } from "../analysisReport";
import { computeGreatCircle, computeSmallCircle } from "../circles";
import { projectLine } from "../projection";
import { getPlottedLine } from "../structureGroups";
import type { NetContext } from "./dataPaths";
import type { FigurePath } from "./figure";
import { convertToFigurePoint, formatNetCurves } from "./netFrame";
import { formatCircle, formatMarkers } from "./pathData";

const RESULT_MARKER_RADIUS = 5;
const SELECTION_RADIUS = 9;

function buildPlanePath(
  context: NetContext,
  id: string,
  plane: PlaneAttitude,
  color: string,
): FigurePath {
  const d = formatNetCurves(context.layout, [computeGreatCircle(plane, context.netType)]);
  return { id, d, fill: "none", stroke: color, strokeWidth: 1.8, strokeDasharray: "6 4" };
}

function buildAxisPath(
  context: NetContext,
  id: string,
  axis: LineAttitude,
  color: string,
): FigurePath {
  const center = convertToFigurePoint(context.layout, projectLine(axis, context.netType));
  const d = formatMarkers([center], "diamond", RESULT_MARKER_RADIUS);
  return { id, d, fill: color, stroke: context.palette.foreground, strokeWidth: 1.2 };
}

/** Draws the mean with its plane and 95% cone, or the fold axis with its best-fit plane. */
export function buildAnalysisPaths(
  context: NetContext,
  { group, summary }: GroupAnalysis,
  mode: AnalysisMode,
  color: string,
): FigurePath[] {
  if (!summary) return [];
  const { mean, girdle } = summary;
  if (mode === "foldAxis") {
    if (!girdle) return [];
    return [
      buildPlanePath(context, `${group.key}-best-fit-plane`, girdle.plane, color),
      buildAxisPath(context, `${group.key}-fold-axis`, girdle.axis, color),
    ];
  }

  const paths: FigurePath[] = [];
  if (group.kind === "plane") {
    paths.push(
      buildPlanePath(context, `${group.key}-mean-plane`, computePlaneFromPole(mean), color),
    );
  }
  // A double cone of 90° or more covers every direction.
  if (mean.alpha95 !== null && mean.alpha95 > 0 && mean.alpha95 < 90) {
    const d = formatNetCurves(
      context.layout,
      computeSmallCircle(mean, mean.alpha95, context.netType),
    );
    paths.push({ id: `${group.key}-cone`, d, fill: "none", stroke: color, strokeWidth: 1.5 });
  }
  return [...paths, buildAxisPath(context, `${group.key}-mean`, mean, color)];
}

/** Rings the point of `attitude` and, for a plane, draws its great circle. */
export function buildSelectionPath(
  { layout, netType, palette }: NetContext,
  attitude: StructureAttitude,
): FigurePath {
  const center = convertToFigurePoint(layout, projectLine(getPlottedLine(attitude), netType));
  const curves = attitude.kind === "plane" ? [computeGreatCircle(attitude, netType)] : [];
  return {
    id: "selection",
    d: formatCircle(center, SELECTION_RADIUS) + formatNetCurves(layout, curves),
    fill: "none",
    stroke: palette.foreground,
    strokeWidth: 2,
  };
}
