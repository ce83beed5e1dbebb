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
import { useDeclination } from "../../hooks/useDeclination";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import type { PositionFix } from "../../services/LocationSource";
import { useSettings } from "../../stores/settingsStore";
import { MIN_TOUCH_SIZE, SPACE } from "../../theme";
import { Screen } from "../ui";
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

export interface ArViewProps {
  projectId: string;
  focusedStationId?: string;
  /** Null before the first fix. */
  fix: PositionFix | null;
  onCameraError: (error: Error) => void;
}

/** Renders once per GPS fix. Label motion is driven by shared values. */
export function ArView({
  projectId,
  focusedStationId,
  fix,
  onCameraError,
}: ArViewProps): ReactElement {
  const { CameraPreview } = useServices();
  const isScreenActive = useIsScreenActive();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const stations = useQuery(listArStations, projectId);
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
