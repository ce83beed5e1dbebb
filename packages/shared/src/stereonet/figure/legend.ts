import { formatInteger } from "../../common";
import { STRUCTURE_STYLES } from "../../structures";
import type { StructureGroup } from "../structureGroups";
import type { FigurePalette, FigurePath, FigurePoint } from "./figure";
import { getGroupColor } from "./netFrame";
import { formatMarkers } from "./pathData";

const LEGEND_MARKER_RADIUS = 4.5;

export function buildLegendMarker(
  group: StructureGroup,
  center: FigurePoint,
  palette: FigurePalette,
): FigurePath {
  const { markerShape } = STRUCTURE_STYLES[group.structureType];
  return {
    id: `${group.key}-legend`,
    d: formatMarkers([center], markerShape, LEGEND_MARKER_RADIUS),
    fill: getGroupColor(group, palette),
  };
}

/** Formats a legend entry: "Bedding · 24", or "Bedding · 24 (open: 3 overturned)". */
export function formatLegendLabel({ label, attitudes }: StructureGroup): string {
  const overturnedCount = attitudes.filter((attitude) => attitude.isOverturned).length;
  const suffix = overturnedCount > 0 ? ` (open: ${formatInteger(overturnedCount)} overturned)` : "";
  return `${label} · ${formatInteger(attitudes.length)}${suffix}`;
}
