import {
  clampNumber,
  computeArScene,
  formatCount,
  MAX_AR_TARGET_COUNT,
  type ArLayout,
  type ArScene,
  type LengthUnit,
  type Size,
} from "@pendage/shared";
import { Fragment, useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { listArStations } from "../../db/arStationRepository";
import { useCurrentPosition } from "../../hooks/useCurrentPosition";
import { useDeclination } from "../../hooks/useDeclination";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import { requestLocationAccess } from "../../services/requestLocationAccess";
import { useSettings } from "../../stores/settingsStore";
import { MIN_TOUCH_SIZE, SPACE } from "../../theme";
import { Button, EmptyState, Screen } from "../ui";
import { AR_RANGE_LABELS } from "./arLabels";
import { ArStatusPanel } from "./ArStatusPanel";
import { BearingList } from "./BearingList";
import { EdgeArrow } from "./EdgeArrow";
import { HEADING_TAPE_HEIGHT, HeadingTape } from "./HeadingTape";
import { MAX_MARKER_FONT_SCALE, StationLabel } from "./StationLabel";
import { useArTracking } from "./useArTracking";

export const AR_TITLE = "AR view";

function createLayout(viewport: Size, fontScale: number): ArLayout {
  const scale = clampNumber(fontScale, 1, MAX_MARKER_FONT_SCALE);
  const top = HEADING_TAPE_HEIGHT + SPACE.sm;
  return {
    viewport,
    bounds: {
      x: SPACE.sm,
      y: top,
      width: viewport.width - 2 * SPACE.sm,
      height: viewport.height - top - SPACE.sm,
    },
    labelSize: { width: 112 * scale, height: MIN_TOUCH_SIZE * scale },
    arrowSize: { width: 96 * scale, height: MIN_TOUCH_SIZE * scale },
  };
}

function formatSceneSummary({ inRangeTargets }: ArScene, lengthUnit: LengthUnit): string {
  const summary = `${formatCount(inRangeTargets.length, "station")} within ${AR_RANGE_LABELS[lengthUnit]}`;
  return inRangeTargets.length > MAX_AR_TARGET_COUNT
    ? `Nearest ${MAX_AR_TARGET_COUNT} of ${summary}`
    : summary;
}

interface ArViewProps {
  projectId: string;
  focusedStationId?: string;
  onCameraError: (error: Error) => void;
}

/** Renders once per GPS fix. Label motion is driven by shared values. */
export function ArView({ projectId, focusedStationId, onCameraError }: ArViewProps): ReactElement {
  const services = useServices();
  const { CameraPreview } = services;
  const isScreenActive = useIsScreenActive();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const stations = useQuery(listArStations, projectId);
  const { status: locationStatus, fix } = useCurrentPosition();
  const scene = useMemo(
    () => fix && computeArScene(stations, fix, focusedStationId),
    [stations, fix, focusedStationId],
  );
  const targets = scene?.targets ?? [];

  const { fontScale } = useWindowDimensions();
  const [viewport, onLayout] = useLayoutSize();
  const layout = viewport && createLayout(viewport, fontScale);
  const { declination } = useDeclination(fix);
  const {
    status: orientationStatus,
    markers,
    heading,
  } = useArTracking(targets, layout, declination);

  if (locationStatus !== "located" && locationStatus !== "searching") {
    return (
      <Screen title={AR_TITLE}>
        <EmptyState
          illustration="map"
          title={
            locationStatus === "disabled" ? "Location is switched off" : "Location access is off"
          }
          message="Pendage needs your position to point at your stations. Allow it in your phone’s Settings."
        >
          <Button label="Turn on location" onPress={() => void requestLocationAccess(services)} />
        </EmptyState>
      </Screen>
    );
  }

  const screenProps = {
    title: AR_TITLE,
    subtitle: scene ? formatSceneSummary(scene, lengthUnit) : "Waiting for GPS",
    footer: <ArStatusPanel scene={scene} accuracyM={fix?.accuracyM ?? 0} />,
  };
  if (orientationStatus === "noMagnetometer" || orientationStatus === "noSignal") {
    return (
      <Screen {...screenProps}>
        <BearingList targets={scene?.inRangeTargets ?? []} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} isScrollable={false}>
      <View testID="ar-viewport" onLayout={onLayout} style={styles.viewport}>
        {isScreenActive && <CameraPreview onError={onCameraError} />}
        <HeadingTape heading={heading} />
        {layout &&
          targets.map((target) => {
            const markerProps = {
              target,
              markers,
              isFocused: target.station.id === focusedStationId,
            };
            return (
              <Fragment key={target.station.id}>
                <StationLabel {...markerProps} size={layout.labelSize} />
                <EdgeArrow {...markerProps} size={layout.arrowSize} />
              </Fragment>
            );
          })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
