import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { MIN_TOUCH_SIZE, RADIUS, useAppTheme } from "../../theme";
import type { DialPose } from "./dialPose";

const BUBBLE_SIZE = 12;
const TARGET_SIZE = 18;
const MAX_BUBBLE_OFFSET = (MIN_TOUCH_SIZE - BUBBLE_SIZE) / 2 - 3;

export function BubbleLevel({ pose }: { pose: SharedValue<DialPose> }): ReactElement {
  const { colors } = useAppTheme();
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pose.get().bubbleX * MAX_BUBBLE_OFFSET },
      { translateY: pose.get().bubbleY * MAX_BUBBLE_OFFSET },
    ],
  }));
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Bubble level"
      style={[styles.vial, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <View style={[styles.target, { borderColor: colors.outline }]} />
      <Animated.View style={[styles.bubble, { backgroundColor: colors.primary }, bubbleStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  vial: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  target: { width: TARGET_SIZE, height: TARGET_SIZE, borderWidth: 1, borderRadius: RADIUS.pill },
  bubble: {
    position: "absolute",
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: RADIUS.pill,
  },
});
