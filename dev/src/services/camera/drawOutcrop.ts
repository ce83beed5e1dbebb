import { createGaussianGenerator } from "../../../../packages/shared/test/orientation/sensorSimulation";

/** The panorama is a square that spans this many degrees each way, and repeats sideways. */
export const PANORAMA_SPAN = 90;
const SIZE = 2048;

/** Keeps a canvas on the CPU, which is much faster than the emulated GPU of a headless browser. */
export const SOFTWARE_CANVAS: CanvasRenderingContext2DSettings = { willReadFrequently: true };

const BED_COLORS = ["#D9C7A0", "#B89868", "#8C8F90", "#E3D6B8", "#A9714B", "#C7B288", "#6F7477"];
const BED_THICKNESSES = [46, 22, 30, 64, 16, 38, 14, 52];
const FAULT_THROW = 84;

type Context = CanvasRenderingContext2D;
/** Returns y for x. Periodic over `SIZE`, so that copies of the panorama join. */
type Profile = (x: number) => number;

function computeWave(x: number, cycleCount: number, amplitude: number, phase = 0): number {
  return amplitude * Math.sin((2 * Math.PI * cycleCount * x) / SIZE + phase);
}

const computeRidgeY: Profile = (x) => 730 + computeWave(x, 2, 44, 1) + computeWave(x, 7, 16);
const computeCliffTopY: Profile = (x) =>
  800 + computeWave(x, 1, 70, 1.4) + computeWave(x, 5, 14) + computeWave(x, 23, 5);
const computeTalusY: Profile = (x) => 1490 + computeWave(x, 3, 26) + computeWave(x, 13, 8, 2);

function buildAreaBelow(profile: Profile): Path2D {
  const path = new Path2D();
  path.moveTo(-8, SIZE + 8);
  for (let x = -8; x <= SIZE + 8; x += 4) path.lineTo(x, profile(x));
  path.lineTo(SIZE + 8, SIZE + 8);
  return path;
}

function fillBelow(context: Context, profile: Profile, color: string): void {
  context.fillStyle = color;
  context.fill(buildAreaBelow(profile));
}

function drawFoldedBeds(context: Context, offsetY: number): void {
  context.strokeStyle = "rgba(50, 36, 22, 0.5)";
  context.lineWidth = 2.5;
  for (let bedIndex = 0, topY = 380 + offsetY; topY < 1750; bedIndex++) {
    const area = buildAreaBelow(
      (x) =>
        topY +
        computeWave(x, 2, 120) +
        computeWave(x, 4, 24, 1) +
        computeWave(x, 31, 1.5, bedIndex),
    );
    context.fillStyle = BED_COLORS[bedIndex % BED_COLORS.length] ?? "";
    context.fill(area);
    context.stroke(area);
    topY += BED_THICKNESSES[bedIndex % BED_THICKNESSES.length] ?? SIZE;
  }
}

/** Draws folded beds with a graben: a wedge dropped between two normal faults. */
function drawCliff(context: Context, generateGaussian: () => number): void {
  const graben = new Path2D("M900 600L1240 1700H1500L1860 600Z");
  context.save();
  context.clip(buildAreaBelow(computeCliffTopY));
  drawFoldedBeds(context, 0);
  context.save();
  context.clip(graben);
  drawFoldedBeds(context, FAULT_THROW);
  context.restore();
  context.lineWidth = 6;
  context.strokeStyle = "rgba(44, 32, 20, 0.8)";
  context.stroke(graben);

  context.strokeStyle = "rgba(44, 32, 20, 0.22)";
  context.lineWidth = 2;
  for (let jointIndex = 0; jointIndex < 900; jointIndex++) {
    const x = (jointIndex * 733) % SIZE;
    const y = 1150 + 260 * generateGaussian();
    context.stroke(
      new Path2D(`M${x} ${y}l${4 * generateGaussian()} ${26 + 12 * generateGaussian()}`),
    );
  }
  context.restore();
}

function drawTalus(context: Context, generateGaussian: () => number): void {
  fillBelow(context, computeTalusY, "#9C8C70");
  for (let blockIndex = 0; blockIndex < 1600; blockIndex++) {
    const x = (blockIndex * 389) % SIZE;
    const depth = Math.abs(130 * generateGaussian());
    const radius = 4 + depth / 24 + Math.abs(4 * generateGaussian());
    context.fillStyle = BED_COLORS[blockIndex % BED_COLORS.length] ?? "";
    context.beginPath();
    context.ellipse(
      x,
      computeTalusY(x) + depth,
      radius * 1.5,
      radius,
      generateGaussian() / 2,
      0,
      7,
    );
    context.fill();
  }
  fillBelow(context, (x) => 1700 + computeWave(x, 2, 30) + computeWave(x, 97, 6), "#667F43");
}

function drawPanorama(): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement("canvas"), { width: SIZE, height: SIZE });
  const context = canvas.getContext("2d", SOFTWARE_CANVAS) as Context;
  const generateGaussian = createGaussianGenerator(7);

  const sky = context.createLinearGradient(0, 0, 0, 800);
  sky.addColorStop(0, "#4F8FCF");
  sky.addColorStop(1, "#D5E7F3");
  context.fillStyle = sky;
  context.fillRect(0, 0, SIZE, SIZE);
  fillBelow(context, computeRidgeY, "#93AEB8");
  fillBelow(context, (x) => computeCliffTopY(x) - 22 + computeWave(x, 41, 6), "#52703C");
  drawCliff(context, generateGaussian);
  drawTalus(context, generateGaussian);
  return canvas;
}

let panorama: HTMLCanvasElement | undefined;

/** Returns the drawn cliff that the fake camera sees. The horizon is at half its height. */
export function getOutcropPanorama(): HTMLCanvasElement {
  return (panorama ??= drawPanorama());
}
