import type { SecretStore } from "@pendage/app/src/services/SecretStore";

/** A browser has no Keychain. Session storage survives a reload and is erased with the tab. */
export const browserSecretStore: SecretStore = {
  getSecret: async (name) => sessionStorage.getItem(name),
  setSecret: async (name, value) => sessionStorage.setItem(name, value),
  deleteSecret: async (name) => sessionStorage.removeItem(name),
};
