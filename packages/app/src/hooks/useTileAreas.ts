import { type AreaGroup, groupAreas, type TileArea } from "@pendage/map";
import { useMemo, useSyncExternalStore } from "react";
import { useServices } from "../providers/ServicesContext";

export function useTileAreas(): readonly TileArea[] {
  const { tileDownloader } = useServices();
  return useSyncExternalStore(tileDownloader.subscribe, tileDownloader.getAreas);
}

/** Returns the downloads, newest first. */
export function useAreaGroups(): AreaGroup[] {
  const areas = useTileAreas();
  return useMemo(() => groupAreas(areas), [areas]);
}
