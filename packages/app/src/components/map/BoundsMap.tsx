import { type Bounds, computeBoundsCamera, WORLD_BASE_LAYER_ID } from "@pendage/map";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMapSources } from "../../hooks/useMapSources";
import { useLayerCatalog } from "../../stores/mapPreferences";
import { MapCanvas } from "./MapCanvas";
import { MapCredits } from "./MapCredits";
import { type MapController, MapFrame } from "./MapFrame";

interface BoundsMapProps {
  bounds: Bounds;
  /** The tile layers to show, over the world base map if none of them is a base map. */
  layerIds: readonly string[];
}

function BoundsCanvas(props: { map: MapController; layerIds: readonly string[] }): ReactElement {
  const { map, layerIds } = props;
  const insets = useSafeAreaInsets();
  const { mapLayers } = useLayerCatalog();
  const layers = useMemo(() => {
    const namedLayers = mapLayers.filter(({ parts }) =>
      parts.some(({ tileLayer }) => layerIds.includes(tileLayer.id)),
    );
    if (namedLayers.some(({ role }) => role === "base")) return namedLayers;
    return [...mapLayers.filter(({ id }) => id === WORLD_BASE_LAYER_ID), ...namedLayers];
  }, [mapLayers, layerIds]);
  const sources = useMapSources(layers, map.viewport);

  return (
    <>
      <MapCanvas map={map} layers={layers} sources={sources} />
      <View pointerEvents="box-none" style={[styles.credits, { bottom: insets.bottom }]}>
        <MapCredits layers={layers} viewport={map.viewport} />
      </View>
    </>
  );
}

/** A map without a project that opens on `bounds`. It fills its parent. */
export function BoundsMap({ bounds, layerIds }: BoundsMapProps): ReactElement {
  return (
    <MapFrame getInitialCamera={(size) => computeBoundsCamera(bounds, size)}>
      {(map) => <BoundsCanvas map={map} layerIds={layerIds} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  credits: { position: "absolute", left: 0, right: 0 },
});
