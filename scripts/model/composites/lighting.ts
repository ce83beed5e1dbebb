import { MODEL_INPUT_SIZE as SIZE } from "@pendage/shared";
import sharp from "sharp";
import type { Random } from "../Random";

/** Returns SIZE × SIZE values of smooth noise, 0 to 255. */
function renderNoise(random: Random): Promise<Buffer> {
  const size = Math.round(random.sampleLogUniform(6, 160));
  const values = Uint8Array.from({ length: size ** 2 }, () => random.sampleInteger(0, 255));
  return sharp(values, { raw: { width: size, height: size, channels: 1 } })
    .resize(SIZE, SIZE, { kernel: "linear" })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Returns SIZE × SIZE values, 0 to 255: the overlay's outline, displaced and blurred. */
function renderShadow(random: Random, overlay: Buffer): Promise<Buffer> {
  const length = random.sampleLogUniform(1, 6);
  const sampleOffset = (): number => Math.round(length * random.sampleUniform(-1, 1));
  const [offsetX, offsetY] = [sampleOffset(), sampleOffset()];
  const values = new Uint8Array(SIZE ** 2).map((_, index) => {
    const sourceX = (index % SIZE) - offsetX;
    const sourceIndex = index - offsetX - offsetY * SIZE;
    return sourceX >= 0 && sourceX < SIZE ? (overlay[4 * sourceIndex + 3] ?? 0) : 0;
  });
  return sharp(values, { raw: { width: SIZE, height: SIZE, channels: 1 } })
    .blur(random.sampleUniform(0.5, 2.2))
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/**
 * Blends the RGBA `overlay` over the RGB `background`, both SIZE × SIZE, under one random light:
 * exposure, a colour cast, haze, uneven brightness and a cast shadow.
 */
export async function blendOverlay(
  random: Random,
  background: Buffer,
  overlay: Buffer,
): Promise<Buffer> {
  const noise = await renderNoise(random);
  const shadow = await renderShadow(random, overlay);
  const shadowOpacity = random.sampleUniform(0.1, 0.9);
  const exposure = random.sampleUniform(0.6, 1.15);
  const mottling = random.sampleUniform(0, 0.45);
  const warmth = random.sampleUniform(-0.1, 0.1);
  const channelGains = [1 + warmth, 1, 1 - warmth];
  const haze = random.sampleUniform(0, 25);

  const scene = new Uint8ClampedArray(background.length);
  for (let index = 0; index < SIZE ** 2; index++) {
    const alpha = (overlay[4 * index + 3] ?? 0) / 255;
    const overlayGain = exposure * (1 + mottling * ((noise[index] ?? 0) / 255 - 0.5));
    const backgroundGain = 1 - (shadowOpacity * (shadow[index] ?? 0)) / 255;
    channelGains.forEach((channelGain, channel) => {
      const overlayValue = (overlay[4 * index + channel] ?? 0) * overlayGain * channelGain + haze;
      const backgroundValue = (background[3 * index + channel] ?? 0) * backgroundGain;
      scene[3 * index + channel] = alpha * overlayValue + (1 - alpha) * backgroundValue;
    });
  }
  return Buffer.from(scene.buffer);
}
