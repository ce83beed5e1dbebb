import type { StructureAttitude } from "../../schemas";
import { groupStructures } from "../structureGroups";
import { buildMarkerPaths } from "./dataPaths";
import type { Figure, FigurePalette, FigurePoint } from "./figure";
import { drawNet } from "./netDrawing";
import { buildNorthLabel, computeNetLayout } from "./netFrame";
import { formatCircle, formatPolyline, offsetPoint } from "./pathData";
import type { StereonetPlot } from "./plot";
import { drawRose } from "./roseDrawing";

export interface StereonetFigure extends Figure {
  /** States the projection and the scale. It is not among `texts`. */
  caption: string;
}

const MAX_THUMBNAIL_MARKER_COUNT = 300;

/** Draws `plot` in a square of side `size`, with its top left at `origin`. */
export function buildStereonetFigure(
  plot: StereonetPlot,
  size: number,
  palette: FigurePalette,
  origin: FigurePoint = { x: 0, y: 0 },
): StereonetFigure {
  const layout = computeNetLayout(size, origin);
  const { paths, caption } =
    plot.diagram === "rose"
      ? drawRose(plot.groups, layout, palette)
      : drawNet(plot, layout, palette);
  return {
    width: origin.x + size,
    height: origin.y + size,
    paths: paths.filter((path) => path.d !== ""),
    texts: [buildNorthLabel(layout, palette)],
    caption,
  };
}

/** Draws an even sample of `attitudes` on a bare Schmidt net, for a list row. */
export function buildThumbnailFigure(
  attitudes: readonly StructureAttitude[],
  size: number,
  palette: FigurePalette,
): Figure {
  const center = { x: size / 2, y: size / 2 };
  const radius = size / 2 - 2;
  const context = { layout: { center, radius }, netType: "schmidt" as const, palette };
  const stride = Math.ceil(attitudes.length / MAX_THUMBNAIL_MARKER_COUNT);
  const groups = groupStructures(attitudes.filter((_, index) => index % stride === 0));
  const markerRadius = size / (attitudes.length > 30 ? 44 : 30);
  const axes = [0, 90].map((azimuth) =>
    formatPolyline([offsetPoint(center, azimuth, radius), offsetPoint(center, azimuth, -radius)]),
  );
  const paths = [
    {
      id: "disc",
      d: formatCircle(center, radius),
      fill: palette.surface,
      stroke: palette.secondaryText,
    },
    {
      id: "grid",
      d: axes.join("") + formatCircle(center, radius / 2),
      fill: "none",
      stroke: palette.grid,
    },
    ...groups.flatMap((group) => buildMarkerPaths(context, group, markerRadius)),
  ];
  return { width: size, height: size, paths: paths.filter((path) => path.d !== ""), texts: [] };
}
