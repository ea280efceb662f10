import type { Goal } from "@/domain/records/goal";
import type { NewRecord } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { goals } from "@/lib/database/schema/goals";
import { buildInsertSyncFields } from "@/lib/database/sync-fields";

export const insertGoal = async (db: Database, goal: NewRecord<Goal>): Promise<void> => {
  await db.insert(goals).values({ ...goal, ...buildInsertSyncFields() });
};
