import { and, eq } from "drizzle-orm";
import type { ChallengeCompletion } from "@/domain/records/challenge-completion";
import type { Session } from "@/domain/records/session";
import type { NewRecord } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { completions } from "@/lib/database/schema/completions";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

export const deleteCompletion = async (db: Database, sessionId: string): Promise<void> => {
  await db
    .update(completions)
    .set({ deleted: true, ...buildUpdateSyncFields(completions) })
    .where(and(eq(completions.id, sessionId), eq(completions.deleted, false)));
};

/** Makes the session's completion match its `challengeId`. */
export const saveCompletion = async (
  db: Database,
  { id, challengeId, endedAt }: Pick<Session, "id" | "challengeId" | "endedAt">,
): Promise<void> => {
  if (challengeId === null) {
    await deleteCompletion(db, id);
    return;
  }
  const completion: NewRecord<ChallengeCompletion> = {
    id,
    challengeId,
    sessionId: id,
    completedAt: endedAt,
  };
  await db
    .insert(completions)
    .values({ ...completion, ...buildInsertSyncFields() })
    .onConflictDoUpdate({
      target: completions.id,
      set: { ...completion, deleted: false, ...buildUpdateSyncFields(completions) },
    });
};
