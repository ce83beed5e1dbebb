import { useEffect, useState } from "react";
import { useServices } from "../providers/ServicesContext";
import { watchLocation, type LocationState } from "../services/watchLocation";
import { useIsScreenActive } from "./useIsScreenActive";

interface CurrentPositionOptions {
  isEnabled?: boolean;
  /** False leaves the status "undetermined" instead of showing the permission prompt. */
  shouldRequestPermission?: boolean;
}

/** Follows the phone's position while this screen is visible. It renders once per fix. */
export function useCurrentPosition({
  isEnabled = true,
  shouldRequestPermission = true,
}: CurrentPositionOptions = {}): LocationState {
  const { locationSource } = useServices();
  const shouldWatch = useIsScreenActive() && isEnabled;
  const [state, setState] = useState<LocationState>({ status: "searching", fix: null });

  useEffect(() => {
    if (!shouldWatch) return;
    return watchLocation(locationSource, shouldRequestPermission, setState);
  }, [locationSource, shouldWatch, shouldRequestPermission]);

  return state;
}
