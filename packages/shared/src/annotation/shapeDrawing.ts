import { selectTextColor } from "../common";
import type { LineShape, TextShape } from "./annotationSchema";
import type { Point } from "./geometry";

const ARROW_HEAD_ANGLE_RADIANS = 0.5;
const ARROW_HEAD_LENGTH_IN_WIDTHS = 5;

/** Returns SVG path data through the midpoints of `points`, which smooths finger jitter. */
function buildStrokePath(points: readonly Point[]): string {
  "worklet";
  let path = "";
  let previous: Point | undefined;
  for (const point of points) {
    path += previous
      ? `Q${previous.x} ${previous.y} ${(previous.x + point.x) / 2} ${(previous.y + point.y) / 2}`
      : `M${point.x} ${point.y}`;
    previous = point;
  }
  // The 0.01 offset makes a single point a segment, which every renderer draws as a dot.
  return previous ? `${path}L${previous.x} ${previous.y}l0.01 0` : path;
}

function buildArrowPath(start: Point, end: Point, width: number): string {
  "worklet";
  const tailAngle = Math.atan2(start.y - end.y, start.x - end.x);
  const headLength = width * ARROW_HEAD_LENGTH_IN_WIDTHS;
  const [leftTip, rightTip] = [-ARROW_HEAD_ANGLE_RADIANS, ARROW_HEAD_ANGLE_RADIANS].map(
    (offset) => {
      const x = Math.round(end.x + headLength * Math.cos(tailAngle + offset));
      const y = Math.round(end.y + headLength * Math.sin(tailAngle + offset));
      return `${x} ${y}`;
    },
  );
  return `M${start.x} ${start.y}L${end.x} ${end.y}M${leftTip}L${end.x} ${end.y}L${rightTip}`;
}

/** Returns the SVG path data of `shape`. A worklet, so a stroke in progress draws on the UI thread. */
export function buildShapePath(shape: LineShape): string {
  "worklet";
  return shape.kind === "stroke"
    ? buildStrokePath(shape.points)
    : buildArrowPath(shape.start, shape.end, shape.width);
}

export interface TextLayout {
  /** The middle of the baseline. */
  anchor: Point;
  /** A contrasting outline drawn under the letters keeps them legible on any rock. */
  outlineColor: string;
  outlineWidth: number;
}

export function computeTextLayout(shape: TextShape): TextLayout {
  return {
    anchor: { x: shape.center.x, y: shape.center.y + Math.round(shape.fontSize * 0.35) },
    outlineColor: selectTextColor(shape.color),
    outlineWidth: shape.fontSize / 6,
  };
}
