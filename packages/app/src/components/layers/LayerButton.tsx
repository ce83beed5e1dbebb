import { findDrawnPart, FRANCE_GEOLOGY_LAYER_ID, type MapLayer } from "@pendage/map";
import type { MapViewport } from "@pendage/map";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "../../theme";
import type { MapController } from "../map/MapFrame";
import { Icon, LAYOUT, Text, Touchable } from "../ui";
import { LayersSheet } from "./LayersSheet";

/** Names the geology on screen, with its scale where that follows the zoom: "France 1:50,000". */
function formatButtonLabel(layers: readonly MapLayer[], viewport: MapViewport): string {
  const geology = layers.find(({ role }) => role === "geology");
  if (!geology) return "No geology";
  if (geology.id !== FRANCE_GEOLOGY_LAYER_ID) return geology.shortName;
  const scaleLabel = findDrawnPart(geology, viewport)?.tileLayer.scaleLabel;
  return scaleLabel ? `${geology.shortName} ${scaleLabel}` : geology.shortName;
}

interface LayerButtonProps {
  map: MapController;
  layers: readonly MapLayer[];
}

export function LayerButton({ map, layers }: LayerButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatButtonLabel(layers, map.viewport);
  return (
    <>
      <Touchable
        accessibilityLabel={`Layers, ${label}`}
        onPress={() => setIsOpen(true)}
        style={[LAYOUT.row, styles.button, { backgroundColor: colors.surface }]}
      >
        <Icon name="layers-outline" size={20} />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={LAYOUT.shrink}>
          {label}
        </Text>
      </Touchable>
      {isOpen && <LayersSheet map={map} layers={layers} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
