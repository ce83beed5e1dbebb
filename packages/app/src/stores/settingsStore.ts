import { settingsSchema, type Settings } from "@pendage/shared";
import { createPersistedStore } from "./createPersistedStore";

export const useSettings = createPersistedStore("settings", settingsSchema);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
