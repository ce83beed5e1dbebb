import type { ReactElement } from "react";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import { Circle, G } from "react-native-svg";
import { useAppTheme } from "../../theme";
import { DialLayer } from "./DialLayer";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_RADIUS = 97;
const RING_WIDTH = 4.5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface LockRingProps {
  progress: SharedValue<number>;
  hasWarning: boolean;
}

/** The face of the dial, and the ring that fills clockwise from the top while the phone is still. */
export function LockRing({ progress, hasWarning }: LockRingProps): ReactElement {
  const { colors } = useAppTheme();
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  return (
    <DialLayer>
      <Circle
        r={RING_RADIUS}
        fill={colors.surface}
        stroke={colors.outlineVariant}
        strokeWidth={RING_WIDTH}
      />
      <G transform="rotate(-90)">
        <AnimatedCircle
          r={RING_RADIUS}
          fill="none"
          stroke={hasWarning ? colors.warning : colors.primary}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={progressProps}
        />
      </G>
    </DialLayer>
  );
}
