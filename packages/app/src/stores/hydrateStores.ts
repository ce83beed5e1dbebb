import { useBackupStatus } from "./backupStatusStore";
import { useCompassPreferences } from "./compassPreferencesStore";
import { useMapCameras } from "./mapCameras";
import { useMapPreferences } from "./mapPreferences";
import { useSettings } from "./settingsStore";

const PERSISTED_STORES = [
  useSettings,
  useCompassPreferences,
  useMapPreferences,
  useMapCameras,
  useBackupStatus,
];

/** Loads every persisted store, so that the first screen already shows the stored values. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
