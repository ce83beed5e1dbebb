export interface TilePoint {
  x: number;
  y: number;
}

export interface TileBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The closed rings of a polygon or multipolygon, holes included. */
export type Rings = readonly (readonly TilePoint[])[];

function countEdges(rings: Rings, predicate: (from: TilePoint, to: TilePoint) => boolean): number {
  let count = 0;
  for (const ring of rings) {
    let from: TilePoint | undefined;
    for (const to of ring) {
      if (from && predicate(from, to)) count++;
      from = to;
    }
  }
  return count;
}

/** Applies the even-odd rule, so a point in a hole is outside. */
function containsPoint(rings: Rings, { x, y }: TilePoint): boolean {
  const crossingCount = countEdges(
    rings,
    (from, to) =>
      from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y),
  );
  return crossingCount % 2 === 1;
}

function doesEdgeCrossBox(from: TilePoint, to: TilePoint, box: TileBox): boolean {
  if (Math.max(from.x, to.x) <= box.minX || Math.min(from.x, to.x) >= box.maxX) return false;
  if (Math.max(from.y, to.y) <= box.minY || Math.min(from.y, to.y) >= box.maxY) return false;
  const cornerSides = [box.minX, box.maxX].flatMap((x) =>
    [box.minY, box.maxY].map(
      (y) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x),
    ),
  );
  return Math.min(...cornerSides) < 0 && Math.max(...cornerSides) > 0;
}

export function doBoxesOverlap(a: TileBox, b: TileBox): boolean {
  return a.minX <= b.maxX && a.maxX >= b.minX && a.minY <= b.maxY && a.maxY >= b.minY;
}

/** Returns whether the polygon covers any part of `box`, which may be a single point. */
export function doesPolygonOverlapBox(rings: Rings, box: TileBox): boolean {
  if (containsPoint(rings, { x: box.minX, y: box.minY })) return true;
  const isPoint = box.minX === box.maxX && box.minY === box.maxY;
  return !isPoint && countEdges(rings, (from, to) => doesEdgeCrossBox(from, to, box)) > 0;
}
