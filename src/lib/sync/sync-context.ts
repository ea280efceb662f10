import type { ApiClient } from "@/lib/api/api-client";
import type { LocalStore } from "@/lib/database/local-store";
import type { Services } from "@/lib/services/services.types";

/** What the sync engine and the photo queues need from the signed-in account. */
export type SyncContext = Pick<Services, "connectivity" | "files"> & {
  userId: string;
  store: LocalStore;
  api: ApiClient;
};
