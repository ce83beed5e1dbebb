import { clampNumber } from "../../common";
import type { NetType } from "../../schemas";
import { STRUCTURE_STYLES } from "../../structures";
import { computeGreatCircle } from "../circles";
import type { ContourRegion } from "../densityContours";
import { projectLine } from "../projection";
import { getPlottedLine, type StructureGroup } from "../structureGroups";
import type { FigurePalette, FigurePath } from "./figure";
import { convertToFigurePoint, formatNetCurves, getGroupColor, type NetLayout } from "./netFrame";
import { formatMarkers } from "./pathData";

export interface NetContext {
  layout: NetLayout;
  netType: NetType;
  palette: FigurePalette;
}

/** Smaller markers belong to dense plots, where outlines would cover them. */
const MIN_OUTLINED_MARKER_RADIUS = 3.2;
/** Planes within 1° share a great circle; above this count, within 5°. It bounds the path length. */
const MAX_PRECISE_CIRCLE_COUNT = 1000;

/** Returns a marker radius that shrinks as `markerCount` grows. */
export function computeMarkerRadius(layout: NetLayout, markerCount: number): number {
  const fullRadius = clampNumber(layout.radius / 38, 2.4, 4.2);
  return fullRadius * clampNumber((60 / markerCount) ** 0.25, 0.35, 1);
}

/** Returns the markers of `group` as two paths whatever its size: filled, and open for overturned. */
export function buildMarkerPaths(
  { layout, netType, palette }: NetContext,
  group: StructureGroup,
  radius: number,
): FigurePath[] {
  const formatSubset = (isOverturned: boolean): string => {
    const centers = group.attitudes
      .filter((attitude) => attitude.isOverturned === isOverturned)
      .map((attitude) =>
        convertToFigurePoint(layout, projectLine(getPlottedLine(attitude), netType)),
      );
    return formatMarkers(centers, STRUCTURE_STYLES[group.structureType].markerShape, radius);
  };
  const color = getGroupColor(group, palette);
  const isOutlined = radius >= MIN_OUTLINED_MARKER_RADIUS;
  return [
    {
      id: `${group.key}-markers`,
      d: formatSubset(false),
      fill: color,
      ...(isOutlined
        ? { stroke: palette.markerOutline, strokeWidth: radius / 7 }
        : { fillOpacity: 0.85 }),
    },
    {
      id: `${group.key}-overturned`,
      d: formatSubset(true),
      fill: palette.surface,
      stroke: color,
      strokeWidth: radius / 3,
    },
  ];
}

export function buildGreatCirclePath(
  { layout, netType, palette }: NetContext,
  group: StructureGroup,
): FigurePath {
  const planes = group.attitudes.filter((attitude) => attitude.kind === "plane");
  const step = planes.length > MAX_PRECISE_CIRCLE_COUNT ? 5 : 1;
  const roundAngle = (angle: number): number => step * Math.round(angle / step);
  const distinctPlanes = new Map(
    planes.map((plane) => {
      const rounded = { dipDir: roundAngle(plane.dipDir), dip: roundAngle(plane.dip) };
      return [`${rounded.dipDir}/${rounded.dip}`, plane];
    }),
  );
  const curves = Array.from(distinctPlanes.values(), (plane) => computeGreatCircle(plane, netType));
  return {
    id: `${group.key}-great-circles`,
    d: formatNetCurves(layout, curves),
    fill: "none",
    stroke: getGroupColor(group, palette),
    strokeWidth: clampNumber(4 / Math.sqrt(curves.length), 0.3, 1.3),
    strokeOpacity: 0.65,
  };
}

/** Returns one translucent path per level. They overlap, so denser regions are darker. */
export function buildContourPaths(
  { layout, palette }: NetContext,
  group: StructureGroup,
  regions: readonly ContourRegion[],
): FigurePath[] {
  return regions.map((rings, levelIndex) => ({
    id: `${group.key}-contour-${levelIndex}`,
    d: formatNetCurves(layout, rings),
    // The brighter variant of the colour keeps the markers distinct from their contours.
    fill: STRUCTURE_STYLES[group.structureType].color.dark,
    fillOpacity: palette.scheme === "light" ? 0.17 : 0.08,
    fillRule: "evenodd",
  }));
}
