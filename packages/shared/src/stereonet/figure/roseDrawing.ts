import { countRoseBins, ROSE_BIN_WIDTH } from "../roseBins";
import type { StructureGroup } from "../structureGroups";
import type { FigurePalette, FigurePath } from "./figure";
import { buildDisc, buildPrimitive, getGroupColor, type NetLayout } from "./netFrame";
import { formatCircle, formatPolygon, formatPolyline, offsetPoint } from "./pathData";
import type { PlotDrawing } from "./plot";

/** The fractions of the largest count at which a ring is drawn. */
const RING_FRACTIONS = [0.25, 0.5, 0.75];
const ARC_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function buildGrid({ center, radius }: NetLayout, palette: FigurePalette): FigurePath {
  const rings = RING_FRACTIONS.map((fraction) =>
    formatCircle(center, radius * Math.sqrt(fraction)),
  );
  const spokes = Array.from({ length: 12 }, (_, index) =>
    formatPolyline([center, offsetPoint(center, 30 * index, radius)]),
  );
  const d = [...rings, ...spokes].join("");
  return { id: "grid", d, fill: "none", stroke: palette.grid, strokeWidth: 0.7 };
}

/** The area of a petal, not its length, is proportional to its count. */
function formatPetals({ center, radius }: NetLayout, counts: number[], maxCount: number): string {
  const petals = [...counts, ...counts].map((count, binIndex) => {
    if (count === 0) return "";
    const length = radius * Math.sqrt(count / maxCount);
    const arc = ARC_FRACTIONS.map((fraction) =>
      offsetPoint(center, (binIndex + fraction) * ROSE_BIN_WIDTH, length),
    );
    return formatPolygon([center, ...arc]);
  });
  return petals.join("");
}

function describeAzimuths(groups: readonly StructureGroup[]): string {
  const kinds = new Set(groups.map((group) => group.kind));
  if (kinds.size > 1) return "Strikes and trends";
  return kinds.has("line") ? "Trends" : "Strikes";
}

/** Draws one symmetric rose per group, on a common scale. */
export function drawRose(
  groups: readonly StructureGroup[],
  layout: NetLayout,
  palette: FigurePalette,
): PlotDrawing {
  const roses = groups.map((group) => ({ group, counts: countRoseBins(group.attitudes) }));
  const maxCount = Math.max(1, ...roses.flatMap(({ counts }) => counts));
  const petalPaths = roses.map(({ group, counts }) => ({
    id: `${group.key}-petals`,
    d: formatPetals(layout, counts, maxCount),
    fill: getGroupColor(group, palette),
    fillOpacity: groups.length === 1 ? 0.6 : 0.35,
    stroke: getGroupColor(group, palette),
    strokeWidth: 1,
  }));
  return {
    paths: [
      buildDisc(layout, palette),
      buildGrid(layout, palette),
      ...petalPaths,
      ...buildPrimitive(layout, palette),
    ],
    caption: `${describeAzimuths(groups)} by ${ROSE_BIN_WIDTH}° · equal-area petals · outer ring ${maxCount}`,
  };
}
