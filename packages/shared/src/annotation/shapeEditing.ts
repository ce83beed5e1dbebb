import { clampNumber } from "../common";
import type { AnnotationShape, TextShape } from "./annotationSchema";
import { computeSegmentDistance, type Point, type Size } from "./geometry";

/** The mean advance of a bold sans-serif letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.58;

/** Estimates the width of `shape` in image pixels; no text measurement exists off screen. */
function estimateTextWidth(shape: Pick<TextShape, "text" | "fontSize">): number {
  return Array.from(shape.text).length * shape.fontSize * LETTER_WIDTH_RATIO;
}

/** Returns the distance from `point` to the painted area of `shape`; 0 or less when inside. */
function computeShapeDistance(shape: AnnotationShape, point: Point): number {
  switch (shape.kind) {
    case "arrow":
      return computeSegmentDistance(point, shape.start, shape.end) - shape.width / 2;
    case "stroke": {
      const centerlineDistance = shape.points.reduce(
        (minimum, end, index) =>
          Math.min(minimum, computeSegmentDistance(point, shape.points[index - 1] ?? end, end)),
        Infinity,
      );
      return centerlineDistance - shape.width / 2;
    }
    case "text":
      return Math.max(
        Math.abs(point.x - shape.center.x) - estimateTextWidth(shape) / 2,
        Math.abs(point.y - shape.center.y) - shape.fontSize / 2,
      );
  }
}

/** Returns the shape nearest to `point` within `tolerance` pixels. The topmost wins a tie. */
export function findNearestShape<Shape extends AnnotationShape>(
  shapes: readonly Shape[],
  point: Point,
  tolerance: number,
): Shape | null {
  let nearestShape: Shape | null = null;
  let nearestDistance = tolerance;
  for (const shape of shapes) {
    const distance = Math.max(computeShapeDistance(shape, point), 0);
    if (distance > nearestDistance) continue;
    nearestShape = shape;
    nearestDistance = distance;
  }
  return nearestShape;
}

export function translateShape(shape: AnnotationShape, offset: Point): AnnotationShape {
  const translatePoint = ({ x, y }: Point): Point => ({ x: x + offset.x, y: y + offset.y });
  switch (shape.kind) {
    case "arrow":
      return { ...shape, start: translatePoint(shape.start), end: translatePoint(shape.end) };
    case "stroke":
      return { ...shape, points: shape.points.map(translatePoint) };
    case "text":
      return { ...shape, center: translatePoint(shape.center) };
  }
}

/** Shrinks and moves `shape` as little as needed for its text to lie inside the image. */
export function fitTextShape(shape: TextShape, imageSize: Size): TextShape {
  const scale = Math.min(1, imageSize.width / estimateTextWidth(shape));
  const fontSize = shape.fontSize * scale;
  const halfWidth = (estimateTextWidth(shape) * scale) / 2;
  const center = {
    x: Math.round(clampNumber(shape.center.x, halfWidth, imageSize.width - halfWidth)),
    y: Math.round(clampNumber(shape.center.y, fontSize, imageSize.height - fontSize)),
  };
  return { ...shape, fontSize, center };
}
