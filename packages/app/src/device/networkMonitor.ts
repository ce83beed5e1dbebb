import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../services/NetworkMonitor";

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a Google address on iOS. The app makes no such request.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isOnline = false;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline === (isConnected === true)) return;
    isOnline = !isOnline;
    for (const listener of [...listeners]) listener();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
