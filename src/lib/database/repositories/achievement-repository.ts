import { and, eq } from "drizzle-orm";
import type { Achievement } from "@/domain/achievements/achievement-catalogue";
import type { AchievementRecords } from "@/domain/achievements/achievement-progress";
import type { Database } from "@/lib/database/local-store";
import { achievements } from "@/lib/database/schema/achievements";
import { photos } from "@/lib/database/schema/photos";
import { buildInsertSyncFields } from "@/lib/database/sync-fields";

// The server keeps its copy on equal `updatedAt`, so with one fixed value a device that has not
// pulled an achievement yet cannot overwrite its `earnedAt`.
const ACHIEVEMENT_UPDATED_AT = "2000-01-01T00:00:00.000Z";

export const readAchievementRecords = async (db: Database): Promise<AchievementRecords> => ({
  earned: await db
    .select({ id: achievements.id, earnedAt: achievements.earnedAt })
    .from(achievements),
  starredPhotos: await db
    .select({ sessionId: photos.sessionId })
    .from(photos)
    .where(and(eq(photos.inPortfolio, true), eq(photos.deleted, false))),
});

/** Returns those of `candidates` that had no record. An existing record keeps its `earnedAt`. */
export const insertEarnedAchievements = async (
  db: Database,
  candidates: Achievement[],
): Promise<Achievement[]> => {
  const fields = {
    ...buildInsertSyncFields(),
    updatedAt: ACHIEVEMENT_UPDATED_AT,
    earnedAt: new Date().toISOString(),
  };
  const insertedRows = await db
    .insert(achievements)
    .values(candidates.map(({ id }) => ({ id, ...fields })))
    .onConflictDoNothing()
    .returning({ id: achievements.id });
  return candidates.filter(({ id }) => insertedRows.some((row) => row.id === id));
};
