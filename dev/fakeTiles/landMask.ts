import type { Position } from "geojson";
import sharp from "sharp";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import landTopology from "world-atlas/land-110m.json";
import { projectToTileGrid } from "@pendage/map";
import { clampNumber } from "@pendage/shared";
import { interpolateGrid } from "./noise";

const MASK_ZOOM = 10;
const MASK_SIZE = 2 ** MASK_ZOOM;

/** Positive on land, negative at sea. `x` and `y` are fractions of the Mercator square. */
export type LandMask = (x: number, y: number) => number;

/** Returns the SVG path of `ring`, continued past the edge where it crosses the antimeridian. */
function formatRing(ring: Position[]): string {
  let previousX: number | undefined;
  const points = ring.map(([lon = 0, lat = 0]) => {
    const { x, y } = projectToTileGrid({ lat, lon }, MASK_ZOOM);
    previousX = x + MASK_SIZE * Math.round(((previousX ?? x) - x) / MASK_SIZE);
    return `${previousX},${y}`;
  });
  return `M${points.join("L")}Z`;
}

export async function loadLandMask(): Promise<LandMask> {
  const topology = landTopology as unknown as Topology<{ land: GeometryCollection }>;
  const path = feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [],
    )
    .map(formatRing)
    .join("");
  const worldCopies = [-MASK_SIZE, 0, MASK_SIZE].map(
    (offset) => `<path transform="translate(${offset})" d="${path}"/>`,
  );
  const svg = `<svg width="${MASK_SIZE}" height="${MASK_SIZE}">${worldCopies.join("")}</svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel("alpha").raw().toBuffer();
  const clampIndex = (index: number): number => clampNumber(index, 0, MASK_SIZE - 1);
  return (x, y) =>
    interpolateGrid(
      x * MASK_SIZE - 0.5,
      y * MASK_SIZE - 0.5,
      (column, row) => (alpha[clampIndex(row) * MASK_SIZE + clampIndex(column)] ?? 0) / 128 - 1,
    );
}
