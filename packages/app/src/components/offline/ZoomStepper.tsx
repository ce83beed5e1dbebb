import { MAX_DOWNLOAD_ZOOM } from "@pendage/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme";
import { IconButton, LAYOUT, Text } from "../ui";
import { describeZoom } from "./downloadText";

interface ZoomStepperProps {
  label: string;
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomStepper({ label, zoom, onChange }: ZoomStepperProps): ReactElement {
  return (
    <View style={LAYOUT.row}>
      <View
        accessible
        accessibilityLabel={`${label} ${zoom}, ${describeZoom(zoom)}`}
        style={LAYOUT.fill}
      >
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {describeZoom(zoom)}
        </Text>
      </View>
      <IconButton
        variant="filled"
        icon="remove"
        accessibilityLabel={`Decrease ${label.toLowerCase()}`}
        isDisabled={zoom === 0}
        onPress={() => onChange(zoom - 1)}
        style={styles.button}
      />
      <Text variant="header" aria-live="polite" style={styles.value}>
        {zoom}
      </Text>
      <IconButton
        variant="filled"
        icon="add"
        accessibilityLabel={`Increase ${label.toLowerCase()}`}
        isDisabled={zoom === MAX_DOWNLOAD_ZOOM}
        onPress={() => onChange(zoom + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  value: { minWidth: 32, textAlign: "center", fontVariant: ["tabular-nums"] },
});
