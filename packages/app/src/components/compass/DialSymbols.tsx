import type { ReactElement } from "react";
import { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { useAppTheme } from "../../theme";
import { DialLayer } from "./DialLayer";
import type { DialPose } from "./dialPose";

/** A vertical plane is a line from above, but a scale of 0 makes a singular native transform. */
const MIN_PLANE_SCALE = 0.01;

/** The strike line and dip arrow, over the lower half of the plane as seen from above. */
export function PlaneSymbol({ pose }: { pose: SharedValue<DialPose> }): ReactElement {
  const { colors } = useAppTheme();
  const symbolStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().dipDir}deg` }],
  }));
  const surfaceStyle = useAnimatedStyle(() => {
    const { dipDir, dip } = pose.get();
    const scaleY = Math.max(Math.cos((dip * Math.PI) / 180), MIN_PLANE_SCALE);
    return { transform: [{ rotate: `${dipDir}deg` }, { scaleY }] };
  });
  return (
    <>
      <DialLayer style={surfaceStyle}>
        <Path d="M-54 0A54 54 0 0 1 54 0Z" fill={colors.primary} fillOpacity={0.13} />
      </DialLayer>
      <DialLayer style={symbolStyle}>
        <Path d="M0 0V-31" stroke={colors.primary} strokeWidth={3.2} />
        <Path
          d="M0 -39L5 -29.5H-5Z"
          fill={colors.primary}
          stroke={colors.primary}
          strokeLinejoin="round"
        />
        <Path d="M-54 0H54" stroke={colors.onSurface} strokeWidth={3.2} strokeLinecap="round" />
      </DialLayer>
    </>
  );
}

interface LineSymbolProps {
  pose: SharedValue<DialPose>;
  colorHex: string;
}

/** An arrow along the trend, pointing down the plunge. */
export function LineSymbol({ pose, colorHex }: LineSymbolProps): ReactElement {
  const symbolStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().trend}deg` }],
  }));
  return (
    <DialLayer style={symbolStyle}>
      <Path
        d="M0 40V-55M-6.5 -45L0 -55L6.5 -45"
        fill="none"
        stroke={colorHex}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </DialLayer>
  );
}
