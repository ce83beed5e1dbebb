import { MODEL_INPUT_SIZE as SIZE } from "@pendage/shared";
import sharp, { type Sharp } from "sharp";
import type { Random } from "../Random";

const RAW_IMAGE = { raw: { width: SIZE, height: SIZE, channels: 3 } } as const;
/** The share of each side of a specimen photo that is nearly always rock, not table. */
const CENTER_FRACTION = 0.5;

/** Opens SIZE × SIZE RGB pixels. */
export function openPixels(pixels: Buffer): Sharp {
  return sharp(pixels, RAW_IMAGE);
}

function cropPhoto(random: Random, photoPath: string): Promise<Buffer> {
  const zoomedSize = Math.round(SIZE * random.sampleUniform(1, 1.25));
  const sampleOffset = (): number => random.sampleInteger(0, zoomedSize - SIZE);
  return sharp(photoPath)
    .resize(zoomedSize, zoomedSize, { fit: "fill" })
    .extract({ left: sampleOffset(), top: sampleOffset(), width: SIZE, height: SIZE })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
}

/** Mirrors the centre of a specimen photo outwards, which gives a rock face at full sharpness. */
async function tileSpecimenCenter(random: Random, photoPath: string): Promise<Buffer> {
  const tileSize = random.sampleInteger(90, 150);
  const photoSize = Math.round(tileSize / CENTER_FRACTION);
  const offset = Math.round((photoSize - tileSize) / 2);
  const margin = SIZE - tileSize;
  const [left, top] = [random.sampleInteger(0, margin), random.sampleInteger(0, margin)];
  return sharp(photoPath)
    .resize(photoSize, photoSize)
    .extract({ left: offset, top: offset, width: tileSize, height: tileSize })
    .extend({ left, top, right: margin - left, bottom: margin - top, extendWith: "mirror" })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
}

/** Returns SIZE × SIZE RGB pixels of the photo, in a random orientation, exposure and colour. */
export async function renderBackground(
  random: Random,
  photoPath: string,
  isTiled: boolean,
): Promise<Buffer> {
  const pixels = await (isTiled ? tileSpecimenCenter : cropPhoto)(random, photoPath);
  const contrast = random.sampleUniform(0.7, 1.15);
  return openPixels(pixels)
    .rotate(random.sampleItem([0, 0, 90, 180, 270]))
    .flop(random.sampleBoolean(0.5))
    .modulate({
      brightness: random.sampleUniform(0.75, 1.25),
      saturation: random.sampleUniform(0.3, 1.5),
      hue: random.sampleInteger(-25, 25),
    })
    .linear(contrast, 128 * (1 - contrast))
    .raw()
    .toBuffer();
}
