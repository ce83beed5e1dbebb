import type { ArMarker, ArTarget, Point, Size } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useSettings } from "../../stores/settingsStore";
import { FLOATING_SHADOW, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Text, Touchable } from "../ui";
import { formatTargetRange } from "./arLabels";
import type { ArMarkers } from "./useArTracking";
import { useMarkerPoint } from "./useMarkerPoint";

export const MAX_MARKER_FONT_SCALE = 1.3;
const DOT_SIZE = 14;

export interface StationMarkerProps {
  target: ArTarget;
  markers: SharedValue<ArMarkers>;
  size: Size;
  isFocused: boolean;
}

function selectAnchor(marker: ArMarker): Point | null {
  "worklet";
  return marker.kind === "label" ? marker.anchor : null;
}

function selectLabelBox(marker: ArMarker): Point | null {
  "worklet";
  return marker.kind === "label" ? marker.box : null;
}

/** A station in view: a dot at its position, joined by a stem to a label that opens it. */
export function StationLabel({
  target,
  markers,
  size,
  isFocused,
}: StationMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { id, code } = target.station;
  const { point: anchorPoint, style: anchorStyle } = useMarkerPoint(markers, id, selectAnchor);
  const {
    point: labelPoint,
    isVisible,
    style: labelStyle,
  } = useMarkerPoint(markers, id, selectLabelBox);
  const range = formatTargetRange(target, lengthUnit);

  const stemStyle = useAnimatedStyle(() => {
    const { x, y } = anchorPoint.get();
    const length = isVisible.get() ? labelPoint.get().y + size.height / 2 - y : 1;
    return {
      transform: [{ translateX: x }, { translateY: y + length / 2 }, { scaleY: Math.abs(length) }],
    };
  });

  return (
    <>
      <Animated.View
        style={[styles.marker, styles.stem, { backgroundColor: colors.onSurface }, stemStyle]}
      />
      <Animated.View style={[styles.marker, styles.anchor, anchorStyle]}>
        <View
          style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.surface }]}
        />
      </Animated.View>
      <Animated.View testID={`ar-label-${code}`} style={[styles.marker, styles.raised, labelStyle]}>
        <Touchable
          accessibilityLabel={`${code}, ${range}`}
          onPress={() => router.push(`/station/${id}`)}
          style={[
            styles.label,
            size,
            { backgroundColor: isFocused ? colors.primary : colors.surface },
          ]}
        >
          <Text
            variant="label"
            weight="bold"
            color={isFocused ? "onPrimary" : "onSurface"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE}
          >
            {code}
          </Text>
          <Text
            variant="caption"
            color={isFocused ? "onPrimary" : "primary"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE}
          >
            {range}
          </Text>
        </Touchable>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", top: 0, left: 0 },
  raised: { zIndex: 1 },
  stem: { width: 2, height: 1, marginLeft: -1, pointerEvents: "none" },
  anchor: { margin: -DOT_SIZE / 2, pointerEvents: "none" },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderRadius: RADIUS.pill },
  label: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
