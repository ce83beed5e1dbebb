import {
  buildPlacementValues,
  type CompassMode,
  type LockedReading,
  type Station,
} from "@pendage/shared";
import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { createPlacementMeasurements } from "../../db/measurementRepository";
import { findStation } from "../../db/stationRepository";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import { useCompassPreferences } from "../../stores/compassPreferencesStore";
import { SPACE } from "../../theme";
import { DescriptionChips } from "../measurement/DescriptionChips";
import { LastSavedRow } from "../measurement/LastSavedRow";
import { StructureTypeChips } from "../measurement/StructureTypeChips";
import { useMeasurementSeries } from "../measurement/useMeasurementSeries";
import {
  Button,
  EmptyState,
  LAYOUT,
  MissingRecordScreen,
  Notice,
  Screen,
  SegmentedControl,
  type Option,
} from "../ui";
import { CompassActions } from "./CompassActions";
import { CompassDial } from "./CompassDial";
import { CompassHelpSheet } from "./CompassHelpSheet";
import { CompassReadout } from "./CompassReadout";
import { CompassStatus, InterferenceNotice } from "./CompassStatus";
import { useCompass } from "./useCompass";
import { useStationDeclination } from "./useStationDeclination";

const UNAVAILABLE_MESSAGE = "Compass unavailable, enter values manually";

const MODE_OPTIONS: Option<CompassMode>[] = [
  { value: "plane", label: "Plane" },
  { value: "line", label: "Line" },
  { value: "planeAndLine", label: "Plane + line" },
];

export function CompassScreen({ stationId }: { stationId: string }): ReactElement {
  const station = useQuery(findStation, stationId);
  return station ? <StationCompass station={station} /> : <MissingRecordScreen noun="station" />;
}

function StationCompass({ station }: { station: Station }): ReactElement {
  const { keepAwake } = useServices();
  const isScreenActive = useIsScreenActive();
  const mode = useCompassPreferences((preferences) => preferences.mode);
  const context = useStationDeclination(station);
  const compass = useCompass(mode, context);
  const series = useMeasurementSeries(station);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  useEffect(() => (isScreenActive ? keepAwake.acquire() : undefined), [isScreenActive, keepAwake]);

  function changeMode(nextMode: CompassMode): void {
    if (nextMode === mode) return;
    useCompassPreferences.setState({ mode: nextMode });
    compass.restart(nextMode);
  }

  function saveReading(reading: LockedReading): void {
    if (!compass.isReadingPending(reading)) return;
    const values = buildPlacementValues(reading, mode, series.description, context);
    const isSaved = series.saveMeasurements((database) =>
      createPlacementMeasurements(database, station.id, values),
    );
    if (isSaved) compass.suspend();
  }

  // A reading that locked before the sensor failed can still be saved.
  const sensorStatus = compass.readings.length > 0 ? "active" : compass.sensorStatus;
  const hasCompass = sensorStatus === "active" || sensorStatus === "starting";
  const manualEntryProps = {
    label: "Enter manually",
    onPress: () => router.navigate(`/station/${station.id}/manual-entry`),
  };
  const descriptionProps = {
    mode,
    description: series.description,
    onChange: series.updateDescription,
  };

  return (
    <Screen
      title="Compass"
      subtitle={series.subtitle}
      isScrollable={false}
      actions={hasCompass && <Button variant="link" {...manualEntryProps} />}
      footer={
        hasCompass ? (
          <CompassActions compass={compass} mode={mode} context={context} onSave={saveReading} />
        ) : (
          <Button icon="create-outline" style={LAYOUT.fill} {...manualEntryProps} />
        )
      }
    >
      {sensorStatus === "noSignal" ? (
        <EmptyState
          illustration="compass"
          title={UNAVAILABLE_MESSAGE}
          message="The phone’s motion sensors are not responding."
        />
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.selectors}>
            <SegmentedControl
              accessibilityLabel="What to measure"
              options={MODE_OPTIONS}
              value={mode}
              onChange={changeMode}
            />
            {hasCompass && <StructureTypeChips {...descriptionProps} />}
          </View>
          <CompassReadout store={compass.readoutStore} mode={mode} />
          <CompassDial
            pose={compass.dialPose}
            lockProgress={compass.lockProgress}
            mode={mode}
            lineType={series.description.lineType}
            declination={hasCompass ? context.declination : null}
            hasWarning={compass.interferenceCause !== null}
            onHelp={() => setIsHelpOpen(true)}
          />
          {hasCompass ? (
            <>
              <CompassStatus compass={compass} context={context} />
              <View style={styles.details}>
                <LastSavedRow series={series} />
                <DescriptionChips {...descriptionProps} isCompact />
              </View>
            </>
          ) : (
            <Notice tone="warning" icon="compass-outline" message={UNAVAILABLE_MESSAGE} />
          )}
        </ScrollView>
      )}
      {/* Outside the scroll view, so that a small screen cannot hide the warning. */}
      {hasCompass && compass.interferenceCause && (
        <InterferenceNotice cause={compass.interferenceCause} />
      )}
      {isHelpOpen && <CompassHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  selectors: { gap: SPACE.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.sm,
  },
});
