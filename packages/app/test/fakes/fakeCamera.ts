import { createStore, type StoreApi } from "zustand";
import type { Camera } from "../../src/services/Camera";
import type { PermissionState } from "../../src/services/PermissionState";

export interface FakeCameraState {
  permission: PermissionState;
  /** The user's answer to the system prompt. */
  promptResult: PermissionState;
  /** False simulates a camera that another app holds: the preview fails to start. */
  isAvailable: boolean;
}

export interface FakeCamera extends Camera {
  store: StoreApi<FakeCameraState>;
}

export function createFakeCamera(): FakeCamera {
  const store = createStore<FakeCameraState>(() => ({
    permission: "granted",
    promptResult: "granted",
    isAvailable: true,
  }));
  return {
    store,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === "undetermined" || permission === "denied") {
        store.setState({ permission: promptResult });
      }
      return store.getState().permission;
    },
  };
}
