import { usePathname } from "expo-router";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { findStation } from "../../db/stationRepository";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useServices } from "../../providers/ServicesContext";
import {
  createPositionSearch,
  type PositionSearch,
  type PositionSearchState,
} from "../../services/positionSearch";
import { watchLocation, type LocationState } from "../../services/watchLocation";

/** A search that was in the background for longer is abandoned: the user may have walked on. */
const MAX_PAUSE_MS = 120_000;

export interface PositionSearchResult {
  search: PositionSearch;
  state: PositionSearchState;
  locationStatus: LocationState["status"];
}

/**
 * Feeds GPS fixes to the station's position search. The editor stays mounted under the station's
 * compass and camera, so the search goes on there. It starts by itself only for a new station.
 */
export function usePositionSearch(stationId: string, isNew: boolean): PositionSearchResult {
  const { notebook, locationSource } = useServices();
  const search = useMemo(() => createPositionSearch(notebook, stationId), [notebook, stationId]);
  const state = useSyncExternalStore(search.subscribe, search.getState);
  const [locationStatus, setLocationStatus] = useState<LocationState["status"]>("searching");
  const pathname = usePathname();
  const isInStation = new RegExp(`^/(station/${stationId}|photo/|measurement/)`).test(pathname);
  const isVisible = useIsAppActive() && isInStation;
  const shouldWatch = isVisible && state.phase !== "idle";

  useEffect(() => {
    if (isNew && findStation(notebook.database, stationId)?.lat === null) search.start();
    return search.stop;
  }, [notebook, search, stationId, isNew]);

  useEffect(() => {
    if (isVisible) return;
    const pauseStartMs = Date.now();
    return () => {
      if (Date.now() - pauseStartMs > MAX_PAUSE_MS) search.stop();
    };
  }, [search, isVisible]);

  useEffect(() => {
    if (!shouldWatch) return;
    return watchLocation(locationSource, true, ({ status, fix }) => {
      setLocationStatus(status);
      if (fix) search.handleFix(fix);
    });
  }, [locationSource, search, shouldWatch]);

  return { search, state, locationStatus };
}
