import { STRUCTURE_STYLES, type CompassMode, type LineType } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Circle } from "react-native-svg";
import { MIN_TOUCH_SIZE, useAppTheme } from "../../theme";
import { IconButton } from "../ui";
import { BubbleLevel } from "./BubbleLevel";
import { DialLayer } from "./DialLayer";
import type { DialPose } from "./dialPose";
import { DialLabels, DialTicks, NorthMarks } from "./DialScale";
import { LineSymbol, PlaneSymbol } from "./DialSymbols";
import { LockRing } from "./LockRing";

const MIN_DIAL_SIZE = 184;
const MAX_DIAL_SIZE = 440;

interface CompassDialProps {
  pose: SharedValue<DialPose>;
  lockProgress: SharedValue<number>;
  mode: CompassMode;
  lineType: LineType;
  /** Null when north is unknown. */
  declination: number | null;
  hasWarning: boolean;
  onHelp: () => void;
}

/** The largest dial that fits, with the help button and the bubble level in its top corners. */
export function CompassDial(props: CompassDialProps): ReactElement {
  const { pose, mode, declination } = props;
  const { colors, dark } = useAppTheme();
  const [size, setSize] = useState(MIN_DIAL_SIZE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-pose.get().topAzimuth}deg` }],
  }));
  const lineColor = STRUCTURE_STYLES[props.lineType].color[dark ? "dark" : "light"];

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height, MAX_DIAL_SIZE)))
      }
    >
      <View
        accessible
        role="img"
        accessibilityLabel="Compass dial"
        style={[styles.dial, { width: size, height: size }]}
      >
        <LockRing progress={props.lockProgress} hasWarning={props.hasWarning} />
        <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
          <DialTicks />
          {declination !== null && <NorthMarks declination={declination} />}
          {declination !== null && <DialLabels pose={pose} size={size} />}
          {mode !== "line" && <PlaneSymbol pose={pose} />}
          {mode !== "plane" && <LineSymbol pose={pose} colorHex={lineColor} />}
        </Animated.View>
        <DialLayer>
          <Circle r={3.4} fill={colors.surface} stroke={colors.onSurface} strokeWidth={1.8} />
        </DialLayer>
      </View>
      <View pointerEvents="box-none" style={[styles.corners, { height: size }]}>
        <IconButton
          icon="help-circle-outline"
          color="onSurfaceVariant"
          accessibilityLabel="Compass help"
          onPress={props.onHelp}
        />
        <BubbleLevel pose={pose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: MIN_DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  // Out of the flow, so that the dial follows the area's size and never sets it.
  dial: { position: "absolute", overflow: "hidden" },
  corners: {
    position: "absolute",
    width: "100%",
    maxWidth: MAX_DIAL_SIZE + MIN_TOUCH_SIZE,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
