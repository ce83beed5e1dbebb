import { formatAltitude, formatStationTitle, type ArScene, type LengthUnit } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useSettings } from "../../stores/settingsStore";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Button, Icon, LAYOUT, Text, type IconName } from "../ui";
import { AR_RANGE_LABELS, formatTargetRoute } from "./arLabels";

interface ArStatus {
  /** Null shows a spinner. */
  icon: IconName | null;
  title: string;
  message: string;
  stationId?: string;
}

/** Describes a reached station, else the focused one, else the nearest. */
function describeScene(scene: ArScene | null, accuracyM: number, lengthUnit: LengthUnit): ArStatus {
  if (!scene) {
    return {
      icon: null,
      title: "Finding your position",
      message: "Stations appear with the first GPS fix. An open sky helps.",
    };
  }
  const { focusedTarget, nearestTarget } = scene;
  if (!nearestTarget) {
    return {
      icon: "location-outline",
      title: "No stations to show",
      message: "No station in this project has a position yet.",
    };
  }
  const target =
    [focusedTarget, nearestTarget].find((candidate) => candidate?.isReached) ??
    focusedTarget ??
    nearestTarget;
  const { station } = target;
  if (target.isReached) {
    const accuracy = formatAltitude(accuracyM, lengthUnit);
    const message = `${station.code} is within the GPS accuracy, ±${accuracy}.`;
    return {
      icon: "checkmark-circle-outline",
      title: "You are here",
      message,
      stationId: station.id,
    };
  }
  if (scene.inRangeTargets.length === 0) {
    return {
      icon: "trail-sign-outline",
      title: `No stations within ${AR_RANGE_LABELS[lengthUnit]}`,
      message: `The nearest is ${nearestTarget.station.code}: ${formatTargetRoute(nearestTarget, lengthUnit)}`,
    };
  }
  const route = formatTargetRoute(target, lengthUnit);
  return {
    icon: "navigate-outline",
    title: formatStationTitle(station),
    message: focusedTarget ? route : `Nearest · ${route}`,
    stationId: station.id,
  };
}

interface ArStatusPanelProps {
  /** Null before the first fix. */
  scene: ArScene | null;
  accuracyM: number;
}

export function ArStatusPanel({ scene, accuracyM }: ArStatusPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { icon, title, message, stationId } = describeScene(scene, accuracyM, lengthUnit);
  return (
    <View style={styles.panel}>
      <View style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
        {icon ? <Icon name={icon} color="primary" /> : <ActivityIndicator size={20} />}
      </View>
      <View style={LAYOUT.fill}>
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </View>
      {stationId && (
        <Button
          variant="link"
          label="Open"
          accessibilityLabel="Open station"
          onPress={() => router.push(`/station/${stationId}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: "row", alignItems: "center", minHeight: 60, gap: SPACE.md },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
