import * as SecureStore from "expo-secure-store";
import type { CredentialStore } from "@/lib/services/storage.types";

const CREDENTIALS_KEY = "credentials";

// Readable when iOS prewarms the app on a locked phone, and never restored to another device.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const credentialStore: CredentialStore = {
  readCredentials: () => SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS),
  writeCredentials: (credentialsJson) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, credentialsJson, OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
};
