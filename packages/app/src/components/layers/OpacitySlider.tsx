import type { MapLayer } from "@pendage/map";
import { clampNumber } from "@pendage/shared";
import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { setLayerOpacity, useMapPreferences } from "../../stores/mapPreferences";
import { MIN_TOUCH_SIZE, useAppTheme } from "../../theme";
import { LAYOUT, Text } from "../ui";

const PERCENT_STEP = 5;

export function OpacitySlider({ layer }: { layer: MapLayer }): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useMapPreferences(({ opacities }) => opacities[layer.id] ?? layer.defaultOpacity);
  const percent = Math.round(opacity * 100);
  // Writing each value back to the native slider would make its thumb jump during a drag.
  const [initialPercent] = useState(percent);

  return (
    <View style={LAYOUT.row}>
      <Text variant="caption" color="onSurfaceVariant" aria-hidden>
        Opacity
      </Text>
      <Slider
        accessibilityLabel={`Opacity of ${layer.name}`}
        minimumValue={0}
        maximumValue={100}
        step={PERCENT_STEP}
        value={initialPercent}
        onValueChange={(value) => setLayerOpacity(layer.id, clampNumber(value / 100, 0, 1))}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text variant="caption" color="onSurfaceVariant" style={styles.percent}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  percent: { minWidth: 38, textAlign: "right" },
});
