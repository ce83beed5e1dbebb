import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { showToast } from "./toastStore";

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [["zustand/persist", State]]>
>;

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() =>
      showToast("This setting could not be saved. Check that the phone has free space."),
    ),
};

/**
 * Creates a store kept in AsyncStorage under `name`. Each field of `schema` needs a `.catch()`
 * default. Add the store to hydrateStores.ts, which loads it before the first screen.
 */
export function createPersistedStore<State extends object>(
  name: string,
  schema: ZodType<State>,
): PersistedStore<State> {
  return create<State>()(
    persist(() => schema.parse({}), {
      name,
      storage: createJSONStorage<State>(() => storage),
      skipHydration: true,
      merge: (storedState) => schema.parse(storedState ?? {}),
    }),
  );
}
