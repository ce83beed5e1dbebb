import { useSyncExternalStore } from "react";
import { useServices } from "../providers/ServicesContext";

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
