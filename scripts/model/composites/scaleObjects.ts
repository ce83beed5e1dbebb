// Each function returns SVG markup of an object 100 units long, centred on the origin.
import type { Random } from "../Random";
import {
  drawCircle,
  drawCylinder,
  drawRectangle,
  drawRing,
  drawText,
  repeatMarkup,
  sampleHsl,
  sampleMetalColor,
  samplePlasticColor,
} from "./svgShapes";

const INK_COLOR = "#1a1a1a";
const WOOD_COLOR = "#cfa970";

function drawPen(random: Random): string {
  const diameter = random.sampleUniform(4.5, 11);
  const barrelColor = samplePlasticColor(random);
  const sampleTrimColor = (): string =>
    random.sampleItem([barrelColor, samplePlasticColor(random), sampleMetalColor(random)]);
  const tipX = random.sampleUniform(34, 43);
  const gripX = random.sampleUniform(10, 28);
  const ribCount = random.sampleItem([0, 0, 6]);
  return [
    drawCylinder(-50, -44, diameter * random.sampleUniform(0.5, 1), sampleTrimColor()),
    drawCylinder(-45, tipX, diameter, barrelColor),
    drawCylinder(
      tipX,
      50,
      diameter,
      sampleTrimColor(),
      diameter * random.sampleItem([0.1, 0.2, 0.7]),
    ),
    drawCylinder(gripX, tipX, diameter * random.sampleUniform(1, 1.15), sampleTrimColor()),
    repeatMarkup(ribCount, (index) =>
      drawRectangle(gripX + 2 * index, -diameter / 2, 0.7, diameter, "#0006"),
    ),
    drawCylinder(
      -45,
      random.sampleUniform(-40, -10),
      diameter * random.sampleUniform(1, 1.2),
      sampleTrimColor(),
    ),
    drawText(
      0,
      diameter / 4,
      diameter * 0.6,
      sampleTrimColor(),
      random.sampleItem(["", "0.5 mm", "Fine Point"]),
    ),
    drawRectangle(
      -44,
      diameter * random.sampleUniform(-0.85, 0.2),
      26,
      diameter / 3,
      sampleTrimColor(),
      1,
    ),
  ].join("");
}

function drawPencil(random: Random): string {
  const diameter = random.sampleUniform(4, 7);
  const color = random.sampleItem([
    sampleHsl(random, [35, 52], [65, 95], [45, 62]),
    samplePlasticColor(random),
  ]);
  return [
    drawCylinder(-50, -45, diameter, random.sampleItem(["#d98880", color])),
    drawCylinder(-45, -38, diameter, random.sampleItem([sampleMetalColor(random), color])),
    drawCylinder(-38, 39, diameter, color),
    drawCylinder(39, 47, diameter, WOOD_COLOR, diameter / 3),
    drawCylinder(47, 50, diameter / 3, INK_COLOR, 0),
  ].join("");
}

function drawRuler(random: Random): string {
  const height = random.sampleItem([random.sampleUniform(2.5, 5), random.sampleUniform(8, 20)]);
  const color = random.sampleItem([
    sampleHsl(random, [42, 56], [50, 90], [50, 72]),
    "#eee",
    sampleMetalColor(random),
    WOOD_COLOR,
  ]);
  return [
    drawRectangle(-50, -height / 2, 100, height, color),
    repeatMarkup(50, (index) =>
      drawRectangle(2 * index - 49, -height / 2, 0.35, height * (index % 5 ? 0.2 : 0.4), INK_COLOR),
    ),
    repeatMarkup(10, (index) =>
      drawText(10 * index - 47, height * 0.35, height * 0.4, INK_COLOR, String(index)),
    ),
  ].join("");
}

function drawScaleCard(random: Random): string {
  const height = random.sampleUniform(10, 62);
  const blockCount = random.sampleItem([3, 5, 8, 10]);
  const blockWidth = 90 / blockCount;
  return [
    drawRectangle(-50, -height / 2, 100, height, sampleHsl(random, [0, 360], [0, 12], [72, 97]), 2),
    repeatMarkup(blockCount, (index) =>
      drawRectangle(
        blockWidth * index - 45,
        height * (index % 2 ? -0.15 : -0.4),
        blockWidth,
        height / 4,
        INK_COLOR,
      ),
    ),
    drawText(
      0,
      height * 0.38,
      height / 4,
      INK_COLOR,
      random.sampleItem(["cm", "0  5  10", "SCALE"]),
    ),
  ].join("");
}

