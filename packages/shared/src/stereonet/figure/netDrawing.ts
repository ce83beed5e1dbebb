import type { NetType } from "../../schemas";
import { computeNetGrid } from "../circles";
import { MIN_CONTOUR_COUNT } from "../densityContours";
import { buildAnalysisPaths } from "./analysisPaths";
import {
  buildContourPaths,
  buildGreatCirclePath,
  buildMarkerPaths,
  computeMarkerRadius,
} from "./dataPaths";
import type { FigurePalette, FigurePath } from "./figure";
import {
  buildDisc,
  buildPrimitive,
  formatNetCurves,
  getGroupColor,
  type NetLayout,
} from "./netFrame";
import type { PlotDrawing, StereonetPlot } from "./plot";

const PROJECTION_NAMES: Record<NetType, string> = { schmidt: "Equal-area", wulff: "Equal-angle" };

function formatCaption({ netType, contours }: StereonetPlot): string {
  const parts = [PROJECTION_NAMES[netType], "lower hemisphere"];
  if (contours) {
    const hasRegions = contours.regions.some((regions) => regions.length > 0);
    parts.push(
      hasRegions
        ? `contours every ${contours.interval}σ`
        : `contours need a cluster of ${MIN_CONTOUR_COUNT} or more`,
    );
  }
  return parts.join(" · ");
}

/** Draws `plot` on a net. The path count depends on the structure types, not on the readings. */
export function drawNet(
  plot: StereonetPlot,
  layout: NetLayout,
  palette: FigurePalette,
): PlotDrawing {
  const { groups, netType, contours, analysis } = plot;
  const context = { layout, netType, palette };
  const markerGroups = groups.filter((group) => plot.showsPoles || group.kind === "line");
  const markerCount = markerGroups.reduce((count, group) => count + group.lines.length, 0);
  const markerRadius = computeMarkerRadius(layout, markerCount);
  const grid: FigurePath = {
    id: "grid",
    d: formatNetCurves(layout, computeNetGrid(netType)),
    fill: "none",
    stroke: palette.grid,
    strokeWidth: 0.7,
  };

  const paths = [
    buildDisc(layout, palette),
    grid,
    ...groups.flatMap((group, index) =>
      buildContourPaths(context, group, contours?.regions[index] ?? []),
    ),
    ...(plot.showsGreatCircles ? groups.map((group) => buildGreatCirclePath(context, group)) : []),
    ...buildPrimitive(layout, palette),
    ...markerGroups.flatMap((group) => buildMarkerPaths(context, group, markerRadius)),
    ...(analysis?.results.flatMap((result) => {
      const color = groups.length === 1 ? palette.analysis : getGroupColor(result.group, palette);
      return buildAnalysisPaths(context, result, analysis.mode, color);
    }) ?? []),
  ];
  return { paths, caption: formatCaption(plot) };
}
