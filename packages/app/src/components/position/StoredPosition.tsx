import {
  formatAltitude,
  getCoordinateFields,
  type Coordinates,
  type Station,
} from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useSettings } from "../../stores/settingsStore";
import { SPACE } from "../../theme";
import { AddressLine } from "../observation/AddressLine";
import { Badge, Button, Figures, LAYOUT } from "../ui";
import { AccuracyBadge } from "./AccuracyBadge";

interface StoredPositionProps {
  station: Pick<Station, "id" | "projectId" | "alt" | "accuracyM" | "positionSource"> & Coordinates;
  isSearching: boolean;
  onRefresh: () => void;
}

export function StoredPosition({
  station,
  isSearching,
  onRefresh,
}: StoredPositionProps): ReactElement {
  const { coordinateFormat, lengthUnit } = useSettings();
  const { id, projectId, alt, accuracyM } = station;
  const altitude = alt === null ? "Unknown" : formatAltitude(alt, lengthUnit);

  return (
    <>
      <Figures
        figures={[
          ...getCoordinateFields(station, coordinateFormat),
          { label: "Altitude", value: altitude },
        ]}
      />
      <AddressLine stationId={id} />
      <View style={styles.footer}>
        <View style={[LAYOUT.row, LAYOUT.grow]}>
          {accuracyM !== null && <AccuracyBadge accuracyM={accuracyM} />}
          {station.positionSource === "manual" && (
            <Badge icon="create-outline" label="Set by hand" />
          )}
          {isSearching && (
            <ActivityIndicator size={14} accessibilityLabel="Improving the position" />
          )}
        </View>
        <View style={styles.actions}>
          <Button
            variant="link"
            icon="navigate-outline"
            label="Go to"
            onPress={() => router.dismissTo(`/project/${projectId}/map?goToStationId=${id}`)}
          />
          <Button
            variant="link"
            icon="scan-outline"
            label="AR"
            accessibilityLabel="Find in the AR view"
            onPress={() => router.navigate(`/ar/${projectId}?stationId=${id}`)}
          />
          <Button variant="link" icon="refresh" label="Refresh" onPress={onRefresh} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: SPACE.md },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});
