// Each exported function returns SVG markup of an object 100 units long, centred on the origin.
import type { Random } from "../Random";
import {
  INK_COLOR,
  drawCircle,
  drawCylinder,
  drawRectangle,
  drawRing,
  drawShadedPath,
  drawText,
  repeatMarkup,
  sampleHsl,
  sampleMetalColor,
  samplePlasticColor,
  sampleWoodColor,
  sampleWords,
} from "./svgShapes";

/** A pick, a sledge and a chisel. */
const HAMMER_HEADS = [
  "M40 -17h8v17q-1 16 -10 30q3 -16 2 -30z",
  "M38 -14h12v28h-12z",
  "M40 -16h8l-1 40h-4z",
];

export function drawHammer(random: Random): string {
  const steelColor = random.sampleItem([sampleMetalColor(random), "#3c3a3a", "#54463c"]);
  const woodColor = sampleWoodColor(random);
  const shaftColor = random.sampleItem([steelColor, steelColor, woodColor]);
  const gripColor = random.sampleItem([
    samplePlasticColor(random),
    sampleHsl(random, [205, 225], [30, 70], [20, 50]),
    sampleHsl(random, [15, 55], [60, 95], [45, 60]),
    woodColor,
  ]);
  const gripDiameter = random.sampleUniform(7, 12);
  return [
    drawCylinder(-48, 44, random.sampleUniform(4, 7), shaftColor),
    drawCylinder(-50, random.sampleUniform(-15, 12), gripDiameter, gripColor, gripDiameter * 0.8),
    drawShadedPath(random.sampleItem(HAMMER_HEADS), steelColor),
  ].join("");
}

export function drawCoin(random: Random): string {
  const sampleAlloyColor = (): string =>
    random.sampleItem([
      sampleHsl(random, [40, 220], [0, 10], [45, 90]),
      sampleHsl(random, [15, 28], [25, 55], [30, 60]),
      sampleHsl(random, [40, 50], [20, 60], [40, 70]),
    ]);
  const color = sampleAlloyColor();
  const relief = random.sampleItem(["1", "2", "10", "50", "♣", "♞", "§", "☗", "❦"]);
  return [
    drawCircle(50, color),
    drawCircle(35, random.sampleItem([color, color, color, sampleAlloyColor()])),
    `<g opacity="${random.sampleUniform(0.3, 1)}">`,
    drawRing(46, 2, "#0005"),
    drawRing(49, 2, "#fff6"),
    drawRing(39, 6, "#0003", "3 4"),
    drawText(2, 20, 52, "#0005", relief),
    drawText(0, 18, 52, "#fff5", relief),
    "</g>",
    drawCircle(50, "url(#surface)"),
  ].join("");
}

export function drawLensCap(random: Random): string {
  const color = sampleHsl(random, [200, 240], [0, 10], [6, 25]);
  return [
    drawCircle(50, color),
    drawRing(42, 2, "#444"),
    drawText(0, 7, 20, "#ccc", sampleWords(random, 5)),
    drawCircle(50, "url(#surface)"),
  ].join("");
}

export function drawNotebook(random: Random): string {
  const color = random.sampleItem(["#e8cf18", "#e8731c", samplePlasticColor(random)]);
  return [
    drawRectangle(-50, -33, 100, 66, color, 3),
    drawText(0, 0, 10, INK_COLOR, sampleWords(random, 10)),
    repeatMarkup(16, (index) => drawRectangle(6 * index - 47, -35, 2, 7, INK_COLOR)),
    drawRectangle(-50, -33, 100, 66, "url(#surface)"),
  ].join("");
}

export function drawPocketKnife(random: Random): string {
  const color = random.sampleItem(["#b81c22", samplePlasticColor(random)]);
  return [
    drawRectangle(-42, -15, 80, 8, sampleMetalColor(random), 4),
    drawRectangle(-50, -11, 100, 22, color, 11),
    drawRectangle(-50, -11, 100, 22, "url(#cylinder)", 11),
    drawText(22, 4, 12, "#ddd", "+"),
  ].join("");
}
