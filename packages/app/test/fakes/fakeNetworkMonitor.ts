import { createStore, type StoreApi } from "zustand";
import type { NetworkMonitor } from "../../src/services/NetworkMonitor";

export interface FakeNetworkMonitor extends NetworkMonitor {
  store: StoreApi<{ isOnline: boolean }>;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore(() => ({ isOnline: true }));
  return { store, isOnline: () => store.getState().isOnline, subscribe: store.subscribe };
}
