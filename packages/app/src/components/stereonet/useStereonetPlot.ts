import {
  analyzeGroup,
  computeDensityContours,
  type AnalysisMode,
  type NetType,
  type StereonetPlot,
  type StructureGroup,
} from "@pendage/shared";
import { useMemo, useState } from "react";
import { useSettings } from "../../stores/settingsStore";

/** More great circles than this hide the poles, so they start switched off. */
const MAX_DEFAULT_GREAT_CIRCLE_COUNT = 20;

export interface PlotOptions {
  diagram: StereonetPlot["diagram"];
  netType: NetType;
  showsPoles: boolean;
  showsGreatCircles: boolean;
  showsContours: boolean;
  analysisMode: AnalysisMode | null;
}

export interface PlotState {
  plot: StereonetPlot;
  options: PlotOptions;
  updateOptions: (changes: Partial<PlotOptions>) => void;
}

/** Holds the display options, and recomputes contours and statistics only when their inputs change. */
export function useStereonetPlot(groups: readonly StructureGroup[]): PlotState {
  const defaultNetType = useSettings((settings) => settings.defaultNetType);
  const [overrides, setOverrides] = useState<Partial<PlotOptions>>({});
  const planeCount = groups
    .filter((group) => group.kind === "plane")
    .reduce((count, group) => count + group.lines.length, 0);
  const options: PlotOptions = {
    diagram: "net",
    netType: defaultNetType,
    showsPoles: true,
    showsGreatCircles: planeCount <= MAX_DEFAULT_GREAT_CIRCLE_COUNT,
    showsContours: false,
    analysisMode: null,
    ...overrides,
  };
  const { diagram, netType, showsPoles, showsGreatCircles, showsContours, analysisMode } = options;

  const contours = useMemo(() => {
    const populations = groups.map((group) => group.lines);
    return showsContours ? computeDensityContours(populations, netType) : null;
  }, [groups, netType, showsContours]);
  const analysis = useMemo(
    () => analysisMode && { mode: analysisMode, results: groups.map(analyzeGroup) },
    [groups, analysisMode],
  );
  const plot = useMemo(
    () => ({ diagram, groups, netType, showsPoles, showsGreatCircles, contours, analysis }),
    [diagram, groups, netType, showsPoles, showsGreatCircles, contours, analysis],
  );

  return {
    plot,
    options,
    updateOptions: (changes) => setOverrides((current) => ({ ...current, ...changes })),
  };
}
