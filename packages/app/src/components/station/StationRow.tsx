import {
  formatAttitude,
  formatCount,
  formatLithology,
  formatStationTitle,
  getChronoUnit,
  selectTextColor,
} from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StationSummary } from "../../db/stationListRepository";
import { useSettings } from "../../stores/settingsStore";
import { SPACE, useAppTheme } from "../../theme";
import { AccuracyBadge, isAccuracyPoor } from "../position/AccuracyBadge";
import { StructureSymbol } from "../structure/StructureSymbol";
import { Badge, Card, Icon, LAYOUT, Text, Touchable, type IconName } from "../ui";

function CountLabel({ icon, count }: { icon: IconName; count: number }): ReactElement {
  return (
    <View style={styles.count}>
      <Icon name={icon} size={14} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant">
        {count}
      </Text>
    </View>
  );
}

/** The station's main structure symbol on the chart colour of its age. */
function StationTile({ station }: { station: StationSummary }): ReactElement {
  const { colors } = useAppTheme();
  const ageColor = getChronoUnit(station.chronoUnitId)?.colorHex;
  const symbolColor = ageColor && selectTextColor(ageColor);
  return (
    <View
      testID="station-tile"
      style={[styles.tile, { backgroundColor: ageColor ?? colors.surfaceVariant }]}
    >
      {station.primaryAttitude ? (
        <StructureSymbol attitude={station.primaryAttitude} colorHex={symbolColor} />
      ) : (
        <Icon name="location-outline" color="onSurfaceVariant" colorHex={symbolColor} />
      )}
    </View>
  );
}

export function StationRow({ station }: { station: StationSummary }): ReactElement {
  const notation = useSettings((settings) => settings.attitudeNotation);
  const { primaryAttitude, accuracyM } = station;
  const attitudeText = primaryAttitude && formatAttitude(primaryAttitude, notation);
  const rockText = formatLithology(station) || station.notesExcerpt.replace(/\s+/g, " ").trim();
  const ageName = getChronoUnit(station.chronoUnitId)?.name;
  const spokenParts = [
    formatStationTitle(station),
    [rockText, ageName].filter(Boolean).join(" · "),
    attitudeText,
    formatCount(station.measurementCount, "measurement"),
    formatCount(station.photoCount, "photo"),
  ];

  return (
    <Touchable
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/station/${station.id}`)}
    >
      <Card style={styles.card}>
        <StationTile station={station} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text numberOfLines={2} style={LAYOUT.fill}>
              <Text weight="bold">{station.code}</Text>
              {station.name ? ` ${station.name}` : ""}
            </Text>
            {attitudeText && (
              <Text variant="number" maxFontSizeMultiplier={1.2}>
                {attitudeText}
              </Text>
            )}
          </View>
          <View style={styles.description}>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={LAYOUT.shrink}
            >
              {rockText}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.age}>
              {rockText && ageName ? `\u00a0· ${ageName}` : ageName}
            </Text>
          </View>
          <View style={styles.details}>
            <CountLabel icon="compass-outline" count={station.measurementCount} />
            <CountLabel icon="image-outline" count={station.photoCount} />
            {station.lat === null && <Badge tone="warning" label="No position" />}
            {accuracyM !== null && isAccuracyPoor(accuracyM) && (
              <AccuracyBadge accuracyM={accuracyM} />
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  tile: { width: 48, height: 48, borderRadius: 10, alignItems: "center", justifyContent: "center" },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: "row", gap: SPACE.sm },
  description: { flexDirection: "row" },
  age: { flexShrink: 0, maxWidth: "60%" },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.md },
  count: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
