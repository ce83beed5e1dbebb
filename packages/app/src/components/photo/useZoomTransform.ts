import type { Point, Size } from "@pendage/shared";
import type { ViewStyle } from "react-native";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";

const MAX_ZOOM_SCALE = 8;

/** A scale about the centre of the content, followed by an offset in points. */
export interface ZoomState extends Point {
  scale: number;
}

export const INITIAL_ZOOM: ZoomState = { scale: 1, x: 0, y: 0 };

export interface ZoomTransform {
  zoom: SharedValue<ZoomState>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  pinchGesture: PinchGesture;
  /** A worklet. Moves the content by `change`, without uncovering its edges. */
  panContent: (change: Point) => void;
  /** A worklet. Returns the state scaled by `factor` about `focalPoint`, in container points. */
  computeScaledZoom: (factor: number, focalPoint: Point) => ZoomState;
}

/** Zooms content of `contentSize` that is centred in `containerSize`, on the UI thread. */
export function useZoomTransform(contentSize: Size, containerSize: Size): ZoomTransform {
  const zoom = useSharedValue(INITIAL_ZOOM);

  function constrainZoom({ scale, x, y }: ZoomState): ZoomState {
    "worklet";
    const maxX = Math.max(0, (contentSize.width * scale - containerSize.width) / 2);
    const maxY = Math.max(0, (contentSize.height * scale - containerSize.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function panContent(change: Point): void {
    "worklet";
    const { scale, x, y } = zoom.get();
    zoom.set(constrainZoom({ scale, x: x + change.x, y: y + change.y }));
  }

  function computeScaledZoom(factor: number, focalPoint: Point): ZoomState {
    "worklet";
    const previous = zoom.get();
    const scale = clamp(previous.scale * factor, 1, MAX_ZOOM_SCALE);
    const ratio = scale / previous.scale;
    const focalX = focalPoint.x - containerSize.width / 2;
    const focalY = focalPoint.y - containerSize.height / 2;
    return constrainZoom({
      scale,
      x: focalX + (previous.x - focalX) * ratio,
      y: focalY + (previous.y - focalY) * ratio,
    });
  }

  const pinchGesture = Gesture.Pinch().onChange((event) => {
    "worklet";
    zoom.set(computeScaledZoom(event.scaleChange, { x: event.focalX, y: event.focalY }));
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { zoom, zoomStyle, pinchGesture, panContent, computeScaledZoom };
}
