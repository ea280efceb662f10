import { readDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { deviceValues } from "@/lib/database/schema/device-values";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";
import { PULL_CHECKPOINT } from "@/lib/sync/sync-values";

export const useIsRestoredQuery = (): LocalQuery<boolean> =>
  useLocalQuery({
    queryKey: ["isRestored"],
    tables: [deviceValues],
    read: async (db) => (await readDeviceValue(db, PULL_CHECKPOINT)).isRestored,
  });
