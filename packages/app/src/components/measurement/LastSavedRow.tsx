import { formatAttitude } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../stores/settingsStore";
import { Button, LAYOUT, Text } from "../ui";
import type { MeasurementSeries } from "./useMeasurementSeries";

export function LastSavedRow({ series }: { series: MeasurementSeries }): ReactElement | null {
  const notation = useSettings((settings) => settings.attitudeNotation);
  if (series.lastSaved.length === 0) return null;
  const attitudes = series.lastSaved.map((measurement) => formatAttitude(measurement, notation));
  return (
    <View aria-live="polite" style={[LAYOUT.row, styles.row]}>
      <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.shrink}>
        Last saved <Text variant="number">{attitudes.join(" + ")}</Text>
      </Text>
      <Button variant="link" label="Undo" onPress={series.undoLastSave} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "center", maxWidth: "100%" } });
