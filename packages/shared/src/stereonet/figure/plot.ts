import type { NetType, StructureAttitude } from "../../schemas";
import type { AnalysisMode, GroupAnalysis } from "../analysisReport";
import type { DensityContours } from "../densityContours";
import { groupStructures, type StructureGroup } from "../structureGroups";
import type { FigurePath } from "./figure";

/** What to draw, independent of size and colours. */
export interface StereonetPlot {
  diagram: "net" | "rose";
  groups: readonly StructureGroup[];
  netType: NetType;
  showsPoles: boolean;
  showsGreatCircles: boolean;
  /** `regions` is in the order of `groups`. */
  contours: DensityContours | null;
  analysis: { mode: AnalysisMode; results: readonly GroupAnalysis[] } | null;
}

export interface PlotDrawing {
  paths: FigurePath[];
  caption: string;
}

/** Returns the plot of markers alone. */
export function createBasicPlot(
  attitudes: readonly StructureAttitude[],
  netType: NetType,
): StereonetPlot {
  return {
    diagram: "net",
    groups: groupStructures(attitudes),
    netType,
    showsPoles: true,
    showsGreatCircles: false,
    contours: null,
    analysis: null,
  };
}
