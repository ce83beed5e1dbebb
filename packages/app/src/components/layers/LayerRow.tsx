import { findDrawnPart, FRANCE_GEOLOGY_LAYER_ID, type MapLayer } from "@pendage/map";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { setLayerShown, useMapPreferences } from "../../stores/mapPreferences";
import { SPACE } from "../../theme";
import type { MapController } from "../map/MapFrame";
import { ListRow } from "../ui";
import { LayerProblemNotice } from "./LayerProblemNotice";
import { LayerThumbnail } from "./LayerThumbnail";
import { OpacitySlider } from "./OpacitySlider";
import { ScaleSelector } from "./ScaleSelector";

interface LayerRowProps {
  map: MapController;
  layer: MapLayer;
  isShown: boolean;
}

/** A geology layer or an overlay. While it is shown, its settings lie under it. */
export function LayerRow({ map, layer, isShown }: LayerRowProps): ReactElement {
  const isScalePinned = useMapPreferences(({ pinnedScaleId }) => pinnedScaleId !== null);
  const hasScales = layer.id === FRANCE_GEOLOGY_LAYER_ID;
  const automaticScale =
    hasScales && !isScalePinned && findDrawnPart(layer, map.viewport)?.tileLayer.scaleLabel;

  return (
    <View>
      <ListRow
        title={layer.name}
        subtitle={automaticScale ? `BRGM · ${automaticScale} at this zoom` : layer.description}
        leading={layer.role === "geology" && <LayerThumbnail layerId={layer.id} />}
        isSelected={isShown}
        isMultiple={layer.role === "overlay"}
        onPress={() => setLayerShown(layer, !isShown)}
      />
      {isShown && (
        <View style={styles.settings}>
          <LayerProblemNotice map={map} layer={layer} />
          {hasScales && <ScaleSelector />}
          <OpacitySlider layer={layer} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ settings: { gap: SPACE.xs, paddingHorizontal: SPACE.md } });
