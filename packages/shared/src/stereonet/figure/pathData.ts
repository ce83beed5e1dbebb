import { toRadians } from "../../common";
import type { MarkerShape } from "../../structures";
import type { FigurePoint } from "./figure";

function formatPoint({ x, y }: FigurePoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns the point `distance` from `origin` towards `azimuth`, in degrees clockwise from up. */
export function offsetPoint(origin: FigurePoint, azimuth: number, distance: number): FigurePoint {
  const angle = toRadians(azimuth);
  return { x: origin.x + distance * Math.sin(angle), y: origin.y - distance * Math.cos(angle) };
}

export function formatPolyline(points: readonly FigurePoint[]): string {
  return `M${points.map(formatPoint).join("L")}`;
}

export function formatPolygon(points: readonly FigurePoint[]): string {
  return `${formatPolyline(points)}Z`;
}

function formatCircleOutline(radius: number): string {
  const r = Math.round(radius * 10) / 10;
  return `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

export function formatCircle(center: FigurePoint, radius: number): string {
  return `M${formatPoint(center)}${formatCircleOutline(radius)}`;
}

/** A vertex as an azimuth in degrees and a distance in marker radii. */
type PolarVertex = [azimuth: number, distance: number];

/** Repeats `vertices` `count` times around the centre. */
function repeatVertices(count: number, ...vertices: PolarVertex[]): PolarVertex[] {
  return Array.from({ length: count }, (_, index) =>
    vertices.map(([azimuth, distance]): PolarVertex => [azimuth + (360 * index) / count, distance]),
  ).flat();
}

/** Distances are chosen so that all shapes look about as heavy as the unit circle. */
const MARKER_VERTICES: Record<Exclude<MarkerShape, "circle">, PolarVertex[]> = {
  square: repeatVertices(4, [45, 1.25]),
  diamond: repeatVertices(4, [0, 1.3]),
  triangle: repeatVertices(3, [0, 1.4]),
  rightTriangle: repeatVertices(3, [90, 1.4]),
  invertedTriangle: repeatVertices(3, [180, 1.4]),
  leftTriangle: repeatVertices(3, [270, 1.4]),
  pentagon: repeatVertices(5, [0, 1.2]),
  hexagon: repeatVertices(6, [0, 1.15]),
  star: repeatVertices(5, [0, 1.55], [36, 0.7]),
  plus: repeatVertices(4, [-20, 1.35], [20, 1.35], [45, 0.65]),
  cross: repeatVertices(4, [25, 1.35], [65, 1.35], [90, 0.65]),
};

function formatMarkerOutline(shape: MarkerShape, radius: number): string {
  if (shape === "circle") return formatCircleOutline(radius);
  let previous = { x: 0, y: 0 };
  const steps = MARKER_VERTICES[shape].map(([azimuth, distance]) => {
    const vertex = offsetPoint({ x: 0, y: 0 }, azimuth, distance * radius);
    const step = formatPoint({ x: vertex.x - previous.x, y: vertex.y - previous.y });
    previous = vertex;
    return step;
  });
  return `m${steps.join("l")}Z`;
}

/** Returns one path with a marker at each of `centers`. Coincident markers are drawn once. */
export function formatMarkers(
  centers: readonly FigurePoint[],
  shape: MarkerShape,
  radius: number,
): string {
  const outline = formatMarkerOutline(shape, radius);
  return Array.from(new Set(centers.map(formatPoint)), (center) => `M${center}${outline}`).join("");
}
