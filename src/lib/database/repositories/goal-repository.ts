import { and, asc, eq } from "drizzle-orm";
import type { Goal } from "@/domain/records/goal";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { goals } from "@/lib/database/schema/goals";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

const isLive = eq(goals.deleted, false);

/** Returns every goal, ended and archived ones included, oldest first. */
export const listGoals = (db: Database): Promise<Goal[]> =>
  db.select().from(goals).where(isLive).orderBy(asc(goals.createdAt), asc(goals.id));

export const insertGoal = async (db: Database, goal: NewRecord<Goal>): Promise<void> => {
  await db.insert(goals).values({ ...goal, ...buildInsertSyncFields() });
};

export const updateGoal = async (
  db: Database,
  goalId: string,
  patch: RecordPatch<Goal>,
): Promise<void> => {
  await db
    .update(goals)
    .set({ ...patch, ...buildUpdateSyncFields(goals) })
    .where(eq(goals.id, goalId));
};

export const deleteGoal = async (db: Database, goalId: string): Promise<void> => {
  await db
    .update(goals)
    .set({ deleted: true, ...buildUpdateSyncFields(goals) })
    .where(and(eq(goals.id, goalId), isLive));
};
