import { escapeXml } from "../../common";
import type { NetType, StructureAttitude } from "../../schemas";
import { FIGURE_PALETTES, type Figure, type FigurePath, type FigureText } from "./figure";
import { createBasicPlot } from "./plot";
import { buildStereonetFigure } from "./stereonetFigure";

export interface StereonetSvgOptions {
  attitudes: readonly StructureAttitude[];
  netType: NetType;
  /** The side of the square image, in CSS pixels. */
  size: number;
  showsGreatCircles?: boolean;
}

const FONT_FAMILY = "Inter, Helvetica, Arial, sans-serif";

function formatAttributes(attributes: Record<string, string | number>): string {
  return Object.entries(attributes)
    .map(([name, value]) => {
      const attributeName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `${attributeName}="${escapeXml(String(value))}"`;
    })
    .join(" ");
}

function renderPath({ id, ...attributes }: FigurePath): string {
  return `<path ${formatAttributes({ class: id, ...attributes })}/>`;
}

function renderText({ id, text, isBold, ...attributes }: FigureText): string {
  const font = { fontFamily: FONT_FAMILY, fontWeight: isBold ? "bold" : "normal" };
  return `<text ${formatAttributes({ class: id, ...attributes, ...font })}>${escapeXml(text)}</text>`;
}

/** Returns `figure` as a standalone SVG. It has no `id`, so one page can inline many. */
export function renderFigureSvg({ width, height, paths, texts }: Figure): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    ...paths.map(renderPath),
    ...texts.map(renderText),
    "</svg>",
  ].join("\n");
}

/** Returns a net of `attitudes` in print colours. */
export function renderStereonetSvg(options: StereonetSvgOptions): string {
  const { attitudes, netType, size, showsGreatCircles = false } = options;
  const plot = { ...createBasicPlot(attitudes, netType), showsGreatCircles };
  return renderFigureSvg(buildStereonetFigure(plot, size, FIGURE_PALETTES.light));
}
