import { NOTATION_LABELS } from "../../orientation";
import type { AttitudeNotation } from "../../schemas";
import { buildAnalysisReport } from "../analysisReport";
import type { StructureGroup } from "../structureGroups";
import { FIGURE_PALETTES, type Figure, type FigureText } from "./figure";
import { buildLegendMarker, formatLegendLabel } from "./legend";
import type { StereonetPlot } from "./plot";
import { buildStereonetFigure } from "./stereonetFigure";

const WIDTH = 440;
const MARGIN = 24;
const TITLE_HEIGHT = 62;
const LINE_HEIGHT = 17;
const LEGEND_TEXT_X = MARGIN + 18;
const MAX_TITLE_LENGTH = 40;
const MAX_SUBTITLE_LENGTH = 64;
const FIELDS_PER_LINE = 3;
const PALETTE = FIGURE_PALETTES.light;

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join("")}…`;
}

function listResultLines(
  { analysis, diagram }: StereonetPlot,
  group: StructureGroup,
  notation: AttitudeNotation,
): string[] {
  const result = analysis?.results.find((candidate) => candidate.group === group);
  if (!analysis || !result || diagram === "rose") return [];
  const { fields, warning } = buildAnalysisReport(result, analysis.mode, notation);
  const values = fields.map(({ label, value }) => `${label} ${value}`);
  const lines = [values.slice(0, FIELDS_PER_LINE), values.slice(FIELDS_PER_LINE), [warning]];
  return lines.map((parts) => parts.join(" · ")).filter(Boolean);
}

/** Draws `plot` on white as a figure that stands alone: title, caption, legend and statistics. */
export function buildShareFigure(
  plot: StereonetPlot,
  heading: { title: string; subtitle: string },
  notation: AttitudeNotation,
): Figure {
  const net = buildStereonetFigure(plot, WIDTH - 2 * MARGIN, PALETTE, {
    x: MARGIN,
    y: TITLE_HEIGHT,
  });
  const paths = [...net.paths];
  const texts = [...net.texts];
  let baseline = 34;
  const addLine = (text: string, style: Partial<FigureText> = {}): void => {
    texts.push({
      id: `line-${texts.length}`,
      text,
      x: WIDTH / 2,
      y: baseline,
      fill: PALETTE.secondaryText,
      fontSize: 11,
      isBold: false,
      textAnchor: "middle",
      ...style,
    });
    baseline += LINE_HEIGHT;
  };
  const emphasis = { fill: PALETTE.foreground, isBold: true };
  const legendStyle = { x: LEGEND_TEXT_X, textAnchor: "start" as const };

  addLine(truncateText(heading.title, MAX_TITLE_LENGTH), { ...emphasis, fontSize: 16 });
  addLine(truncateText(heading.subtitle, MAX_SUBTITLE_LENGTH));
  baseline = net.height + LINE_HEIGHT;
  addLine(net.caption);
  if (plot.analysis && plot.diagram === "net") {
    const marker = plot.analysis.mode === "mean" ? "mean" : "fold axis";
    addLine(`Diamond: ${marker} · planes: ${NOTATION_LABELS[notation]}`);
  }
  for (const group of plot.groups) {
    baseline += LINE_HEIGHT / 3;
    paths.push(buildLegendMarker(group, { x: MARGIN + 6, y: baseline - 4 }, PALETTE));
    addLine(formatLegendLabel(group), { ...legendStyle, ...emphasis, fontSize: 12 });
    for (const line of listResultLines(plot, group, notation)) addLine(line, legendStyle);
  }

  const height = Math.ceil(baseline + MARGIN / 3);
  const page = { id: "page", d: `M0 0H${WIDTH}V${height}H0Z`, fill: PALETTE.surface };
  return { width: WIDTH, height, paths: [page, ...paths], texts };
}
