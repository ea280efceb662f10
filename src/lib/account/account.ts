import once from "lodash/once";
import { AppState } from "react-native";
import { type ApiClient, createApiClient, type UnauthorizedListener } from "@/lib/api/api-client";
import type { Credentials } from "@/lib/auth/credentials";
import { deleteAccountDatabase, openAccountDatabase } from "@/lib/database/account-database";
import type { LocalStore } from "@/lib/database/local-store";
import { getAccountDirectory } from "@/lib/photos/photo-paths";
import type { Services } from "@/lib/services/services.types";
import { type SyncWorkers, startSyncWorkers } from "@/lib/sync/sync-workers";

/** Everything that exists only while a user is signed in. */
export type Account = Credentials &
  Omit<SyncWorkers, "stopWorkers"> & {
    store: LocalStore;
    api: ApiClient;
    close: () => Promise<void>;
  };

export const openAccount = async (
  services: Services,
  credentials: Credentials,
  onUnauthorized: UnauthorizedListener,
): Promise<Account> => {
  const store = await openAccountDatabase(services.databases, credentials.user.id);
  const api = createApiClient(services, { token: credentials.token, onUnauthorized });
  const { files, connectivity } = services;
  const userId = credentials.user.id;
  const { stopWorkers, ...workers } = await startSyncWorkers({
    userId,
    store,
    api,
    files,
    connectivity,
  });

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      void workers.syncEngine.syncNow();
    }
  });

  const close = once(async (): Promise<void> => {
    appStateSubscription.remove();
    await stopWorkers();
    await store.close();
  });

  return { ...credentials, ...workers, store, api, close };
};

/** Removes a closed account's database and photos from this device. */
export const eraseAccountData = async (services: Services, userId: string): Promise<void> => {
  await deleteAccountDatabase(services.databases, userId);
  await services.files.deleteDirectory(getAccountDirectory(userId));
};
