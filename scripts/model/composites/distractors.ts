// Natural shapes drawn like the scale objects, so that "looks drawn" does not predict a scale.
import type { Random } from "../Random";
import { repeatMarkup, sampleHsl } from "./svgShapes";

function drawFracture(random: Random): string {
  const roughness = random.sampleUniform(1.5, 5);
  const points = repeatMarkup(
    50,
    (index) => `${index * 16 - 400},${random.sampleUniform(-roughness, roughness)} `,
  );
  const color = random.sampleItem(["#111d", "#111a", "#e8e4dcdd"]);
  return `<polyline points="${points}" fill="none" stroke="${color}" stroke-width="${random.sampleUniform(1, 7)}"/>`;
}

function drawGrass(random: Random): string {
  return repeatMarkup(random.sampleInteger(4, 14), () => {
    const color = sampleHsl(random, [40, 100], [20, 50], [25, 65]);
    const curve = `M0 0Q${random.sampleUniform(-20, 20)} -30 ${random.sampleUniform(-50, 50)} ${random.sampleUniform(-80, -25)}`;
    return `<path d="${curve}" fill="none" stroke="${color}" stroke-width="${random.sampleUniform(0.6, 2)}"/>`;
  });
}

function drawClast(random: Random): string {
  const vertexCount = random.sampleInteger(6, 14);
  const radius = random.sampleUniform(8, 40);
  const flattening = random.sampleUniform(0.35, 0.9);
  const points = repeatMarkup(vertexCount, (index) => {
    const angle = (2 * Math.PI * (index + random.sampleUniform(0, 0.8))) / vertexCount;
    const distance = radius * random.sampleUniform(0.7, 1.1);
    return `${distance * Math.cos(angle)},${flattening * distance * Math.sin(angle)} `;
  });
  const color = sampleHsl(random, [15, 70], [0, 40], [10, 85]);
  return `<polygon points="${points}" fill="${color}" opacity="${random.sampleUniform(0.6, 0.95)}"/>`;
}

/** Draws a crooked stick or root with side branches. */
function drawTwig(random: Random): string {
  const color = sampleHsl(random, [20, 45], [5, 35], [18, 70]);
  const width = random.sampleUniform(1, 4);
  return repeatMarkup(random.sampleInteger(1, 3), (branchIndex) => {
    let y = 0;
    const points = repeatMarkup(random.sampleInteger(4, 10), (index) => {
      y += random.sampleUniform(-5, 5) + 5 * branchIndex;
      return `${12 * (index + 2 * branchIndex)},${y} `;
    });
    return `<polyline points="${points}" fill="none" stroke="${color}" stroke-width="${width / (1 + branchIndex)}"/>`;
  });
}

/** Draws a vein or an open joint that pinches out at both ends. */
function drawLens(random: Random): string {
  const [length, width] = [random.sampleLogUniform(40, 240), random.sampleUniform(2, 9)];
  const curvature = random.sampleUniform(-0.15, 0.15) * length;
  const drawSide = (sign: number): string =>
    repeatMarkup(13, (index) => {
      const position = (sign * (index - 6)) / 6;
      const thickness = sign * width * random.sampleUniform(0.1, 0.9);
      return `${(position * length) / 2},${(1 - position ** 2) * (curvature + thickness)} `;
    });
  const color = random.sampleItem(["#0c0a08", sampleHsl(random, [20, 60], [0, 25], [65, 95])]);
  return `<polygon points="${drawSide(1)}${drawSide(-1)}" fill="${color}" opacity="${random.sampleUniform(0.6, 1)}"/>`;
}

export function drawDistractors(random: Random, imageSize: number): string {
  return repeatMarkup(random.sampleInteger(0, 3), () => {
    const [x, y] = [random.sampleUniform(0, imageSize), random.sampleUniform(0, imageSize)];
    const draw = random.sampleItem([drawFracture, drawGrass, drawClast, drawTwig, drawLens]);
    return `<g transform="translate(${x} ${y}) rotate(${random.sampleUniform(0, 360)})">${draw(random)}</g>`;
  });
}
