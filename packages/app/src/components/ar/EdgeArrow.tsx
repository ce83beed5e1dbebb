import { formatDistance, type ArMarker, type Point } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { useSettings } from "../../stores/settingsStore";
import { FLOATING_SHADOW, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, LAYOUT, Text, Touchable } from "../ui";
import { MAX_MARKER_FONT_SCALE, type StationMarkerProps } from "./StationLabel";
import { useMarkerPoint } from "./useMarkerPoint";

function selectArrowBox(marker: ArMarker): Point | null {
  "worklet";
  return marker.kind === "arrow" ? marker.box : null;
}

/** A station out of view: a pill at the edge of the feed, with an arrow that shows how to turn. */
export function EdgeArrow({ target, markers, size, isFocused }: StationMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { id, code } = target.station;
  const { style: positionStyle } = useMarkerPoint(markers, id, selectArrowBox);
  const angle = useDerivedValue(() => {
    const marker = markers.get()[id];
    return marker?.kind === "arrow" ? Math.round(marker.angle) : 0;
  });
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const textProps = {
    variant: "badge",
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_MARKER_FONT_SCALE,
  } as const;

  // Screen readers get the station's label, which says the same and is always mounted.
  return (
    <Animated.View aria-hidden testID={`ar-arrow-${code}`} style={[styles.marker, positionStyle]}>
      <Touchable
        accessibilityLabel={code}
        onPress={() => router.push(`/station/${id}`)}
        style={[
          styles.pill,
          size,
          { backgroundColor: isFocused ? colors.primary : colors.surface },
        ]}
      >
        <Animated.View style={rotationStyle}>
          <Icon name="arrow-forward" size={20} color={isFocused ? "onPrimary" : "primary"} />
        </Animated.View>
        <View style={LAYOUT.fill}>
          <Text {...textProps} color={isFocused ? "onPrimary" : "onSurface"}>
            {code}
          </Text>
          <Text {...textProps} color={isFocused ? "onPrimary" : "onSurfaceVariant"}>
            {formatDistance(target.distanceM, lengthUnit)}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", top: 0, left: 0, zIndex: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
