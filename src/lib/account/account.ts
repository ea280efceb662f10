import { type ApiClient, createApiClient } from "@/lib/api/api-client";
import type { Credentials } from "@/lib/auth/credentials";
import { deleteAccountDatabase, openAccountDatabase } from "@/lib/database/account-database";
import type { LocalStore } from "@/lib/database/local-store";
import { getAccountDirectory } from "@/lib/photos/photo-paths";
import type { Services } from "@/lib/services/services.types";

/** Everything that exists only while a user is signed in. */
export type Account = Credentials & {
  store: LocalStore;
  api: ApiClient;
  close: () => Promise<void>;
};

export const openAccount = async (
  services: Services,
  credentials: Credentials,
  onUnauthorized: () => void,
): Promise<Account> => {
  const store = await openAccountDatabase(services.databases, credentials.user.id);
  const api = createApiClient(services, { token: credentials.token, onUnauthorized });
  return { ...credentials, store, api, close: () => store.close() };
};

/** Removes a closed account's database and photos from this device. */
export const eraseAccountData = async (services: Services, userId: string): Promise<void> => {
  await deleteAccountDatabase(services.databases, userId);
  await services.files.deleteDirectory(getAccountDirectory(userId));
};
