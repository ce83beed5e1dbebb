import type { MapStation } from "@pendage/map";
import { computeBearing, computeDistance, formatAzimuth } from "@pendage/shared";
import { type Coordinates, formatCompassPoint, formatDistance } from "@pendage/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LocationState } from "../../services/watchLocation";
import { useSettings } from "../../stores/settingsStore";
import { FLOATING_SHADOW, RADIUS, SPACE, useAppTheme } from "../../theme";
import { Icon, IconButton, LAYOUT, Text } from "../ui";
import { MISSING_POSITION_MESSAGES } from "./LocateButton";

interface GoToBannerProps {
  station: MapStation;
  location: LocationState;
  onClose: () => void;
}

/** The live distance and true bearing from the phone to `station`. */
export function GoToBanner({ station, location, onClose }: GoToBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);

  function formatCourse(position: Coordinates): string {
    const bearing = computeBearing(position, station);
    const distance = formatDistance(computeDistance(position, station), lengthUnit);
    return `${distance} · ${formatAzimuth(bearing)}° ${formatCompassPoint(bearing)}`;
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors.surface }]}>
      <Icon name="navigate" color="location" />
      <View style={LAYOUT.fill}>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          Going to {station.code}
        </Text>
        <Text variant="number" maxFontSizeMultiplier={1.3}>
          {location.status === "located"
            ? formatCourse(location.fix)
            : MISSING_POSITION_MESSAGES[location.status]}
        </Text>
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={`Stop going to ${station.code}`}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
