// Each exported function returns SVG markup of an object 100 units long, centred on the origin.
import type { Random } from "../Random";
import {
  INK_COLOR,
  drawRectangle,
  drawText,
  repeatMarkup,
  sampleHsl,
  sampleMetalColor,
  sampleWoodColor,
  sampleWords,
} from "./svgShapes";

/** Draws a desk ruler or, when narrow, a folding rule or a tape. */
export function drawRuler(random: Random): string {
  const height = random.sampleItem([random.sampleUniform(1.5, 5), random.sampleUniform(7, 20)]);
  const color = random.sampleItem([
    sampleHsl(random, [42, 56], [50, 90], [50, 72]),
    sampleHsl(random, [180, 240], [0, 30], [82, 98]),
    "#ffffff70",
    sampleMetalColor(random),
    sampleWoodColor(random),
  ]);
  const divisionCount = random.sampleItem([4, 6, 8, 10, 15]);
  const spacing = 100 / divisionCount;
  const tickWidth = spacing / random.sampleUniform(25, 70);
  const digitSize = Math.min(spacing * 0.6, height * random.sampleUniform(0.3, 0.55));
  return [
    drawRectangle(-50, -height / 2, 100, height, color),
    repeatMarkup(10 * divisionCount, (index) => {
      const tickLength = height * (index % 5 ? 0.22 : 0.42);
      const x = (spacing * index) / 10 - 50;
      return drawRectangle(x, -height / 2, tickWidth, tickLength, INK_COLOR);
    }),
    repeatMarkup(divisionCount - 1, (index) =>
      drawText(spacing * (index + 1) - 50, height * 0.35, digitSize, INK_COLOR, `${index + 1}`),
    ),
  ].join("");
}

/** Draws one row of alternating blocks, 88 units long. */
function drawBlocks(random: Random, y: number, height: number, color: string): string {
  const blockCount = random.sampleItem([3, 4, 5, 8, 10]);
  const blockWidth = 88 / blockCount;
  const isCheckered = random.sampleBoolean(0.4);
  return [
    drawRectangle(-44, y + height, 88, random.sampleItem([0, 0.8, height / 2]), color),
    repeatMarkup(blockCount, (index) => {
      const x = blockWidth * index - 44;
      if (isCheckered)
        return drawRectangle(x, y + ((index % 2) * height) / 2, blockWidth, height / 2, color);
      return index % 2 ? "" : drawRectangle(x, y, blockWidth, height, color);
    }),
  ].join("");
}

export function drawScaleCard(random: Random): string {
  const height = random.sampleLogUniform(7, 62);
  const paperColor = sampleHsl(random, [0, 360], [0, 15], [75, 98]);
  const inkColor = random.sampleItem([INK_COLOR, INK_COLOR, INK_COLOR, "#1d3f86", "#b3261e"]);
  const caption = random.sampleItem(["cm", "0  5  10", sampleWords(random, 8)]);
  return [
    drawRectangle(-50, -height / 2, 100, height, paperColor, 2),
    drawBlocks(random, -0.45 * height, height * random.sampleUniform(0.2, 0.45), inkColor),
    random.sampleBoolean(0.35)
      ? drawBlocks(random, 0.15 * height, 0.2 * height, inkColor)
      : drawText(0, height * 0.4, height / 4, inkColor, caption),
  ].join("");
}
