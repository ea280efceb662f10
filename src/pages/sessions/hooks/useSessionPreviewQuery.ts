import type { SessionPreview } from "@/domain/sessions/session-preview";
import {
  loadSessionPreviews,
  SESSION_PREVIEW_TABLES,
} from "@/lib/database/repositories/session-preview-repository";
import { findSession } from "@/lib/database/repositories/session-repository";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";

export const useSessionPreviewQuery = (sessionId: string): LocalQuery<SessionPreview | null> =>
  useLocalQuery({
    queryKey: ["sessionPreview", sessionId],
    tables: SESSION_PREVIEW_TABLES,
    read: async (db) => {
      const session = await findSession(db, sessionId);
      const [preview] = session === null ? [] : await loadSessionPreviews(db, [session]);
      return preview ?? null;
    },
  });
