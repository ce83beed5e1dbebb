import sharp from "sharp";
import type { Landscape } from "./landscape";
import type { Rings, ScatteredPoint } from "./sampleGrid";
import type { Stratum } from "./strata";
import type { ServedLayer, TileTheme } from "./tileRequest";

export type RasterTheme = Exclude<TileTheme, "worldGeology" | "worldBase">;

const TILE_SIZE = 256;
const WATERMARK = `<text x="128" y="250" text-anchor="middle" font-family="sans-serif" font-size="8" letter-spacing="1" fill="#334155" fill-opacity="0.4">SIMULATED</text>`;

function drawPath(rings: Rings, attributes: string): string {
  const data = rings
    .map(
      (ring) =>
        `M${ring.map((point) => point.map((it) => (it * TILE_SIZE).toFixed(1))).join("L")}Z`,
    )
    .join("");
  return `<path d="${data}" ${attributes}/>`;
}

function drawLine(rings: Rings, color: string, width: number, attributes = ""): string {
  return drawPath(rings, `fill="none" stroke="${color}" stroke-width="${width}" ${attributes}`);
}

function drawBackground(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}

function drawSymbol({ point: [x, y] }: ScatteredPoint, content: string): string {
  return `<g transform="translate(${x * TILE_SIZE} ${y * TILE_SIZE})">${content}</g>`;
}

function drawUnits(landscape: Landscape, getColor: (stratum: Stratum) => string): string[] {
  return landscape
    .traceUnits()
    .map(({ stratum, rings }) =>
      drawPath(rings, `fill="${getColor(stratum)}" stroke="#5b5560" stroke-width="0.5"`),
    );
}

function drawContours(landscape: Landscape, color: string): string[] {
  return landscape
    .traceElevations()
    .map((rings, index) => drawLine(rings, color, index % 5 === 0 ? 1.1 : 0.5));
}

const THEME_RENDERERS: Record<RasterTheme, (landscape: Landscape) => string[]> = {
  geology: (landscape) => [
    ...drawUnits(landscape, (stratum) => stratum.color),
    drawLine(landscape.traceRivers(), "#f4f1e4", 7),
    drawLine(landscape.traceRivers(), "#3b82c4", 1),
    ...landscape.traceFaults().map(({ rings }) => drawLine(rings, "#1f2937", 1.8)),
  ],
  lithology: (landscape) => drawUnits(landscape, (stratum) => stratum.lithologyColor),
  plan: (landscape) => [
    drawBackground("#f6f4ec"),
    drawPath(landscape.traceWoods(), 'fill="#d3e6c0"'),
    drawPath(landscape.traceSea(), 'fill="#b5d9ee"'),
    ...drawContours(landscape, "#c9a27880"),
    drawLine(landscape.traceRivers(), "#7db8de", 2),
    drawLine(landscape.traceRoads("path"), "#6b6258", 0.8, 'stroke-dasharray="4 2"'),
    drawLine(landscape.traceRoads("minor"), "#9a948a", 3.4),
    drawLine(landscape.traceRoads("minor"), "#ffffff", 2.2),
    drawLine(landscape.traceRoads("primary"), "#b4783c", 4.6),
    drawLine(landscape.traceRoads("primary"), "#f7c873", 3.2),
  ],
  aerial: (landscape) => [
    drawBackground("#7f8f55"),
    ...landscape.traceElevations().map((rings) => drawPath(rings, 'fill="#cdbb8a14"')),
    drawPath(landscape.traceWoods(), 'fill="#33502f" stroke="#263d24" stroke-width="2"'),
    drawPath(landscape.traceSea(), 'fill="#1d3b53"'),
    drawLine(landscape.traceRivers(), "#35565c", 2.5),
    drawLine(landscape.traceRoads("minor"), "#c9c2b0", 1.2),
    drawLine(landscape.traceRoads("primary"), "#a8a8a4", 2.4),
  ],
  relief: (landscape) => [
    drawBackground("#c4c4c4"),
    ...landscape
      .traceElevations()
      .flatMap((rings) => [
        drawPath(rings, 'fill="#00000030" transform="translate(3 3)"'),
        drawPath(rings, 'fill="#ffffff90" transform="translate(-2 -2)"'),
        drawPath(rings, 'fill="#c4c4c4"'),
      ]),
  ],
  contours: (landscape) => drawContours(landscape, "#b45f1e"),
  boreholes: (landscape) =>
    landscape
      .scatterPoints(1.3, 90)
      .map((point) => drawSymbol(point, '<circle r="3.5" fill="#b91c1c" stroke="#ffffff"/>')),
  dips: (landscape) =>
    landscape.scatterPoints(0.8, 100).map((point) => {
      const rotation = 10 + 30 * point.variant + (point.variant > 0.5 ? 180 : 0);
      const symbol = `<path d="M0-8V8M0 0H5" transform="rotate(${rotation})" stroke="#111827" stroke-width="1.5"/>`;
      return drawSymbol(point, symbol);
    }),
};

/** Encodes SVG `elements` as one tile. A JPEG is white where nothing is drawn, like the scans. */
export function encodeRasterTile(
  elements: string[],
  format: ServedLayer["format"],
): Promise<Buffer> {
  const svg = `<svg width="${TILE_SIZE}" height="${TILE_SIZE}" stroke-linejoin="round">${elements.join("")}</svg>`;
  const image = sharp(Buffer.from(svg));
  return format === "jpeg"
    ? image.flatten({ background: "#ffffff" }).jpeg({ quality: 88 }).toBuffer()
    : image.png({ compressionLevel: 3 }).toBuffer();
}

export function renderRasterTile(
  landscape: Landscape,
  theme: RasterTheme,
  format: ServedLayer["format"],
): Promise<Buffer> {
  return encodeRasterTile([...THEME_RENDERERS[theme](landscape), WATERMARK], format);
}
