import { getTemplateHost } from "@pendage/map";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useLayerCatalog, useMapPreferences } from "../../stores/mapPreferences";
import { Badge, Icon, LAYOUT, ListCard, ListRow, Screen, Section } from "../ui";
import { CustomLayerSheet } from "./CustomLayerSheet";
import { LayerAddressSheet } from "./LayerAddressSheet";

const NEW_LAYER_ID = "new";

/** Lists the user's own layers and the address of every built-in one. */
export function LayerListScreen(): ReactElement {
  const { tileLayers } = useLayerCatalog();
  const customLayers = useMapPreferences((state) => state.customLayers);
  const templateOverrides = useMapPreferences((state) => state.templateOverrides);
  const [editedLayerId, setEditedLayerId] = useState<string | null>(null);
  const closeSheet = (): void => setEditedLayerId(null);

  const builtInLayers = tileLayers.filter(({ id }) => !customLayers.some((own) => own.id === id));
  const editedBuiltInLayer = builtInLayers.find(({ id }) => id === editedLayerId);
  const editedCustomLayer = customLayers.find(({ id }) => id === editedLayerId);

  return (
    <Screen title="Map layers">
      <Section title="Your layers">
        <ListCard>
          {customLayers.map(({ id, name, urlTemplate }) => (
            <ListRow
              key={id}
              icon="map-outline"
              title={name}
              subtitle={getTemplateHost(urlTemplate)}
              onPress={() => setEditedLayerId(id)}
            />
          ))}
          <ListRow
            icon="add"
            title="Add your own layer"
            subtitle="From a tile address"
            onPress={() => setEditedLayerId(NEW_LAYER_ID)}
          />
        </ListCard>
      </Section>
      <Section title="Built-in layers">
        <ListCard>
          {builtInLayers.map(({ id, name, urlTemplate }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={getTemplateHost(urlTemplate)}
              trailing={
                <View style={LAYOUT.row}>
                  {id in templateOverrides && <Badge tone="warning" label="Changed" />}
                  <Icon name="chevron-forward" size={20} color="onSurfaceVariant" />
                </View>
              }
              onPress={() => setEditedLayerId(id)}
            />
          ))}
        </ListCard>
      </Section>
      {editedBuiltInLayer && <LayerAddressSheet layer={editedBuiltInLayer} onClose={closeSheet} />}
      {(editedCustomLayer || editedLayerId === NEW_LAYER_ID) && (
        <CustomLayerSheet layer={editedCustomLayer} onClose={closeSheet} />
      )}
    </Screen>
  );
}
