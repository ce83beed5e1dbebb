/** Pixels or points, with x to the right and y downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `container`. */
export function computeContainedSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Returns the distance from `point` to the segment between `start` and `end`. */
export function computeSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = Math.min(Math.max(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0), 1);
  return Math.hypot(point.x - start.x - fraction * deltaX, point.y - start.y - fraction * deltaY);
}
