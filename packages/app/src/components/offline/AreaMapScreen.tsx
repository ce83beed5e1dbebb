import type { ReactElement } from "react";
import { useStableValue } from "../../hooks/useStableValue";
import { useAreaGroups } from "../../hooks/useTileAreas";
import { BoundsMap } from "../map/BoundsMap";
import { MissingRecordScreen, Screen } from "../ui";
import { formatAreaSummary } from "./AreaCard";

/** Shows a saved area with the layers that it holds. */
export function AreaMapScreen({ groupId }: { groupId: string }): ReactElement {
  const group = useAreaGroups().find(({ id }) => id === groupId);
  const layerIds = useStableValue(group?.areas.map((area) => area.layerId) ?? []);
  if (!group) return <MissingRecordScreen noun="area" />;
  return (
    <Screen title={group.name} subtitle={formatAreaSummary(group)} isScrollable={false}>
      <BoundsMap bounds={group.bbox} layerIds={layerIds} />
    </Screen>
  );
}
