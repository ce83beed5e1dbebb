import type { MapLayer } from "@pendage/map";
import { formatByteCount, formatCount } from "@pendage/shared";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useOfflineAreas } from "../../hooks/useOfflineAreas";
import { setLayerShown, useLayerCatalog } from "../../stores/mapPreferences";
import type { MapController } from "../map/MapFrame";
import { Chip, ChipGroup, ListCard, ListRow, Section, SegmentedControl, Sheet } from "../ui";
import { CustomLayerSheet } from "./CustomLayerSheet";
import { LayerProblemNotice } from "./LayerProblemNotice";
import { LayerRow } from "./LayerRow";

/** Leaves a strip of the map in view, to judge the opacity by. */
const MAX_HEIGHT_FRACTION = 0.74;

interface LayersSheetProps {
  map: MapController;
  /** The layers that are shown. */
  layers: readonly MapLayer[];
  onClose: () => void;
}

export function LayersSheet({ map, layers, onClose }: LayersSheetProps): ReactElement {
  const { mapLayers } = useLayerCatalog();
  const { groups, byteCount } = useOfflineAreas();
  const [isAddingLayer, setIsAddingLayer] = useState(false);
  if (isAddingLayer) return <CustomLayerSheet onClose={() => setIsAddingLayer(false)} />;

  const isShown = (layer: MapLayer): boolean => layers.some(({ id }) => id === layer.id);
  const listLayers = (role: MapLayer["role"]): MapLayer[] =>
    mapLayers.filter((layer) => layer.role === role && !layer.isCustom);
  const renderRow = (layer: MapLayer): ReactElement => (
    <LayerRow key={layer.id} map={map} layer={layer} isShown={isShown(layer)} />
  );
  const baseLayer = layers.find(({ role }) => role === "base");
  const shownOverlays = listLayers("overlay").filter(isShown);
  const customLayers = mapLayers.filter(({ isCustom }) => isCustom);

  return (
    <Sheet
      title="Layers"
      backdrop="clear"
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      onClose={onClose}
    >
      <Section title="Base map">
        <SegmentedControl
          accessibilityLabel="Base map"
          options={listLayers("base").map(({ id, shortName }) => ({ value: id, label: shortName }))}
          value={baseLayer?.id ?? null}
          onChange={(id) => setLayerShown({ id, role: "base" }, true)}
        />
        {baseLayer && <LayerProblemNotice map={map} layer={baseLayer} />}
      </Section>
      <Section title="Geology">
        <ListCard>{listLayers("geology").map(renderRow)}</ListCard>
      </Section>
      <Section title="More for France">
        <ChipGroup isScrollable>
          {listLayers("overlay").map((layer) => (
            <Chip
              key={layer.id}
              label={layer.name}
              isSelected={isShown(layer)}
              onPress={() => setLayerShown(layer, !isShown(layer))}
            />
          ))}
        </ChipGroup>
        {shownOverlays.length > 0 && <ListCard>{shownOverlays.map(renderRow)}</ListCard>}
      </Section>
      {customLayers.length > 0 && (
        <Section title="Your layers">
          <ListCard>{customLayers.map(renderRow)}</ListCard>
        </Section>
      )}
      <ListCard>
        <ListRow
          icon="add"
          title="Add your own layer"
          subtitle="From a tile address"
          onPress={() => setIsAddingLayer(true)}
        />
        <ListRow
          icon="link-outline"
          title="Edit layers"
          subtitle="Your own layers and every tile address"
          onPress={() => router.navigate("/layers")}
        />
        <ListRow
          icon="cloud-done-outline"
          title="Offline areas"
          subtitle={
            groups.length > 0
              ? `${formatCount(groups.length, "area")} · ${formatByteCount(byteCount)}`
              : "Nothing saved yet"
          }
          onPress={() => router.navigate("/offline-areas")}
        />
      </ListCard>
    </Sheet>
  );
}
