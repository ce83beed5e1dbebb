import type { Measurement } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { Badge, LAYOUT } from "../ui";

export function listWarnings(measurement: Measurement): string[] {
  return [
    ...(measurement.hasMagneticInterference ? ["magnetic interference"] : []),
    ...(measurement.isDeclinationVerified ? [] : ["declination unverified"]),
  ];
}

export function MeasurementWarnings(props: { measurement: Measurement }): ReactElement | null {
  const warnings = listWarnings(props.measurement);
  if (warnings.length === 0) return null;
  return (
    <View style={[LAYOUT.wrappingRow, styles.badges]}>
      {warnings.map((warning) => (
        <Badge key={warning} tone="warning" icon="alert-circle-outline" label={warning} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { gap: SPACE.xs, marginTop: SPACE.xs } });
