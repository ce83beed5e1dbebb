import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg from "react-native-svg";

/** Dial drawings use a square of this half-side, centred on (0, 0), with north up. */
export const DIAL_RADIUS = 100;
const VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;

interface DialLayerProps {
  children: ReactNode;
  style?: ComponentProps<typeof Animated.View>["style"];
}

/** A static drawing that fills the dial. `style` moves it as one view, with no redraw. */
export function DialLayer({ children, style }: DialLayerProps): ReactElement {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
