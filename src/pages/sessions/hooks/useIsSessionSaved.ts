import { findSession } from "@/lib/database/repositories/session-repository";
import { sessions } from "@/lib/database/schema/sessions";
import { useLocalQuery } from "@/lib/queries/local-query";

export const useIsSessionSaved = (sessionId: string): boolean => {
  const query = useLocalQuery({
    queryKey: ["isSessionSaved", sessionId],
    tables: [sessions],
    read: async (db) => (await findSession(db, sessionId)) !== null,
  });
  return query.data ?? false;
};
