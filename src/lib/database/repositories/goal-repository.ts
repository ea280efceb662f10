import { asc, eq } from "drizzle-orm";
import type { Goal } from "@/domain/records/goal";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { goals } from "@/lib/database/schema/goals";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

/** Returns every goal, ended and archived ones included, oldest first. */
export const listGoals = (db: Database): Promise<Goal[]> =>
  db
    .select()
    .from(goals)
    .where(eq(goals.deleted, false))
    .orderBy(asc(goals.createdAt), asc(goals.id));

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
    // The latest edit wins, also over a delete that arrived while the editor was open.
    .set({ ...patch, deleted: false, ...buildUpdateSyncFields(goals) })
    .where(eq(goals.id, goalId));
};

export const deleteGoal = async (db: Database, goalId: string): Promise<void> => {
  await db
    .update(goals)
    .set({ deleted: true, ...buildUpdateSyncFields(goals) })
    .where(eq(goals.id, goalId));
};
