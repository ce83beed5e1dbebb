import { type LayerCatalog, type TileArea, WORLD_GEOLOGY_LAYER_ID } from "@pendage/map";
import type { ReactElement } from "react";
import { useStableValue } from "../../hooks/useStableValue";
import { useAreaGroups } from "../../hooks/useTileAreas";
import { useLayerCatalog } from "../../stores/mapPreferences";
import { BoundsMap } from "../map/BoundsMap";
import { MissingRecordScreen, Screen } from "../ui";
import { formatAreaSummary } from "./AreaCard";

/** Leaves out world geology where it would cover another geological map of the area. */
function listShownLayerIds(areas: readonly TileArea[], catalog: LayerCatalog): string[] {
  const layerIds = areas.map((area) => area.layerId);
  const otherIds = layerIds.filter((layerId) => layerId !== WORLD_GEOLOGY_LAYER_ID);
  const hasOtherGeology = catalog.mapLayers.some(
    ({ role, parts }) =>
      role === "geology" && parts.some((part) => otherIds.includes(part.tileLayer.id)),
  );
  return hasOtherGeology ? otherIds : layerIds;
}

/** Shows a saved area with the layers that it holds. */
export function AreaMapScreen({ groupId }: { groupId: string }): ReactElement {
  const group = useAreaGroups().find(({ id }) => id === groupId);
  const layerIds = useStableValue(listShownLayerIds(group?.areas ?? [], useLayerCatalog()));
  if (!group) return <MissingRecordScreen noun="area" />;
  return (
    <Screen title={group.name} subtitle={formatAreaSummary(group)} isScrollable={false}>
      <BoundsMap bounds={group.bbox} layerIds={layerIds} />
    </Screen>
  );
}
