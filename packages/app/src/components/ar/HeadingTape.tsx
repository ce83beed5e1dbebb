import { formatAzimuth, formatCompassPoint } from "@pendage/shared";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { SPACE, useAppTheme } from "../../theme";
import { Text } from "../ui";
import { SAMPLE_TRANSITION } from "./useMarkerPoint";

export const HEADING_TAPE_HEIGHT = 36;

const MIN_HEADING_CHANGE = 0.05;
const TICK_STEP = 15;
const TICK_WIDTH = 60;
/** The ticks repeat this far beyond north on both sides, to fill half a screen. */
const OVERSCAN = 90;
const TICK_AZIMUTHS = Array.from(
  { length: (360 + 2 * OVERSCAN) / TICK_STEP + 1 },
  (_, index) => index * TICK_STEP - OVERSCAN,
);

/** A strip of true azimuths that slides under a fixed index as the phone turns. */
export const HeadingTape = memo(function HeadingTape({
  heading,
}: {
  heading: SharedValue<number | null>;
}) {
  const { colors } = useAppTheme();
  const displayedHeading = useSharedValue(0);

  useAnimatedReaction(
    () => heading.get(),
    (next) => {
      if (next === null) return;
      const change = Math.abs(next - displayedHeading.get());
      if (change < MIN_HEADING_CHANGE) return;
      const crossesNorth = change > 180;
      displayedHeading.set(crossesNorth ? next : withTiming(next, SAMPLE_TRANSITION));
    },
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -((displayedHeading.get() + OVERSCAN) / TICK_STEP + 0.5) * TICK_WIDTH },
    ],
  }));

  return (
    <View aria-hidden style={[styles.tape, { backgroundColor: colors.backdrop }]}>
      <Animated.View style={[styles.strip, slideStyle]}>
        {TICK_AZIMUTHS.map((azimuth) => (
          <View key={azimuth} style={styles.tick}>
            <View style={[styles.tickLine, { backgroundColor: colors.onSurface }]} />
            <Text variant={azimuth % 45 === 0 ? "label" : "badge"} maxFontSizeMultiplier={1}>
              {azimuth % 45 === 0 ? formatCompassPoint(azimuth) : formatAzimuth(azimuth)}
            </Text>
          </View>
        ))}
      </Animated.View>
      <View style={[styles.index, { backgroundColor: colors.primary }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tape: { height: HEADING_TAPE_HEIGHT, alignItems: "center", overflow: "hidden" },
  strip: { position: "absolute", left: "50%", flexDirection: "row" },
  tick: { width: TICK_WIDTH, height: HEADING_TAPE_HEIGHT, alignItems: "center", gap: SPACE.xs },
  tickLine: { width: 1, height: SPACE.sm },
  index: { width: 3, height: SPACE.md, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
});
