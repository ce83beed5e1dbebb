import { computeScaleBar, type MapCamera } from "@pendage/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../stores/settingsStore";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Text } from "../ui";

const MAX_BAR_WIDTH = 100;

export function MapScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const { colors } = useAppTheme();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { width, label } = computeScaleBar(camera, lengthUnit, MAX_BAR_WIDTH);
  return (
    <View
      accessible
      accessibilityLabel={`Scale bar, ${label}`}
      pointerEvents="none"
      style={[styles.plate, { backgroundColor: colors.surface }]}
    >
      <Text variant="badge" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.bar, { width, borderColor: colors.onSurface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: "flex-start",
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.small,
    opacity: 0.9,
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
