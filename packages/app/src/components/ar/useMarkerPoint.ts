import type { ArMarker, Point } from "@pendage/shared";
import type { ViewStyle } from "react-native";
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import type { ArMarkers } from "./useArTracking";

/** Two sensor intervals: the display fills the frames between samples. */
export const SAMPLE_TRANSITION = { duration: 80, easing: Easing.linear };

/** In points. A phone at rest starts no animation. */
const MIN_MOVE_DISTANCE = 0.25;

/** Far outside the clipped overlay, where a hidden view takes no touch. */
const HIDDEN_POINT = { x: -2000, y: -2000 };

interface MarkerPoint {
  point: SharedValue<{ x: number; y: number }>;
  isVisible: SharedValue<boolean>;
  /** Translates an absolutely positioned view to `point`. */
  style: AnimatedStyle<ViewStyle>;
}

/** Follows the point of a station's marker that the worklet `selectPoint` returns; null hides it. */
export function useMarkerPoint(
  markers: SharedValue<ArMarkers>,
  stationId: string,
  selectPoint: (marker: ArMarker) => Point | null,
): MarkerPoint {
  const point = useSharedValue(HIDDEN_POINT);
  const isVisible = useSharedValue(false);

  useAnimatedReaction(
    () => {
      const marker = markers.get()[stationId];
      return marker ? selectPoint(marker) : null;
    },
    (target) => {
      const { x, y } = target ?? HIDDEN_POINT;
      if (Math.hypot(x - point.get().x, y - point.get().y) < MIN_MOVE_DISTANCE) return;
      point.set(target && isVisible.get() ? withTiming({ x, y }, SAMPLE_TRANSITION) : { x, y });
      isVisible.set(target !== null);
    },
  );

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: point.get().x }, { translateY: point.get().y }],
  }));
  return { point, isVisible, style };
}
