import { MODEL_INPUT_SIZE as SIZE } from "@pendage/shared";
import sharp, { type Sharp } from "sharp";
import type { Random } from "../Random";
import { drawDistractors } from "./distractors";
import { drawScaleObject } from "./scaleObjects";
import { drawGradients } from "./svgShapes";

export interface Composite {
  jpeg: Buffer;
  /** The fraction, 0 to 255, of each grid cell that the scale object covers, in row order. */
  coverage: Uint8Array;
}

export interface CompositeOptions {
  backgroundPath: string;
  hasScale: boolean;
  gridSize: number;
}

function renderSvg(markup: string): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${markup}</svg>`,
    ),
  );
}

/** Defines the `lighting` filter: exposure, uneven light, then a cast shadow. */
function drawLightingFilter(random: Random): string {
  const exposure = random.sampleUniform(0.55, 1.05);
  const mottling = random.sampleUniform(0, 0.7);
  return `
    <filter id="lighting" filterUnits="userSpaceOnUse" x="0" y="0" width="${SIZE}" height="${SIZE}" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${random.sampleLogUniform(0.02, 0.4)}" seed="${random.sampleInteger(1, 9999)}"/>
      <feColorMatrix values="1 0 0 0 0  1 0 0 0 0  1 0 0 0 0  0 0 0 0 1" result="noise"/>
      <feComposite in="SourceGraphic" in2="noise" operator="arithmetic" k1="${mottling}" k2="${exposure - mottling / 2}" result="lit"/>
      <feComposite in="lit" in2="SourceAlpha" operator="over"/>
      <feDropShadow dx="${random.sampleUniform(-3, 3)}" dy="${random.sampleUniform(-1.5, 4)}" stdDeviation="${random.sampleUniform(0.4, 2.2)}" flood-opacity="${random.sampleUniform(0.1, 0.9)}"/>
    </filter>`;
}

function augmentBackground(random: Random, backgroundPath: string): Sharp {
  const zoomedSize = Math.round(SIZE * random.sampleUniform(1, 1.25));
  const sampleOffset = (): number => random.sampleInteger(0, zoomedSize - SIZE);
  return sharp(backgroundPath)
    .rotate(random.sampleItem([0, 0, 90, 180, 270]))
    .flop(random.sampleBoolean(0.5))
    .resize(zoomedSize, zoomedSize, { fit: "fill" })
    .extract({ left: sampleOffset(), top: sampleOffset(), width: SIZE, height: SIZE })
    .modulate({
      brightness: random.sampleUniform(0.7, 1.35),
      saturation: random.sampleUniform(0.4, 1.5),
      hue: random.sampleInteger(-20, 20),
    });
}

async function computeCoverage(objectMarkup: string, gridSize: number): Promise<Uint8Array> {
  const alpha = await renderSvg(objectMarkup)
    .ensureAlpha()
    .extractChannel("alpha")
    .raw()
    .toBuffer();
  const cellSize = SIZE / gridSize;
  return Uint8Array.from({ length: gridSize ** 2 }, (_, cellIndex) => {
    const cellOffset =
      (Math.floor(cellIndex / gridSize) * SIZE + (cellIndex % gridSize)) * cellSize;
    let sum = 0;
    for (let row = 0; row < cellSize; row++) {
      for (let column = 0; column < cellSize; column++)
        sum += alpha[cellOffset + row * SIZE + column] ?? 0;
    }
    return Math.ceil(sum / cellSize ** 2);
  });
}

/** Draws distractors, and optionally one scale object, over a photo that has no scale. */
export async function renderComposite(
  random: Random,
  options: CompositeOptions,
): Promise<Composite> {
  const objectMarkup = options.hasScale
    ? drawGradients(random) + drawScaleObject(random, SIZE)
    : "";
  const overlay = await renderSvg(
    `${drawLightingFilter(random)}<g filter="url(#lighting)">${drawDistractors(random, SIZE)}${objectMarkup}</g>`,
  )
    .blur(random.sampleUniform(0.3, 0.7))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const scene = await augmentBackground(random, options.backgroundPath)
    .composite([{ input: overlay }])
    .png({ compressionLevel: 0 })
    .toBuffer();

  // Resampling to the background's own resolution makes the drawing no sharper than the photo.
  const { width } = await sharp(options.backgroundPath).metadata();
  const size = Math.min(SIZE, Math.round(width * random.sampleUniform(0.75, 1.1)));
  const jpeg = await sharp(scene)
    .resize(size, size)
    .jpeg({ quality: random.sampleInteger(70, 95) })
    .toBuffer();
  return { jpeg, coverage: await computeCoverage(objectMarkup, options.gridSize) };
}
