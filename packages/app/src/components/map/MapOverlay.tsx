import { findLayerProblem, type MapLayer } from "@pendage/map";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme";
import { LayerButton } from "../layers/LayerButton";
import { LayerProblemNotice } from "../layers/LayerProblemNotice";
import { LAYOUT } from "../ui";
import { MapCredits } from "./MapCredits";
import type { MapController } from "./MapFrame";
import { MapScaleBar } from "./MapScaleBar";
import { NorthButton } from "./NorthButton";

interface MapOverlayProps {
  map: MapController;
  layers: readonly MapLayer[];
  /** Opposite the layer button. */
  badge?: ReactNode;
  /** Under the layer button. */
  topButtons?: ReactNode;
  /** Above the scale bar. */
  leftButtons?: ReactNode;
  rightButtons?: ReactNode;
  /** The full width, above the layer button. */
  banner?: ReactNode;
}

/** The controls that every map has, and the positions of those that a screen adds. */
export function MapOverlay({ map, layers, ...slots }: MapOverlayProps): ReactElement {
  const { viewport } = map;
  const emptyLayer = layers.find((layer) => findLayerProblem(layer, viewport) !== null);
  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View pointerEvents="box-none" style={styles.top}>
        {slots.banner}
        <View pointerEvents="box-none" style={[LAYOUT.row, styles.spread]}>
          <View pointerEvents="box-none" style={LAYOUT.shrink}>
            {slots.badge}
          </View>
          <LayerButton map={map} layers={layers} />
        </View>
        <View pointerEvents="box-none" style={LAYOUT.columns}>
          <View pointerEvents="box-none" style={LAYOUT.fill}>
            {emptyLayer && <LayerProblemNotice map={map} layer={emptyLayer} isFloating />}
          </View>
          <View pointerEvents="box-none" style={[LAYOUT.columns, styles.topButtons]}>
            <NorthButton map={map} />
            {slots.topButtons}
          </View>
        </View>
      </View>
      <View pointerEvents="box-none" style={styles.bottom}>
        <View pointerEvents="box-none" style={[styles.bottomRow, styles.spread]}>
          <View pointerEvents="box-none" style={styles.leftColumn}>
            {slots.leftButtons}
            <MapScaleBar camera={viewport} />
          </View>
          <View pointerEvents="box-none" style={styles.rightColumn}>
            {slots.rightButtons}
          </View>
        </View>
        <MapCredits layers={layers} viewport={viewport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.sm, padding: SPACE.md },
  topButtons: { alignItems: "flex-start" },
  spread: { justifyContent: "space-between" },
  bottom: { position: "absolute", left: 0, right: 0, bottom: 0, gap: SPACE.sm },
  bottomRow: { flexDirection: "row", alignItems: "flex-end", paddingHorizontal: SPACE.md },
  leftColumn: { alignItems: "flex-start", gap: SPACE.sm },
  rightColumn: { flexShrink: 1, alignItems: "flex-end", gap: SPACE.sm },
});
