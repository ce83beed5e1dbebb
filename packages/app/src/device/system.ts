import type { FileStore } from "@pendage/shared";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import type { Haptics, KeepAwake, Sharing, System } from "../services/system";

export const deviceHaptics: Haptics = {
  signalLock: () => void notificationAsync(NotificationFeedbackType.Success).catch(console.warn),
  signalSelection: () => void selectionAsync().catch(console.warn),
};

export const deviceKeepAwake: KeepAwake = {
  acquire() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  },
};

export const deviceSystem: System = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async copyText(text) {
    await setStringAsync(text);
  },
};

export function createDeviceSharing(fileStore: FileStore): Sharing {
  return { shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }) };
}
