// Printed matter that gives no scale, so that text or a straight edge does not predict one.
import type { Random } from "../Random";
import { INK_COLOR, drawRectangle, drawText, samplePlasticColor, sampleWords } from "./svgShapes";

function drawCaption(random: Random, imageSize: number): string {
  const color = random.sampleItem(["#fff", "#fff9", INK_COLOR, samplePlasticColor(random)]);
  const [x, y] = [random.sampleUniform(0, imageSize), random.sampleUniform(10, imageSize)];
  const text = sampleWords(random, random.sampleInteger(4, 24));
  return drawText(x, y, random.sampleLogUniform(7, 32), color, text);
}

/** Draws a plain border along the top or the bottom edge, with or without a credit line. */
function drawBorder(random: Random, imageSize: number): string {
  const height = random.sampleLogUniform(6, 45);
  const y = random.sampleItem([0, imageSize - height, imageSize - height]);
  const [fill, color] = random.sampleItem([
    ["#fff", INK_COLOR],
    ["#000", "#fff"],
    [samplePlasticColor(random), "#fff"],
  ] as const);
  const text = sampleWords(random, random.sampleInteger(0, 30));
  return (
    drawRectangle(0, y, imageSize, height, fill) +
    drawText(random.sampleUniform(0, imageSize), y + 0.7 * height, 0.45 * height, color, text)
  );
}

export function drawAnnotations(random: Random, imageSize: number): string {
  return [drawBorder, drawCaption]
    .map((draw) => (random.sampleBoolean(0.12) ? draw(random, imageSize) : ""))
    .join("");
}
