import {
  findRefusal,
  isWorldOverview,
  planWorldOverview,
  WORLD_GEOLOGY_LAYER_ID,
} from "@pendage/map";
import { formatByteCount } from "@pendage/shared";
import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useAreaGroups } from "../../hooks/useTileAreas";
import { useLayerCatalog } from "../../stores/mapPreferences";
import { showToast } from "../../stores/toastStore";
import { Icon, ListCard, ListRow } from "../ui";
import { describeRefusal } from "./downloadText";
import { useAreaActions } from "./useAreaActions";

interface WorldOverviewOfferProps {
  freeByteCount: number | null;
  onStart?: (groupId: string) => void;
}

/** Downloads the coarsest world geology in one tap. Renders nothing once it is in the list. */
export function WorldOverviewOffer(props: WorldOverviewOfferProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isListed = useAreaGroups().some(isWorldOverview);
  const { startDownload } = useAreaActions();
  const worldGeology = useLayerCatalog().mapLayers.find(({ id }) => id === WORLD_GEOLOGY_LAYER_ID);
  if (isListed || !worldGeology) return null;
  const plan = planWorldOverview(worldGeology);

  function downloadOverview(): void {
    const refusal = findRefusal(plan, props.freeByteCount ?? Infinity);
    if (refusal) return showToast(describeRefusal(refusal, plan));
    const groupId = startDownload(plan, "World overview");
    if (groupId) props.onStart?.(groupId);
  }

  return (
    <ListCard>
      <ListRow
        icon="earth-outline"
        title="Get the world overview"
        subtitle={`${isOnline ? "Coarse geology everywhere" : "Needs connection"} · ${formatByteCount(plan.estimatedByteCount)}`}
        trailing={<Icon name="download-outline" color="primary" />}
        isDisabled={!isOnline}
        onPress={downloadOverview}
      />
    </ListCard>
  );
}
