import {
  computeStrike,
  formatAzimuth,
  formatInclination,
  type MeasurementValues,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { StructureSymbol } from "../structure/StructureSymbol";
import { Card, Figures, Icon, LAYOUT, Section, Text, type Figure } from "../ui";

function listFigures(values: MeasurementValues): Figure[] {
  const formatAngle = (degrees: number): string =>
    `${Number.isInteger(degrees) ? formatInclination(degrees) : degrees.toFixed(1)}°`;
  return values.kind === "plane"
    ? [
        { label: "Dip direction", value: `${formatAzimuth(values.dipDir)}°` },
        { label: "Dip", value: formatAngle(values.dip) },
        { label: "Strike", value: `${formatAzimuth(computeStrike(values))}°` },
      ]
    : [
        { label: "Trend", value: `${formatAzimuth(values.trend)}°` },
        { label: "Plunge", value: formatAngle(values.plunge) },
      ];
}

/** Shows how the typed attitude was read, before it is saved. */
export function AttitudePreview({ values }: { values: MeasurementValues | null }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Section title="Read as">
      <Card style={styles.card}>
        <View style={[styles.symbol, { backgroundColor: colors.surfaceVariant }]}>
          {values ? (
            <StructureSymbol attitude={values} size={36} />
          ) : (
            <Icon name="compass-outline" size={28} color="outline" />
          )}
        </View>
        <View aria-live="polite" style={LAYOUT.fill}>
          {values ? (
            <Figures figures={listFigures(values)} />
          ) : (
            <Text variant="caption" color="onSurfaceVariant">
              The attitude and its map symbol appear here as you type.
            </Text>
          )}
        </View>
      </Card>
      <Text variant="caption" color="onSurfaceVariant">
        Typed values are true north: no declination is added.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  symbol: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
