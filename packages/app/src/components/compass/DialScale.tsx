import { toRadians } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { G, Path } from "react-native-svg";
import { useAppTheme } from "../../theme";
import { Text } from "../ui";
import { DIAL_RADIUS, DialLayer } from "./DialLayer";
import type { DialPose } from "./dialPose";

const TICK_OUTER_RADIUS = 90;
const LABEL_RADIUS = 69;
const LABEL_BOX_SIZE = 40;
/** On a smaller dial, in points, only the cardinal points fit inside the ticks. */
const MIN_NUMBERED_SIZE = 240;
const LABELS = ["N", "030", "060", "E", "120", "150", "S", "210", "240", "W", "300", "330"];

function computePoint(azimuth: number, radius: number): { x: number; y: number } {
  return { x: radius * Math.sin(toRadians(azimuth)), y: -radius * Math.cos(toRadians(azimuth)) };
}

function buildTickPath(stepDegrees: number, tickLength: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const outer = computePoint(index * stepDegrees, TICK_OUTER_RADIUS);
    const inner = computePoint(index * stepDegrees, TICK_OUTER_RADIUS - tickLength);
    return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
  }).join("");
}

const FINE_TICK_PATH = buildTickPath(2, 3.5);
const MEDIUM_TICK_PATH = buildTickPath(10, 6);
const MAJOR_TICK_PATH = buildTickPath(30, 9);

export function DialTicks(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <DialLayer>
      <Path d={FINE_TICK_PATH} stroke={colors.outline} strokeWidth={0.4} />
      <Path d={MEDIUM_TICK_PATH} stroke={colors.onSurfaceVariant} strokeWidth={0.7} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.onSurface} strokeWidth={1.3} />
    </DialLayer>
  );
}

/** A solid pointer at true north, and a dotted line to magnetic north. */
export function NorthMarks({ declination }: { declination: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <DialLayer>
      <Path d="M-3.8 -91H3.8L0 -79Z" fill={colors.error} />
      <G transform={`rotate(${declination})`} stroke={colors.error} strokeLinecap="round">
        <Path d="M0 -8V-56" strokeWidth={0.9} strokeDasharray={[0.1, 2.6]} />
        <Path d="M0 -52V-59L2.6 -54" strokeWidth={0.9} strokeLinejoin="round" fill="none" />
      </G>
    </DialLayer>
  );
}

interface DialLabelsProps {
  pose: SharedValue<DialPose>;
  /** The diameter of the dial, in points. */
  size: number;
}

/** The labels travel with the scale and turn back by the same angle, so that they stay upright. */
export function DialLabels({ pose, size }: DialLabelsProps): ReactElement {
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().topAzimuth}deg` }],
  }));
  const origin = (size - LABEL_BOX_SIZE) / 2;
  return (
    <>
      {LABELS.map((label, index) => {
        const { x, y } = computePoint(index * 30, (LABEL_RADIUS / DIAL_RADIUS) * (size / 2));
        const isCardinal = index % 3 === 0;
        if (!isCardinal && size < MIN_NUMBERED_SIZE) return null;
        const cardinalColor = label === "N" ? "error" : "onSurface";
        const fontSize = isCardinal ? Math.max(size * 0.062, 14) : Math.max(size * 0.038, 10);
        return (
          <Animated.View
            key={label}
            style={[styles.label, { left: origin + x, top: origin + y }, uprightStyle]}
          >
            <Text
              allowFontScaling={false}
              weight={isCardinal ? "bold" : "medium"}
              color={isCardinal ? cardinalColor : "onSurfaceVariant"}
              style={{ fontSize, lineHeight: fontSize * 1.25 }}
            >
              {label}
            </Text>
          </Animated.View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    width: LABEL_BOX_SIZE,
    height: LABEL_BOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
