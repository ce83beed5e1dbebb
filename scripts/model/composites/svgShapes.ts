import type { Random } from "../Random";

type Range = [minimum: number, maximum: number];

export function sampleHsl(random: Random, hue: Range, saturation: Range, lightness: Range): string {
  const [h, s, l] = [hue, saturation, lightness].map((range) => random.sampleInteger(...range));
  return `hsl(${h},${s}%,${l}%)`;
}

export function sampleMetalColor(random: Random): string {
  return sampleHsl(random, [180, 240], [0, 12], [30, 85]);
}

/** Returns the colour of a manufactured object: any hue, or the common blue, black, white or steel. */
export function samplePlasticColor(random: Random): string {
  return random.sampleItem([
    sampleHsl(random, [0, 360], [30, 90], [25, 62]),
    sampleHsl(random, [0, 360], [30, 90], [25, 62]),
    sampleHsl(random, [190, 230], [25, 80], [18, 60]),
    sampleHsl(random, [200, 240], [0, 15], [5, 22]),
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

export function repeatMarkup(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

/** Defines the `cylinder` and `surface` shading gradients. */
export function drawGradients(random: Random): string {
  return `
    <linearGradient id="cylinder" x2="0" y2="1">
      <stop stop-opacity="${random.sampleUniform(0, 0.45)}"/>
      <stop offset="${random.sampleUniform(0.15, 0.45)}" stop-color="#fff" stop-opacity="${random.sampleUniform(0, 0.7)}"/>
      <stop offset="0.6" stop-opacity="0"/>
      <stop offset="1" stop-opacity="${random.sampleUniform(0.15, 0.65)}"/>
    </linearGradient>
    <linearGradient id="surface" y2="1">
      <stop stop-color="#fff" stop-opacity="${random.sampleUniform(0, 0.35)}"/>
      <stop offset="1" stop-opacity="${random.sampleUniform(0, 0.4)}"/>
    </linearGradient>`;
}
