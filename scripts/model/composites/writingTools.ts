// Each exported function returns SVG markup of an object 100 units long, centred on the origin.
import type { Random } from "../Random";
import {
  INK_COLOR,
  drawCylinder,
  drawRectangle,
  drawText,
  repeatMarkup,
  sampleHsl,
  sampleMetalColor,
  samplePlasticColor,
  sampleWoodColor,
  sampleWords,
} from "./svgShapes";

function drawPrint(random: Random, diameter: number): string {
  const color = random.sampleItem(["#eee", "#bbb", INK_COLOR, samplePlasticColor(random)]);
  const text = sampleWords(random, random.sampleItem([0, 0, 5, 9, 14]));
  return drawText(random.sampleUniform(-12, 8), diameter / 5, diameter * 0.55, color, text);
}

/** The ink tube shows through a translucent barrel. */
function drawBarrel(random: Random, endX: number, diameter: number, color: string): string {
  const opacity = random.sampleBoolean(0.2) ? random.sampleUniform(0.4, 0.85) : 1;
  const inkTube = drawRectangle(-40, -diameter / 7, endX + 40, diameter / 3.5, INK_COLOR);
  return `${inkTube}<g opacity="${opacity}">${drawCylinder(-45, endX, diameter, color)}</g>`;
}

function drawGrip(random: Random, endX: number, diameter: number, color: string): string {
  const startX = random.sampleUniform(8, 26);
  return (
    drawCylinder(startX, endX, diameter * random.sampleUniform(1, 1.2), color, diameter) +
    repeatMarkup(random.sampleItem([0, 0, 4]), (index) =>
      drawRectangle(startX + 2 * index, -diameter / 2, 0.7, diameter, "#0006"),
    )
  );
}

/** Draws a ballpoint, a mechanical pencil or a marker. */
export function drawPen(random: Random): string {
  const diameter = random.sampleLogUniform(4.5, 11);
  const barrelColor = samplePlasticColor(random);
  const trimColors = [barrelColor, samplePlasticColor(random), sampleMetalColor(random)];
  const sampleTrimColor = (): string => random.sampleItem(trimColors);
  const tipX = random.sampleUniform(35, 44);
  const tipDiameter = diameter * random.sampleItem([0.1, 0.2, 0.3, 0.8]);
  const capEndX = random.sampleUniform(-42, -10);
  const clipY = diameter * random.sampleUniform(-0.85, 0.2);
  return [
    drawCylinder(-50, -44, diameter * random.sampleUniform(0.5, 1), sampleTrimColor()),
    drawBarrel(random, tipX, diameter, barrelColor),
    drawCylinder(tipX, 50, diameter, sampleTrimColor(), tipDiameter),
    drawGrip(random, tipX, diameter, sampleTrimColor()),
    drawCylinder(-45, capEndX, diameter * random.sampleUniform(1, 1.2), sampleTrimColor()),
    repeatMarkup(random.sampleInteger(0, 2), () => {
      const ringX = random.sampleUniform(-45, 32);
      return drawCylinder(ringX, ringX + random.sampleUniform(1, 4), diameter, sampleTrimColor());
    }),
    drawPrint(random, diameter),
    drawRectangle(-44, clipY, random.sampleItem([0, 20, 28]), diameter / 3, sampleTrimColor(), 1),
  ].join("");
}

export function drawPencil(random: Random): string {
  const diameter = random.sampleUniform(4, 7);
  const color = random.sampleItem([
    sampleHsl(random, [35, 52], [65, 95], [45, 62]),
    samplePlasticColor(random),
  ]);
  return [
    drawCylinder(-50, -45, diameter, random.sampleItem(["#d98880", color])),
    drawCylinder(-45, -38, diameter, random.sampleItem([sampleMetalColor(random), color])),
    drawCylinder(-38, 39, diameter, color),
    drawCylinder(39, 47, diameter, sampleWoodColor(random), diameter / 3),
    drawCylinder(47, 50, diameter / 3, INK_COLOR, 0),
    drawPrint(random, diameter),
  ].join("");
}
