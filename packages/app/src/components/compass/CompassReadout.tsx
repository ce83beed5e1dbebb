import type { CompassMode } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore, type StoreApi } from "zustand";
import { Text } from "../ui";
import type { ReadoutValues } from "./readoutValues";

type ReadoutField = keyof ReadoutValues;

const FIELD_LABELS: Record<ReadoutField, string> = {
  dipDir: "Dip direction",
  dip: "Dip",
  strike: "Strike",
  trend: "Trend",
  plunge: "Plunge",
  rake: "Rake",
};

const PRIMARY_FIELDS: Record<CompassMode, ReadoutField[]> = {
  plane: ["dipDir", "dip", "strike"],
  line: ["trend", "plunge"],
  planeAndLine: ["dipDir", "dip", "strike"],
};
const LINE_ON_PLANE_FIELDS: ReadoutField[] = ["trend", "plunge", "rake"];

const NARROW_SCREEN_WIDTH = 360;

interface ReadoutFigureProps {
  store: StoreApi<ReadoutValues>;
  field: ReadoutField;
  isPrimary?: boolean;
}

/** Renders only when its own whole-degree value changes. */
function ReadoutFigure({ store, field, isPrimary = false }: ReadoutFigureProps): ReactElement {
  const value = useStore(store, (values) => values[field]);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const label = FIELD_LABELS[field];
  return (
    <View
      accessible
      accessibilityLabel={value === null ? `${label} unknown` : `${label} ${value}°`}
      style={isPrimary ? styles.primaryFigure : styles.secondaryFigure}
    >
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text
        variant={isPrimary ? "reading" : "header"}
        color={value === null ? "outline" : "onSurface"}
        maxFontSizeMultiplier={1}
        style={[styles.value, isPrimary && isNarrow && styles.narrowValue]}
      >
        {value === null ? "–" : `${value}°`}
      </Text>
    </View>
  );
}

interface CompassReadoutProps {
  store: StoreApi<ReadoutValues>;
  mode: CompassMode;
}

export function CompassReadout({ store, mode }: CompassReadoutProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        {PRIMARY_FIELDS[mode].map((field) => (
          <ReadoutFigure key={field} store={store} field={field} isPrimary />
        ))}
      </View>
      {mode === "planeAndLine" && (
        <View style={styles.row}>
          {LINE_ON_PLANE_FIELDS.map((field) => (
            <ReadoutFigure key={field} store={store} field={field} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-around" },
  primaryFigure: { alignItems: "center", minWidth: 76 },
  secondaryFigure: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  narrowValue: { fontSize: 34, lineHeight: 38 },
  value: { fontVariant: ["tabular-nums"] },
});
