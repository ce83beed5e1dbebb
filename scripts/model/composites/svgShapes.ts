import type { Random } from "../Random";

export type Range = [minimum: number, maximum: number];

export const INK_COLOR = "#1a1a1a";
const CHARACTERS = [..."aaeeiioocdghlmnprstuwy   ABCGMRST0125."];

export function sampleHsl(random: Random, hue: Range, saturation: Range, lightness: Range): string {
  const [h, s, l] = [hue, saturation, lightness].map((range) => random.sampleInteger(...range));
  return `hsl(${h},${s}%,${l}%)`;
}

export function sampleMetalColor(random: Random): string {
  return sampleHsl(random, [180, 240], [0, 12], [30, 85]);
}

export function sampleWoodColor(random: Random): string {
  return sampleHsl(random, [22, 42], [25, 60], [35, 70]);
}

/** Returns the colour of a manufactured object: any hue, or the common blue, black, white or steel. */
export function samplePlasticColor(random: Random): string {
  return random.sampleItem([
    sampleHsl(random, [0, 360], [30, 90], [25, 62]),
    sampleHsl(random, [0, 360], [30, 90], [25, 62]),
    sampleHsl(random, [190, 235], [20, 80], [18, 60]),
    sampleHsl(random, [0, 360], [10, 45], [12, 45]),
    sampleHsl(random, [200, 240], [0, 15], [5, 25]),
    sampleHsl(random, [200, 240], [0, 15], [5, 25]),
    sampleHsl(random, [0, 360], [0, 15], [78, 94]),
    sampleMetalColor(random),
  ]);
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(radius: number, fill: string): string {
  return `<circle r="${radius}" fill="${fill}"/>`;
}

export function drawRing(radius: number, width: number, color: string, dashes = "none"): string {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function drawText(x: number, y: number, size: number, fill: string, text: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="DejaVu Sans" text-anchor="middle" fill="${fill}">${text}</text>`;
}

export function sampleWords(random: Random, characterCount: number): string {
  return repeatMarkup(characterCount, () => random.sampleItem(CHARACTERS));
}

/** Draws a shaded cone section along the x axis, from `startX` to `endX`. */
export function drawCylinder(
  startX: number,
  endX: number,
  diameter: number,
  fill: string,
  endDiameter = diameter,
): string {
  const outline = `M${startX} ${-diameter / 2}L${endX} ${-endDiameter / 2}v${endDiameter}L${startX} ${diameter / 2}z`;
  return `<path d="${outline}" fill="${fill}"/><path d="${outline}" fill="url(#cylinder)"/>`;
}

export function drawShadedPath(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/><path d="${outline}" fill="url(#surface)"/>`;
}

export function repeatMarkup(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

/** Defines the `cylinder` and `surface` shading gradients. */
export function drawGradients(random: Random): string {
  const highlightOffset = random.sampleUniform(0.2, 0.55);
  const highlightWidth = random.sampleUniform(0.08, 0.3);
  return `
    <linearGradient id="cylinder" x2="0" y2="1">
      <stop stop-opacity="${random.sampleUniform(0, 0.5)}"/>
      <stop offset="${highlightOffset - highlightWidth}" stop-opacity="0"/>
      <stop offset="${highlightOffset}" stop-color="#fff" stop-opacity="${random.sampleLogUniform(0.06, 0.9)}"/>
      <stop offset="${highlightOffset + highlightWidth}" stop-opacity="0"/>
      <stop offset="1" stop-opacity="${random.sampleUniform(0.15, 0.7)}"/>
    </linearGradient>
    <linearGradient id="surface" y2="1">
      <stop stop-color="#fff" stop-opacity="${random.sampleUniform(0, 0.35)}"/>
      <stop offset="1" stop-opacity="${random.sampleUniform(0, 0.4)}"/>
    </linearGradient>`;
}
