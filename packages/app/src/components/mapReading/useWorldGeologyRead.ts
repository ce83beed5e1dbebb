import { WORLD_GEOLOGY_TILE_LAYER, type TileSource, type UnitLookupOptions } from "@pendage/map";
import { useEffect, useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../providers/ServicesContext";
import { useLayerCatalog } from "../../stores/mapPreferences";

export type WorldGeologyRead<Data> = (
  tileSource: TileSource,
  options: UnitLookupOptions,
) => Promise<Data>;

/**
 * Runs the memoized `read` on the world geology layer, and again when the connection changes or on
 * `retry`. `data` is null until the current `read` has answered.
 */
export function useWorldGeologyRead<Data>(read: WorldGeologyRead<Data>): {
  data: Data | null;
  retry: () => void;
} {
  const { tileSource } = useServices();
  const isOnline = useIsOnline();
  const layer = useLayerCatalog().tileLayers.find(({ id }) => id === WORLD_GEOLOGY_TILE_LAYER.id);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [answer, setAnswer] = useState<{ read: WorldGeologyRead<Data>; data: Data } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void read(tileSource, { layer, storedOnly: !isOnline }).then((data) => {
      if (isCurrent) setAnswer({ read, data });
    });
    return () => {
      isCurrent = false;
    };
  }, [read, tileSource, layer, isOnline, attemptIndex]);

  return {
    data: answer?.read === read ? answer.data : null,
    retry() {
      setAnswer(null);
      setAttemptIndex((index) => index + 1);
    },
  };
}
