import type { SessionDraft } from "@/domain/records/session";
import { findDraft } from "@/lib/database/repositories/session-draft-repository";
import { sessionDrafts } from "@/lib/database/schema/sessions";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";

export const useDraftQuery = (origin: SessionDraft["origin"]): LocalQuery<SessionDraft | null> =>
  useLocalQuery({
    queryKey: ["sessionDraft", origin],
    tables: [sessionDrafts],
    read: (db) => findDraft(db, origin),
  });