function drawHammer(random: Random): string {
  const head = random.sampleItem([
    "M40 -17h8v17q-1 16 -10 30q3 -16 2 -30z",
    "M38 -14h12v28h-12z",
    "M40 -16h8l-1 40h-4z",
  ]);
  const steelColor = random.sampleItem([sampleMetalColor(random), "#3c3a3a"]);
  const gripColor = random.sampleItem([samplePlasticColor(random), "#234a8c", "#8a5a30"]);
  return [
    drawCylinder(
      -48,
      44,
      random.sampleUniform(4, 7),
      random.sampleItem([steelColor, steelColor, WOOD_COLOR]),
    ),
    drawCylinder(
      -50,
      random.sampleUniform(-15, 8),
      random.sampleUniform(9, 12),
      gripColor,
      random.sampleUniform(7, 9),
    ),
    `<path d="${head}" fill="${steelColor}"/><path d="${head}" fill="url(#surface)"/>`,
  ].join("");
}

function drawCoin(random: Random): string {
  const sampleAlloyColor = (): string =>
    random.sampleItem([
      sampleHsl(random, [40, 220], [0, 8], [50, 90]),
      sampleHsl(random, [15, 28], [25, 55], [30, 60]),
      sampleHsl(random, [40, 50], [20, 60], [40, 70]),
    ]);
  const color = sampleAlloyColor();
  const relief = random.sampleItem(["1", "2", "10", "50", "♣", "♞", "§"]);
  return [
    drawCircle(50, color),
    drawCircle(35, random.sampleItem([color, color, sampleAlloyColor()])),
    drawRing(46, 2, "#0004"),
    drawRing(39, 6, "#0003", "3 4"),
    drawText(2, 20, 52, "#0004", relief),
    drawText(0, 18, 52, "#fff4", relief),
    drawCircle(50, "url(#surface)"),
  ].join("");
}

function drawLensCap(random: Random): string {
  const color = sampleHsl(random, [200, 240], [0, 10], [6, 22]);
  return drawCircle(50, color) + drawRing(42, 2, "#444") + drawText(0, 7, 20, "#ccc", "Lens");
}

function drawNotebook(random: Random): string {
  return [
    drawRectangle(
      -50,
      -33,
      100,
      66,
      random.sampleItem(["#e8cf18", "#e8731c", samplePlasticColor(random)]),
      3,
    ),
    drawText(0, 0, 10, INK_COLOR, "FIELD BOOK"),
    repeatMarkup(16, (index) => drawRectangle(6 * index - 47, -35, 2, 7, INK_COLOR)),
    drawRectangle(-50, -33, 100, 66, "url(#surface)"),
  ].join("");
}

/** Lengths are in pixels of the model input. `weight` is the relative frequency. */
const OBJECT_TYPES = [
  { draw: drawPen, minimumLength: 40, maximumLength: 240, weight: 7 },
  { draw: drawPencil, minimumLength: 50, maximumLength: 240, weight: 2 },
  { draw: drawRuler, minimumLength: 100, maximumLength: 320, weight: 1 },
  { draw: drawScaleCard, minimumLength: 35, maximumLength: 160, weight: 2 },
  { draw: drawHammer, minimumLength: 50, maximumLength: 240, weight: 4 },
  { draw: drawCoin, minimumLength: 18, maximumLength: 80, weight: 3 },
  { draw: drawLensCap, minimumLength: 18, maximumLength: 80, weight: 1 },
  { draw: drawNotebook, minimumLength: 30, maximumLength: 110, weight: 1 },
].flatMap((type) => Array.from({ length: type.weight }, () => type));

/** Draws one scale object at a random position, size and angle in an image of `imageSize` pixels. */
export function drawScaleObject(random: Random, imageSize: number): string {
  const { draw, minimumLength, maximumLength } = random.sampleItem(OBJECT_TYPES);
  const scale = random.sampleLogUniform(minimumLength, maximumLength) / 100;
  // Photos are stretched to a square, which distorts the object.
  const stretch = random.sampleUniform(0.8, 1.25);
  const [x, y] = [
    random.sampleUniform(25, imageSize - 25),
    random.sampleUniform(25, imageSize - 25),
  ];
  const angle = random.sampleBoolean(0.6)
    ? random.sampleUniform(0, 360)
    : 90 * random.sampleInteger(0, 3) + random.sampleUniform(-10, 10);
  return `<g transform="translate(${x} ${y}) scale(${scale * stretch} ${scale / stretch}) rotate(${angle})">${draw(random)}</g>`;
}
