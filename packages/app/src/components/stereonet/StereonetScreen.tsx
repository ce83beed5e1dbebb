import {
  findAttitudesNear,
  type Measurement,
  type NetPoint,
  type StereonetPlot,
} from "@pendage/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { findProject } from "../../db/projectRepository";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useQuery } from "../../hooks/useQuery";
import { SPACE } from "../../theme";
import { Button, EmptyState, IconButton, LAYOUT } from "../ui";
import { AnalysisCard } from "./AnalysisCard";
import { DisplayChips } from "./DisplayChips";
import { FilterBar } from "./FilterBar";
import { NetView } from "./NetView";
import { ReadingSheet } from "./ReadingSheet";
import { ShareFigureSheet } from "./ShareFigureSheet";
import { useStereonetFilters } from "./useStereonetFilters";
import { useStereonetPlot } from "./useStereonetPlot";

const MIN_NET_SIZE = 280;
/** The rest of the height keeps the chips and the statistics switch in view. */
const NET_HEIGHT_FRACTION = 0.52;

interface StereonetScreenProps {
  projectId: string;
  /** Plots this station alone. */
  stationId?: string;
}

/** The readings under a tap, nearest first, and the one that is shown. */
interface TapSelection {
  /** The plot that was tapped. Any change of data or options discards the selection. */
  plot: StereonetPlot;
  measurements: Measurement[];
  index: number;
}

export function StereonetScreen({ projectId, stationId }: StereonetScreenProps): ReactElement {
  const project = useQuery(findProject, projectId);
  const filters = useStereonetFilters(projectId, stationId);
  const plotState = useStereonetPlot(filters.visibleGroups);
  const { plot, updateOptions } = plotState;
  const [screenSize, handleLayout] = useLayoutSize();
  const [latestSelection, setSelection] = useState<TapSelection | null>(null);
  const [isSharing, setIsSharing] = useState(false);

  const selection = latestSelection?.plot === plot ? latestSelection : null;
  const measurement = selection?.measurements[selection.index];
  const station = filters.stations.find(({ id }) => id === measurement?.stationId);
  const { width = 0, height = 0 } = screenSize ?? {};
  const netSize = Math.max(
    MIN_NET_SIZE,
    Math.round(Math.min(height * NET_HEIGHT_FRACTION, width - 2 * SPACE.lg)),
  );

  function selectReadings(point: NetPoint, radius: number): void {
    const plottedMeasurements = filters.visibleGroups
      .filter((group) => plot.showsPoles || group.kind === "line")
      .flatMap((group) => group.attitudes);
    const measurements = findAttitudesNear(plottedMeasurements, point, plot.netType, radius);
    setSelection({ plot, measurements, index: 0 });
  }

  return (
    <ScrollView onLayout={handleLayout} style={LAYOUT.fill} contentContainerStyle={styles.content}>
      {plot.groups.length === 0 ? (
        <EmptyState
          illustration="stereonet"
          title="Nothing to plot yet"
          message="Measure a plane or a line at a station, and it appears on the net."
        >
          <Button label="Go to stations" onPress={() => router.navigate(`/project/${projectId}`)} />
        </EmptyState>
      ) : (
        <>
          <FilterBar
            filters={filters}
            netType={plot.netType}
            onChangeNetType={(netType) => updateOptions({ netType, diagram: "net" })}
          />
          <View>
            <NetView
              plot={plot}
              size={netSize}
              selectedAttitude={measurement}
              onTap={selectReadings}
            />
            <IconButton
              icon="share-outline"
              color="onSurfaceVariant"
              accessibilityLabel="Share figure"
              onPress={() => setIsSharing(true)}
              style={styles.shareButton}
            />
          </View>
          <DisplayChips {...plotState} />
          <AnalysisCard
            analysis={plot.analysis}
            onChangeMode={(analysisMode) => updateOptions({ analysisMode, diagram: "net" })}
          />
        </>
      )}
      {selection && measurement && station && (
        <ReadingSheet
          measurement={measurement}
          station={station}
          index={selection.index}
          count={selection.measurements.length}
          onSelectIndex={(index) => setSelection({ ...selection, index })}
          onClose={() => setSelection(null)}
        />
      )}
      {isSharing && project && (
        <ShareFigureSheet
          plot={plot}
          projectName={project.name}
          stationLabel={
            filters.selectedStations.map(({ code }) => code).join(", ") || "All stations"
          }
          onClose={() => setIsSharing(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.lg, paddingTop: SPACE.sm },
  shareButton: { position: "absolute", top: 0, right: -SPACE.sm },
});
