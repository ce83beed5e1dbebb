import {
  buildSelectionPath,
  buildStereonetFigure,
  computeNetLayout,
  convertToNetPoint,
  formatLegendLabel,
  type NetPoint,
  type StereonetPlot,
  type StructureAttitude,
} from "@pendage/shared";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SPACE } from "../../theme";
import { LAYOUT, Text } from "../ui";
import { FigureView, useFigurePalette } from "./FigureView";
import { GroupMarker } from "./GroupMarker";

/** How far from a marker a tap still selects it, in points. */
const TAP_RADIUS = 22;
const MAX_TAP_TRAVEL = 10;

interface NetViewProps {
  plot: StereonetPlot;
  size: number;
  selectedAttitude: StructureAttitude | undefined;
  /** `radius` is the reach of the tap, in net units. */
  onTap: (point: NetPoint, radius: number) => void;
}

/** The net or the rose, with its caption and legend. */
export function NetView({ plot, size, selectedAttitude, onTap }: NetViewProps): ReactElement {
  const palette = useFigurePalette();
  const figure = useMemo(() => buildStereonetFigure(plot, size, palette), [plot, size, palette]);
  const layout = computeNetLayout(size);
  const selectionPaths = selectedAttitude
    ? [buildSelectionPath({ layout, netType: plot.netType, palette }, selectedAttitude)]
    : [];
  const tapGesture = Gesture.Tap()
    .withTestId("net-tap")
    .enabled(plot.diagram === "net")
    .maxDistance(MAX_TAP_TRAVEL)
    .runOnJS(true)
    .onStart((event) => onTap(convertToNetPoint(layout, event), TAP_RADIUS / layout.radius));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          accessibilityLabel={plot.diagram === "net" ? "Stereonet plot" : "Rose diagram"}
          collapsable={false}
        >
          <FigureView figure={{ ...figure, paths: [...figure.paths, ...selectionPaths] }} />
        </View>
      </GestureDetector>
      <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.centeredText}>
        {figure.caption}
      </Text>
      <View style={styles.legend}>
        {plot.groups.map((group) => (
          <View key={group.key} style={styles.legendEntry}>
            <GroupMarker group={group} />
            <Text variant="caption" style={LAYOUT.shrink}>
              {formatLegendLabel(group)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACE.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACE.md },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: 2, maxWidth: "100%" },
});
