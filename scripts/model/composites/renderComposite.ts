import { MODEL_INPUT_SIZE as SIZE } from "@pendage/shared";
import sharp from "sharp";
import type { Random } from "../Random";
import { drawAnnotations } from "./annotations";
import { openPixels, renderBackground } from "./backgrounds";
import { drawDistractors } from "./distractors";
import { blendOverlay } from "./lighting";
import { drawScaleObject } from "./scaleObjects";
import { drawGradients } from "./svgShapes";

/** Width over height. */
const ASPECT_RATIOS = [3 / 2, 3 / 2, 4 / 3, 4 / 3, 1, 3 / 4, 2 / 3];

export interface Composite {
  jpeg: Buffer;
  /** For each scale object, the fraction, 0 to 255, of each grid cell that it covers, in row order. */
  coverages: Uint8Array[];
}

export interface CompositeOptions {
  backgroundPath: string;
  isTiled: boolean;
  objectCount: number;
  gridSize: number;
}

/** Returns a document that shows SIZE × SIZE user units in `pixelSize` × `pixelSize` pixels. */
function createSvg(markup: string, pixelSize = SIZE): Buffer {
  const attributes = `width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${SIZE} ${SIZE}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${markup}</svg>`);
}

/** At one pixel per cell, antialiasing gives the covered fraction of each cell. */
function computeCoverage(objectMarkup: string, gridSize: number): Promise<Buffer> {
  return sharp(createSvg(objectMarkup, gridSize)).extractChannel("alpha").raw().toBuffer();
}

/** Resamples and compresses the whole scene, so that the drawing is no sharper than the photo. */
function encodeScene(
  random: Random,
  pixels: Buffer,
  longSide: number,
  aspectRatio: number,
): Promise<Buffer> {
  const width = Math.round(longSide * Math.min(1, aspectRatio));
  const sharpening = random.sampleUniform(-0.08, 0.15);
  const kernel = [0, -1, 0, -1, 4, -1, 0, -1, 0].map(
    (weight, index) => sharpening * weight + Number(index === 4),
  );
  return openPixels(pixels)
    .resize(width, Math.round(width / aspectRatio), { fit: "fill" })
    .convolve({ width: 3, height: 3, kernel, scale: 1 })
    .jpeg({ quality: random.sampleInteger(70, 95) })
    .toBuffer();
}

/** Draws distractors and `objectCount` scale objects over a photo that has no scale. */
export async function renderComposite(
  random: Random,
  { backgroundPath, isTiled, objectCount, gridSize }: CompositeOptions,
): Promise<Composite> {
  const aspectRatio = random.sampleItem(ASPECT_RATIOS);
  const objects = Array.from({ length: objectCount }, () =>
    drawScaleObject(random, SIZE, aspectRatio),
  );
  const markup = [drawGradients(random), drawDistractors(random, SIZE), ...objects].join("");
  const background = await openPixels(await renderBackground(random, backgroundPath, isTiled))
    .composite([{ input: createSvg(drawAnnotations(random, SIZE)) }])
    .removeAlpha()
    .raw()
    .toBuffer();
  const overlay = await sharp(createSvg(markup)).raw().toBuffer();
  const scene = await blendOverlay(random, background, overlay);
  const { width, height } = await sharp(backgroundPath).metadata();
  const resolution = isTiled ? SIZE : Math.min(SIZE, Math.max(width, height));
  const longSide = resolution * random.sampleItem([1, 1, random.sampleUniform(0.7, 1)]);
  return {
    jpeg: await encodeScene(random, scene, longSide, aspectRatio),
    coverages: await Promise.all(objects.map((object) => computeCoverage(object, gridSize))),
  };
}
