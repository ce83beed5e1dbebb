import type { Point, Size } from "../annotation";
import { clampNumber, toRadians } from "../common";
import type { DeviceFrame, Vector3 } from "../orientation";
import { computeTurnAngle, projectDirection } from "./cameraProjection";

const MARKER_GAP = 6;
const STEM_LENGTH = 24;
const MAX_ARROW_COUNT = 4;

/** Offsets from a marker's preferred position, in marker heights, in order of preference. */
const LABEL_ROW_OFFSETS = [0, -1, -2, -3, -4, 2, 3, 4, 5];
/** Arrows prefer the rows under the horizon, where they cover no anchor. */
const ARROW_ROW_OFFSETS = [1, 2, 3, 0, -1, -2, -3];

/** `x` and `y` are the top left corner. */
export type Rectangle = Point & Size;

export interface ArLayout {
  /** The size of the camera feed. */
  viewport: Size;
  /** The part of the viewport that no control covers. Every box lies inside it. */
  bounds: Rectangle;
  labelSize: Size;
  arrowSize: Size;
}

/**
 * A station in view has an `anchor`, and a label `box` unless no room is left. A station out of
 * view has an edge arrow, whose `angle` is in degrees clockwise from the right, or is hidden.
 */
export type ArMarker =
  | { kind: "label"; anchor: Point; box: Rectangle | null }
  | { kind: "arrow"; angle: number; box: Rectangle }
  | { kind: "hidden" };

function containsPoint(bounds: Rectangle, { x, y }: Point): boolean {
  return (
    x >= bounds.x && x <= bounds.x + bounds.width && y >= bounds.y && y <= bounds.y + bounds.height
  );
}

function intersectsBox(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Returns the first box, moved by one of `rowOffsets`, that meets none of `occupiedBoxes`. */
function findFreeBox(
  preferredBox: Rectangle,
  rowOffsets: readonly number[],
  bounds: Rectangle,
  occupiedBoxes: readonly Rectangle[],
): Rectangle | null {
  const { width, height } = preferredBox;
  const x = clampNumber(preferredBox.x, bounds.x, bounds.x + bounds.width - width);
  for (const rowOffset of rowOffsets) {
    const y = preferredBox.y + rowOffset * (height + MARKER_GAP);
    if (y < bounds.y || y + height > bounds.y + bounds.height) continue;
    const box = { x, y, width, height };
    if (!occupiedBoxes.some((occupiedBox) => intersectsBox(box, occupiedBox))) return box;
  }
  return null;
}

function computeLabelBox(anchor: Point, { width, height }: Size): Rectangle {
  return { x: anchor.x - width / 2, y: anchor.y - STEM_LENGTH - height, width, height };
}

/** Returns the box at the edge of `bounds` in the direction `angle` from its centre. */
function computeArrowBox(angle: number, { bounds, arrowSize }: ArLayout): Rectangle {
  const cosine = Math.cos(toRadians(angle));
  const sine = Math.sin(toRadians(angle));
  const horizontalRange = (bounds.width - arrowSize.width) / 2;
  const verticalRange = (bounds.height - arrowSize.height - MARKER_GAP) / 2;
  const radius = Math.min(horizontalRange / Math.abs(cosine), verticalRange / Math.abs(sine));
  return {
    x: bounds.x + horizontalRange + radius * cosine,
    y: bounds.y + MARKER_GAP / 2 + verticalRange + radius * sine,
    ...arrowSize,
  };
}

/** Returns one marker per direction. No two boxes overlap; earlier directions have priority. */
export function layoutArMarkers(
  directions: readonly Vector3[],
  frame: DeviceFrame,
  layout: ArLayout,
): ArMarker[] {
  const { viewport, bounds, labelSize } = layout;
  const occupiedBoxes: Rectangle[] = [];
  let arrowCount = 0;

  function reserveBox(preferredBox: Rectangle, rowOffsets: readonly number[]): Rectangle | null {
    const box = findFreeBox(preferredBox, rowOffsets, bounds, occupiedBoxes);
    if (box) occupiedBoxes.push(box);
    return box;
  }

  return directions.map((direction): ArMarker => {
    const anchor = projectDirection(direction, frame, viewport);
    if (anchor && containsPoint(bounds, anchor)) {
      const box = reserveBox(computeLabelBox(anchor, labelSize), LABEL_ROW_OFFSETS);
      return { kind: "label", anchor, box };
    }
    if (arrowCount === MAX_ARROW_COUNT) return { kind: "hidden" };

    const angle = computeTurnAngle(direction, frame);
    const box = reserveBox(computeArrowBox(angle, layout), ARROW_ROW_OFFSETS);
    if (!box) return { kind: "hidden" };
    arrowCount++;
    return { kind: "arrow", angle, box };
  });
}
