import { parseDecimal } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { updateSettings, useSettings } from "../../stores/settingsStore";
import { Card, LAYOUT, Section, SegmentedControl, Text, TextField } from "../ui";

const MODE_OPTIONS = [
  { value: "automatic", label: "Automatic" },
  { value: "manual", label: "Manual" },
] as const;

const DIRECTION_OPTIONS = [
  { value: "east", label: "East" },
  { value: "west", label: "West" },
] as const;

type Direction = (typeof DIRECTION_OPTIONS)[number]["value"];

const MODE_DESCRIPTIONS = {
  automatic:
    "From the World Magnetic Model, for each station’s position and date. Without a position, the value below is used and the reading is marked “declination unverified”.",
  manual: "The value below is added to every compass reading, wherever you are.",
};

export function DeclinationSection(): ReactElement {
  const { declinationMode, manualDeclination } = useSettings();
  const [text, setText] = useState(String(Math.abs(manualDeclination)));
  const [direction, setDirection] = useState<Direction>(manualDeclination < 0 ? "west" : "east");
  const [error, setError] = useState<string>();

  function changeDeclination(nextText: string, nextDirection: Direction): void {
    const value = parseDecimal(nextText.replace("°", ""));
    // A typed minus sign means west, and moves to the toggle.
    const isNegative = value !== null && value < 0;
    setText(isNegative ? String(-value) : nextText);
    setDirection(isNegative ? "west" : nextDirection);
    if (value === null || Math.abs(value) > 180) return setError("Enter an angle from 0 to 180°");
    setError(undefined);
    const isWest = isNegative || nextDirection === "west";
    updateSettings({ manualDeclination: Math.abs(value) * (isWest ? -1 : 1) });
  }

  return (
    <Section title="Magnetic declination">
      <Card>
        <SegmentedControl
          accessibilityLabel="Declination mode"
          options={MODE_OPTIONS}
          value={declinationMode}
          onChange={(mode) => updateSettings({ declinationMode: mode })}
        />
        <Text variant="caption" color="onSurfaceVariant">
          {MODE_DESCRIPTIONS[declinationMode]}
        </Text>
        <View style={LAYOUT.columns}>
          <TextField
            label="Manual declination"
            isLabelHidden
            suffix="°"
            inputMode="decimal"
            selectTextOnFocus
            value={text}
            error={error}
            onChangeText={(nextText) => changeDeclination(nextText, direction)}
            containerStyle={LAYOUT.fill}
          />
          <View style={LAYOUT.fill}>
            <SegmentedControl
              accessibilityLabel="Declination direction"
              options={DIRECTION_OPTIONS}
              value={direction}
              onChange={(nextDirection) => changeDeclination(text, nextDirection)}
            />
          </View>
        </View>
      </Card>
    </Section>
  );
}
