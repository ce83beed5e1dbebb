import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { LAYOUT, SegmentedControl, Text, TextField } from "../ui";
import { HEMISPHERES, type AngleFormat, type AngleText, type Axis } from "./positionForm";

const PARTS = [
  { key: "degrees", suffix: "°" },
  { key: "minutes", suffix: "′" },
  { key: "seconds", suffix: "″" },
] as const;

interface AngleFieldProps {
  axis: Axis;
  format: AngleFormat;
  value: AngleText;
  error?: string;
  onChange: (value: AngleText) => void;
}

/** A latitude or longitude with a hemisphere toggle, since a numeric keypad has no minus sign. */
export function AngleField({
  axis,
  format,
  value,
  error,
  onChange,
}: AngleFieldProps): ReactElement {
  const label = axis === "lat" ? "Latitude" : "Longitude";
  const parts = format === "dms" ? PARTS : PARTS.slice(0, 1);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.inputs}>
        {parts.map(({ key, suffix }) => (
          <TextField
            key={key}
            label={format === "dms" ? `${label} ${key}` : label}
            isLabelHidden
            placeholder={format === "dms" ? suffix : undefined}
            suffix={format === "dms" ? undefined : suffix}
            inputMode="decimal"
            value={value[key]}
            onChangeText={(text) => onChange({ ...value, [key]: text })}
            containerStyle={LAYOUT.fill}
          />
        ))}
        <SegmentedControl
          accessibilityLabel={`${label} hemisphere`}
          options={HEMISPHERES[axis].map((letter) => ({ value: letter, label: letter }))}
          value={value.hemisphere}
          onChange={(hemisphere) => onChange({ ...value, hemisphere })}
        />
      </View>
      {error && (
        <Text variant="caption" color="error" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  inputs: { flexDirection: "row", gap: SPACE.xs },
});
