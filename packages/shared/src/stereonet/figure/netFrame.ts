import { STRUCTURE_STYLES } from "../../structures";
import type { NetPoint } from "../projection";
import type { StructureGroup } from "../structureGroups";
import type { FigurePalette, FigurePath, FigurePoint, FigureText } from "./figure";
import { formatCircle, formatPolyline, offsetPoint } from "./pathData";

/** The position of the primitive circle in a figure. */
export interface NetLayout {
  center: FigurePoint;
  radius: number;
}

const NORTH_LABEL_HEIGHT = 14;
const TICK_LENGTH = 6;

/** Fits the circle, its ticks and its "N" in a square of side `size` with its top left at `origin`. */
export function computeNetLayout(size: number, origin: FigurePoint = { x: 0, y: 0 }): NetLayout {
  return {
    center: { x: origin.x + size / 2, y: origin.y + (size + NORTH_LABEL_HEIGHT) / 2 },
    radius: (size - NORTH_LABEL_HEIGHT) / 2 - TICK_LENGTH - 1,
  };
}

export function convertToFigurePoint({ center, radius }: NetLayout, point: NetPoint): FigurePoint {
  return { x: center.x + radius * point.x, y: center.y - radius * point.y };
}

export function convertToNetPoint({ center, radius }: NetLayout, point: FigurePoint): NetPoint {
  return { x: (point.x - center.x) / radius, y: (center.y - point.y) / radius };
}

export function formatNetCurves(layout: NetLayout, curves: readonly NetPoint[][]): string {
  return curves
    .map((curve) => formatPolyline(curve.map((point) => convertToFigurePoint(layout, point))))
    .join("");
}

export function getGroupColor(group: StructureGroup, palette: FigurePalette): string {
  return STRUCTURE_STYLES[group.structureType].color[palette.scheme];
}

export function buildDisc({ center, radius }: NetLayout, palette: FigurePalette): FigurePath {
  return { id: "disc", d: formatCircle(center, radius), fill: palette.surface };
}

/** Returns the primitive circle with a tick every 10°. */
export function buildPrimitive(
  { center, radius }: NetLayout,
  palette: FigurePalette,
): FigurePath[] {
  const ticks = Array.from({ length: 36 }, (_, index) => {
    const length = index % 9 === 0 ? TICK_LENGTH : TICK_LENGTH / 2;
    return formatPolyline([radius, radius + length].map((r) => offsetPoint(center, 10 * index, r)));
  });
  const style = { fill: "none", stroke: palette.foreground };
  return [
    { id: "ticks", d: ticks.join(""), ...style, strokeWidth: 1 },
    { id: "primitive", d: formatCircle(center, radius), ...style, strokeWidth: 1.4 },
  ];
}

export function buildNorthLabel({ center, radius }: NetLayout, palette: FigurePalette): FigureText {
  return {
    id: "north",
    text: "N",
    ...offsetPoint(center, 0, radius + TICK_LENGTH + 3),
    fill: palette.foreground,
    fontSize: 13,
    isBold: true,
    textAnchor: "middle",
  };
}
