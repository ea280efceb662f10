import type { AchievementRecords } from "@/domain/achievements/achievement-progress";
import { readAchievementRecords } from "@/lib/database/repositories/achievement-repository";
import { readDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { achievements } from "@/lib/database/schema/achievements";
import { deviceValues } from "@/lib/database/schema/device-values";
import { photos } from "@/lib/database/schema/photos";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";
import { PULL_CHECKPOINT } from "@/lib/sync/sync-values";

/** Until `isRestored`, the server may hold earned records that this device lacks. */
export const useAchievementRecordsQuery = (): LocalQuery<
  AchievementRecords & { isRestored: boolean }
> =>
  useLocalQuery({
    queryKey: ["achievementRecords"],
    tables: [achievements, photos, deviceValues],
    read: async (db) => ({
      ...(await readAchievementRecords(db)),
      isRestored: (await readDeviceValue(db, PULL_CHECKPOINT)).isRestored,
    }),
  });
