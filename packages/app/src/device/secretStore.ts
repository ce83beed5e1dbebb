import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "../services/SecretStore";

/** Android encrypts with AES-256-GCM under a Keystore key; iOS uses the Keychain. */
export function createDeviceSecretStore(): SecretStore {
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getSecret: (name) => SecureStore.getItemAsync(name, options),
    setSecret: (name, value) => SecureStore.setItemAsync(name, value, options),
    deleteSecret: (name) => SecureStore.deleteItemAsync(name, options),
  };
}
