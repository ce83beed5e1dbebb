import { computeAzimuthDelta } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, useAppTheme } from "../../theme";
import { Touchable } from "../ui";
import type { MapController } from "./MapFrame";

const MIN_VISIBLE_BEARING = 0.5;

/** A needle that points to true north. It is shown only while the map is turned. */
export function NorthButton({ map }: { map: MapController }): ReactElement | null {
  const { colors } = useAppTheme();
  const { viewport } = map;
  if (Math.abs(computeAzimuthDelta(0, viewport.bearing)) < MIN_VISIBLE_BEARING) return null;

  const transform = `rotate(${-viewport.bearing})`;
  return (
    <Touchable
      accessibilityLabel="Turn north up"
      onPress={() => map.moveCamera({ ...viewport, bearing: 0 })}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="-24 -24 48 48">
        <Path d="M0 -15L5.5 0H-5.5Z" fill={colors.error} transform={transform} />
        <Path d="M0 15L5.5 0H-5.5Z" fill={colors.outline} transform={transform} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
