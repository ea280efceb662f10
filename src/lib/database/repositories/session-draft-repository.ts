import { eq } from "drizzle-orm";
import type { SessionDraft } from "@/domain/records/session";
import type { DraftDefaults } from "@/domain/sessions/draft";
import { getDraftDefaults, isDraftBlank } from "@/domain/sessions/draft";
import { calculateDurationMin } from "@/domain/sessions/session-times";
import type { EndedDraft } from "@/domain/sessions/timer";
import type { Database } from "@/lib/database/local-store";
import { sessionDrafts, sessions } from "@/lib/database/schema/sessions";
import { deletePhoto, listSessionPhotos } from "./photo-repository";
import { findProfile } from "./profile-repository";
import { listLatestSessions } from "./session-list-repository";
import { findSession, insertSession } from "./session-repository";

type DraftPatch = Partial<Omit<SessionDraft, "id" | "origin">>;

export const findDraft = async (
  db: Database,
  origin: SessionDraft["origin"],
): Promise<SessionDraft | null> => {
  const [draft] = await db.select().from(sessionDrafts).where(eq(sessionDrafts.origin, origin));
  return draft ?? null;
};

/** A deleted session counts, because a later edit restores it. */
export const hasDraftOrSession = async (db: Database, sessionId: string): Promise<boolean> => {
  const rows = await db
    .select({ id: sessionDrafts.id })
    .from(sessionDrafts)
    .where(eq(sessionDrafts.id, sessionId))
    .unionAll(db.select({ id: sessions.id }).from(sessions).where(eq(sessions.id, sessionId)));
  return rows.length > 0;
};

export const readDraftDefaults = async (db: Database): Promise<DraftDefaults> => {
  const [latestSession] = await listLatestSessions(db, 1);
  const profile = await findProfile(db);
  return getDraftDefaults(latestSession, profile?.media ?? []);
};

export const insertDraft = async (db: Database, draft: SessionDraft): Promise<void> => {
  await db.insert(sessionDrafts).values(draft);
};

export const updateDraft = async (
  db: Database,
  draftId: string,
  patch: DraftPatch,
): Promise<void> => {
  await db.update(sessionDrafts).set(patch).where(eq(sessionDrafts.id, draftId));
};

const deleteDraft = async (db: Database, draftId: string): Promise<void> => {
  await db.delete(sessionDrafts).where(eq(sessionDrafts.id, draftId));
};

/** Deletes the draft and its photos. */
export const discardDraft = async (db: Database, draftId: string): Promise<void> => {
  for (const photo of await listSessionPhotos(db, [draftId])) {
    await deletePhoto(db, photo.id);
  }
  await deleteDraft(db, draftId);
};

export const deletePastDraftIfBlank = async (db: Database): Promise<void> => {
  const draft = await findDraft(db, "past");
  if (draft === null || !isDraftBlank(draft)) {
    return;
  }
  const draftPhotos = await listSessionPhotos(db, [draft.id]);
  if (draftPhotos.length === 0) {
    await deleteDraft(db, draft.id);
  }
};

/** Replaces the draft with a session of the same id, which its photos carry. It is idempotent. */
export const saveDraftAsSession = async (db: Database, draft: EndedDraft): Promise<void> => {
  if ((await findSession(db, draft.id)) !== null) {
    return;
  }
  const { origin, pausedAt, ...fields } = draft;
  await insertSession(db, { ...fields, durationMin: calculateDurationMin(draft) });
  await deleteDraft(db, draft.id);
};
