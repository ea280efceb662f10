import { eq } from "drizzle-orm";
import type { SessionDraft } from "@/domain/records/session";
import type { Database } from "@/lib/database/local-store";
import { sessionDrafts } from "@/lib/database/schema/sessions";

export const findDraft = async (
  db: Database,
  origin: SessionDraft["origin"],
): Promise<SessionDraft | null> => {
  const [draft] = await db.select().from(sessionDrafts).where(eq(sessionDrafts.origin, origin));
  return draft ?? null;
};

export const insertDraft = async (db: Database, draft: SessionDraft): Promise<void> => {
  await db.insert(sessionDrafts).values(draft);
};

export const updateDraft = async (
  db: Database,
  draftId: string,
  patch: Partial<Omit<SessionDraft, "id" | "origin">>,
): Promise<void> => {
  await db.update(sessionDrafts).set(patch).where(eq(sessionDrafts.id, draftId));
};

export const deleteDraft = async (db: Database, draftId: string): Promise<void> => {
  await db.delete(sessionDrafts).where(eq(sessionDrafts.id, draftId));
};
