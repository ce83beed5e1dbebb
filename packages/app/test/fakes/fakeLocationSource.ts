import { createStore, type StoreApi } from "zustand";
import type { LocationSource, PositionFix } from "../../src/services/LocationSource";
import type { PermissionState } from "../../src/services/PermissionState";

export interface FakeLocationState {
  permission: PermissionState;
  /** The user's answer to the system prompt. */
  promptResult: PermissionState;
  isEnabled: boolean;
  /** Null simulates a receiver that sees no satellite. */
  position: Omit<PositionFix, "timestampMs"> | null;
  /** The age of each reported fix. */
  fixAgeMs: number;
}

export interface FakeLocationSource extends LocationSource {
  store: StoreApi<FakeLocationState>;
  getWatcherCount(): number;
}

export const JURA_POSITION = { lat: 46.71034, lon: 5.55725, alt: 412, accuracyM: 4 };
export const FAKE_FIX_INTERVAL_MS = 500;

export function createFakeLocationSource(): FakeLocationSource {
  const store = createStore<FakeLocationState>(() => ({
    permission: "granted",
    promptResult: "granted",
    isEnabled: true,
    position: JURA_POSITION,
    fixAgeMs: 0,
  }));
  let watcherCount = 0;

  return {
    store,
    getWatcherCount: () => watcherCount,
    isEnabled: async () => store.getState().isEnabled,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission !== "granted" && permission !== "blocked") {
        store.setState({ permission: promptResult });
      }
      return store.getState().permission;
    },
    watchPosition(onFix, onError) {
      watcherCount += 1;
      const interval = setInterval(() => {
        const { permission, isEnabled, position, fixAgeMs } = store.getState();
        if (!isEnabled || permission !== "granted") onError();
        else if (position) onFix({ ...position, timestampMs: Date.now() - fixAgeMs });
      }, FAKE_FIX_INTERVAL_MS);
      return () => {
        watcherCount -= 1;
        clearInterval(interval);
      };
    },
  };
}
