import { getStructureSymbol, LINE_TYPES, PLANE_TYPES, STRUCTURE_STYLES } from "@pendage/shared";
import { type StructureAttitude, SYMBOL_SIZE } from "@pendage/shared";
import sharp from "sharp";
import { getSymbolImageId } from "../../packages/map/src/features/stationFeatures";
import { NOTEBOOK_COLORS } from "../../packages/map/src/style/palette";

const PIXEL_RATIO = 3;
/** The side of one cell of the sheet, in points. No image is larger. */
const CELL_SIZE = 64;
const COLUMN_COUNT = 8;
const SYMBOL_IMAGE_SIZE = 44;

interface SpriteImage {
  /** In points. */
  size: number;
  /** SVG elements, drawn around (0, 0). */
  markup: string;
}

/** Returns attitudes that together produce every symbol of every structure type. */
function listSampleAttitudes(): StructureAttitude[] {
  const planes = PLANE_TYPES.flatMap((structureType) =>
    [0, 45, 90].flatMap((dip) =>
      [false, true].map(
        (isOverturned) =>
          ({ kind: "plane", structureType, isOverturned, dipDir: 90, dip }) as const,
      ),
    ),
  );
  const lines = LINE_TYPES.map(
    (structureType) =>
      ({ kind: "line", structureType, isOverturned: false, trend: 0, plunge: 30 }) as const,
  );
  return [...planes, ...lines];
}

function drawSymbol(attitude: StructureAttitude): SpriteImage {
  const { path } = getStructureSymbol(attitude);
  const color = STRUCTURE_STYLES[attitude.structureType].color.light;
  return {
    size: SYMBOL_IMAGE_SIZE,
    markup: `<g transform="scale(${SYMBOL_IMAGE_SIZE / (SYMBOL_SIZE + 1)})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${path}" stroke="${NOTEBOOK_COLORS.halo}" stroke-width="3.4"/>
      <path d="${path}" stroke="${color}" stroke-width="1.7"/></g>`,
  };
}

function drawGrid(fillColor: string, lineColor: string): SpriteImage {
  return {
    size: 32,
    markup: `<rect x="-16" y="-16" width="32" height="32" fill="${fillColor}"/>
      <path d="M0 -16V16M-16 0H16" stroke="${lineColor}"/>`,
  };
}

function listImages(): Map<string, SpriteImage> {
  const { halo, ink, position } = NOTEBOOK_COLORS;
  const heading = `<radialGradient id="beam" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="31">
      <stop offset="0.25" stop-color="${position}" stop-opacity="0.9"/>
      <stop offset="1" stop-color="${position}" stop-opacity="0.05"/></radialGradient>
    <path d="M0 0L-16 -26.5A31 31 0 0 1 16 -26.5Z" fill="url(#beam)"/>`;
  const pin = `<path d="M0 18C-4 9 -12 3 -12 -6a12 12 0 0 1 24 0C12 3 4 9 0 18Z" fill="${ink}" stroke="${halo}" stroke-width="2"/>
    <circle cy="-6" r="4" fill="${halo}"/>`;
  const peak = `<path d="M0 -4.5L5 4H-5Z" fill="#5B4326" stroke="${halo}" stroke-linejoin="round"/>`;
  return new Map([
    ...listSampleAttitudes().map(
      (attitude) => [getSymbolImageId(attitude), drawSymbol(attitude)] as const,
    ),
    ["grid-light", drawGrid("#E2E5E9", "#C3C9D1")],
    ["grid-dark", drawGrid("#262B32", "#3C434D")],
    ["heading", { size: CELL_SIZE, markup: heading }],
    ["pin", { size: 40, markup: pin }],
    ["peak", { size: 12, markup: peak }],
  ]);
}

/** Returns the MapLibre sprite sheet as a PNG, and its index as JSON. */
export async function buildSprite(): Promise<{ image: Buffer; index: string }> {
  const cells = [...listImages()].map(([id, image], cellIndex) => ({
    ...image,
    id,
    x: (cellIndex % COLUMN_COUNT) * CELL_SIZE,
    y: Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE,
  }));
  const width = COLUMN_COUNT * CELL_SIZE;
  const height = Math.ceil(cells.length / COLUMN_COUNT) * CELL_SIZE;
  const groups = cells.map(
    ({ x, y, size, markup }) =>
      `<g transform="translate(${x + size / 2} ${y + size / 2})">${markup}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}">${groups.join("")}</svg>`;
  const entries = cells.map(({ id, x, y, size }) => [
    id,
    {
      x: x * PIXEL_RATIO,
      y: y * PIXEL_RATIO,
      width: size * PIXEL_RATIO,
      height: size * PIXEL_RATIO,
      pixelRatio: PIXEL_RATIO,
    },
  ]);
  return {
    image: await sharp(Buffer.from(svg)).png().toBuffer(),
    index: JSON.stringify(Object.fromEntries(entries)),
  };
}
