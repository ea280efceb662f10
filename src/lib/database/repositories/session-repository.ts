import { and, eq } from "drizzle-orm";
import type { Session } from "@/domain/records/session";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { sessions } from "@/lib/database/schema/sessions";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";
import { deleteCompletion, saveCompletion } from "./completion-repository";

const isLive = eq(sessions.deleted, false);

export const findSession = async (db: Database, sessionId: string): Promise<Session | null> => {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), isLive));
  return session ?? null;
};

export const insertSession = async (db: Database, session: NewRecord<Session>): Promise<void> => {
  await db.insert(sessions).values({ ...session, ...buildInsertSyncFields() });
  await saveCompletion(db, session);
};

export const updateSession = async (
  db: Database,
  sessionId: string,
  patch: RecordPatch<Session>,
): Promise<void> => {
  const [session] = await db
    .update(sessions)
    // The latest edit wins, also over a delete that arrived while the form was open.
    .set({ ...patch, deleted: false, ...buildUpdateSyncFields(sessions) })
    .where(eq(sessions.id, sessionId))
    .returning();
  if (session === undefined) {
    throw new Error(`sessionId ${sessionId} does not exist`);
  }
  await saveCompletion(db, session);
};

export const deleteSession = async (db: Database, sessionId: string): Promise<void> => {
  await db
    .update(sessions)
    .set({ deleted: true, ...buildUpdateSyncFields(sessions) })
    .where(eq(sessions.id, sessionId));
  await deleteCompletion(db, sessionId);
};
