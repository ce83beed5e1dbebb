import {
  computePlacement,
  detectInterference,
  formatLineAttitude,
  formatPlaneAttitude,
  type CompassMode,
  type LockedReading,
  type MagneticContext,
} from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../stores/settingsStore";
import { SPACE } from "../../theme";
import { Button, LAYOUT, Text } from "../ui";
import type { Compass } from "./useCompass";

const ORDINALS = ["1st", "2nd", "3rd"];

interface CompassActionsProps {
  compass: Compass;
  mode: CompassMode;
  context: MagneticContext;
  onSave: (reading: LockedReading) => void;
}

/**
 * "Measure again" and Save. With several readings, Save becomes one button for each. They sit above
 * the place of Save, so that a tap already on its way cannot save a reading that has just locked.
 */
export function CompassActions(props: CompassActionsProps): ReactElement {
  const { compass, mode, context, onSave } = props;
  const notation = useSettings((settings) => settings.attitudeNotation);
  const [firstReading] = compass.readings;
  const hasSeveralReadings = compass.readings.length > 1;

  function formatReading(reading: LockedReading): string {
    const { plane, line, rake } = computePlacement(reading, context.declination);
    if (mode === "line") return formatLineAttitude(line);
    const planeText = formatPlaneAttitude(plane, notation);
    return mode === "plane" ? planeText : `${planeText}, rake ${Math.round(rake)}°`;
  }

  return (
    <View style={[LAYOUT.fill, LAYOUT.stack]}>
      {hasSeveralReadings && (
        <View style={LAYOUT.columns}>
          {compass.readings.map((reading, index) => {
            const isSuspect = detectInterference(reading.measuredField, context.modelField);
            const label = `Save ${ORDINALS[index]}\n${formatReading(reading)}`;
            return (
              <Button
                key={reading.timestampMs}
                label={label}
                accessibilityLabel={label.replace("\n", ": ") + (isSuspect ? ", interference" : "")}
                icon={isSuspect ? "magnet-outline" : undefined}
                onPress={() => onSave(reading)}
                style={styles.readingButton}
              />
            );
          })}
        </View>
      )}
      <View style={LAYOUT.row}>
        <Button
          variant="secondary"
          label="Measure again"
          isDisabled={!firstReading && !compass.isSuspended}
          onPress={compass.restart}
          style={LAYOUT.shrink}
        />
        {hasSeveralReadings ? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={[LAYOUT.fill, LAYOUT.centeredText]}
          >
            Which one was on the rock?
          </Text>
        ) : (
          <Button
            label="Save"
            isDisabled={!firstReading}
            onPress={() => firstReading && onSave(firstReading)}
            style={styles.saveButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readingButton: { flex: 1, gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  saveButton: { flex: 1, minWidth: 112 },
});
