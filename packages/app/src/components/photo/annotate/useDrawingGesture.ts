import { computeContainedSize, type Point, type Size } from "@pendage/shared";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useZoomTransform, type ZoomTransform } from "../useZoomTransform";

/** In points on the screen. Closer touch samples add file size and no detail. */
const MIN_SAMPLE_SPACING = 1.5;

export interface DrawingCallbacks {
  /** `point` is in image pixels. `pixelsPerPoint` converts a screen length at the current zoom. */
  onTouchStart: (point: Point, pixelsPerPoint: number) => void;
  /** `points` is empty when a second finger turned the touch into a zoom. */
  onTouchEnd: (points: Point[], pixelsPerPoint: number) => void;
}

interface DrawingGesture {
  gesture: ComposedGesture;
  zoomStyle: ZoomTransform["zoomStyle"];
  /** The path of the finger in image pixels. It stays after the touch, until `clearDraft`. */
  draftPoints: SharedValue<Point[]>;
  /** Does nothing during a touch. */
  clearDraft: () => void;
}

/** One finger draws and two fingers zoom, on the UI thread: React sees only the start and the end. */
export function useDrawingGesture(
  { width, height }: Size,
  containerSize: Size,
  { onTouchStart, onTouchEnd }: DrawingCallbacks,
): DrawingGesture {
  const contentSize = computeContainedSize({ width, height }, containerSize);
  const { zoom, zoomStyle, pinchGesture, panContent } = useZoomTransform(
    contentSize,
    containerSize,
  );
  const draftPoints = useSharedValue<Point[]>([]);
  const isDrawing = useSharedValue(false);

  function getPixelsPerPoint(): number {
    "worklet";
    return width / (contentSize.width * zoom.get().scale);
  }

  function convertToImagePoint(touch: Point): Point {
    "worklet";
    const { x, y } = zoom.get();
    return {
      x: Math.round(width / 2 + (touch.x - containerSize.width / 2 - x) * getPixelsPerPoint()),
      y: Math.round(height / 2 + (touch.y - containerSize.height / 2 - y) * getPixelsPerPoint()),
    };
  }

  function discardDraft(): void {
    "worklet";
    isDrawing.set(false);
    draftPoints.set([]);
  }

  const panGesture = Gesture.Pan()
    .withTestId("drawing-pan")
    .minDistance(0)
    .averageTouches(true)
    .onBegin((event) => {
      "worklet";
      const point = convertToImagePoint(event);
      isDrawing.set(true);
      draftPoints.set([point]);
      scheduleOnRN(onTouchStart, point, getPixelsPerPoint());
    })
    .onTouchesDown((event) => {
      "worklet";
      if (event.numberOfTouches > 1) discardDraft();
    })
    .onChange((event) => {
      "worklet";
      if (event.numberOfPointers > 1) discardDraft();
      const points = draftPoints.get();
      const lastPoint = points[points.length - 1];
      if (!lastPoint) return panContent({ x: event.changeX, y: event.changeY });

      const point = convertToImagePoint(event);
      const spacing = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
      if (spacing >= MIN_SAMPLE_SPACING * getPixelsPerPoint()) draftPoints.set([...points, point]);
    })
    .onFinalize(() => {
      "worklet";
      scheduleOnRN(onTouchEnd, isDrawing.get() ? draftPoints.get() : [], getPixelsPerPoint());
      isDrawing.set(false);
    });

  return {
    gesture: Gesture.Simultaneous(panGesture, pinchGesture),
    zoomStyle,
    draftPoints,
    clearDraft() {
      if (!isDrawing.get()) draftPoints.set([]);
    },
  };
}
