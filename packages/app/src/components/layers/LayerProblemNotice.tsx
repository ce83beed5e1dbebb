import { findLayerProblem, type MapLayer, WORLD_GEOLOGY_LAYER_ID } from "@pendage/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { setLayerShown } from "../../stores/mapPreferences";
import { FLOATING_SHADOW, RADIUS } from "../../theme";
import type { MapController } from "../map/MapFrame";
import { Notice } from "../ui";

/** Lands inside the layer's first zoom rather than on its edge. */
const ZOOM_MARGIN = 0.5;

function getCoverageFix(layer: MapLayer): { label: string; onPress: () => void } {
  if (layer.role === "geology") {
    const worldGeology = { id: WORLD_GEOLOGY_LAYER_ID, role: layer.role };
    return { label: "Use world geology", onPress: () => setLayerShown(worldGeology, true) };
  }
  const label = layer.role === "base" ? "Use world map" : "Turn off";
  return { label, onPress: () => setLayerShown(layer, false) };
}

interface LayerProblemNoticeProps {
  map: MapController;
  layer: MapLayer;
  /** True over the map, where the notice also names the layer. */
  isFloating?: boolean;
}

/** Says why `layer` draws nothing in view, and offers the fix. Renders nothing otherwise. */
export function LayerProblemNotice(props: LayerProblemNoticeProps): ReactElement | null {
  const { map, layer, isFloating = false } = props;
  const problem = findLayerProblem(layer, map.viewport);
  if (!problem) return null;

  const reason = problem.kind === "zoomTooLow" ? "Too far out to show" : "Covers France only";
  const action =
    problem.kind === "zoomTooLow"
      ? {
          label: "Zoom in",
          onPress: () =>
            map.moveCamera({ ...map.viewport, cameraZoom: problem.minCameraZoom + ZOOM_MARGIN }),
        }
      : getCoverageFix(layer);
  return (
    <View style={isFloating && styles.floating}>
      <Notice
        tone="warning"
        message={isFloating ? `${layer.name}\n${reason}` : reason}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
});
