import type { Random } from "../Random";
import { drawCoin, drawHammer, drawLensCap, drawNotebook, drawPocketKnife } from "./fieldTools";
import { drawRuler, drawScaleCard } from "./graduatedScales";
import { drawPen, drawPencil } from "./writingTools";

/** Lengths are in pixels of the model input. `weight` is the relative frequency. */
const OBJECT_TYPES = [
  { draw: drawPen, minimumLength: 32, maximumLength: 300, weight: 18 },
  { draw: drawPencil, minimumLength: 40, maximumLength: 260, weight: 3 },
  { draw: drawRuler, minimumLength: 100, maximumLength: 500, weight: 5 },
  { draw: drawScaleCard, minimumLength: 35, maximumLength: 320, weight: 4 },
  { draw: drawHammer, minimumLength: 40, maximumLength: 240, weight: 7 },
  { draw: drawCoin, minimumLength: 18, maximumLength: 95, weight: 5 },
  { draw: drawLensCap, minimumLength: 18, maximumLength: 80, weight: 1 },
  { draw: drawNotebook, minimumLength: 25, maximumLength: 100, weight: 1 },
  { draw: drawPocketKnife, minimumLength: 30, maximumLength: 120, weight: 1 },
].flatMap((type) => Array.from({ length: type.weight }, () => type));

/** An object's centre stays this many pixels inside the frame; the rest may be cut off. */
const FRAME_MARGIN = 10;

/** Returns any position and angle, or a position near an edge of the frame and parallel to it. */
function samplePose(random: Random, imageSize: number): { position: string; angle: number } {
  const sampleCoordinate = (margin: number): number =>
    random.sampleUniform(margin, imageSize - margin);
  if (random.sampleBoolean(0.7)) {
    return {
      position: `${sampleCoordinate(FRAME_MARGIN)} ${sampleCoordinate(FRAME_MARGIN)}`,
      angle: random.sampleUniform(0, 360),
    };
  }
  const edgeDistance = random.sampleLogUniform(FRAME_MARGIN, imageSize / 3);
  const across = random.sampleItem([edgeDistance, imageSize - edgeDistance]);
  const along = sampleCoordinate(imageSize / 4);
  const angle = random.sampleItem([0, 180]) + random.sampleUniform(-6, 6);
  return random.sampleBoolean(0.6)
    ? { position: `${along} ${across}`, angle }
    : { position: `${across} ${along}`, angle: angle + 90 };
}

/**
 * Draws one scale object at a random position, size and angle in an image of `imageSize` pixels.
 * `aspectRatio` is the photo's width over its height: stretching it to a square distorts the object.
 */
export function drawScaleObject(random: Random, imageSize: number, aspectRatio: number): string {
  const { draw, minimumLength, maximumLength } = random.sampleItem(OBJECT_TYPES);
  const scale = random.sampleLogUniform(minimumLength, maximumLength) / 100;
  const stretch = Math.sqrt(aspectRatio);
  const { position, angle } = samplePose(random, imageSize);
  const transform = `translate(${position}) scale(${scale / stretch} ${scale * stretch}) rotate(${angle})`;
  return `<g transform="${transform}">${draw(random)}</g>`;
}
