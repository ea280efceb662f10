import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import type { CredentialStore } from "@/lib/services/storage.types";

const CREDENTIALS_KEY = "credentials";

// Readable when iOS prewarms the app on a locked phone, and never restored to another device.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// The iOS keychain survives an uninstall, and this file does not. Credentials without their
// database would open onboarding, which would then overwrite the account's profile.
const installationMarker = new File(Paths.document, "installation-marker");

export const credentialStore: CredentialStore = {
  readCredentials: async () =>
    installationMarker.exists ? SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS) : null,
  writeCredentials: async (credentialsJson) => {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, credentialsJson, OPTIONS);
    installationMarker.write("");
  },
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS),
};
