import { useId } from "react";
import type { Session } from "@/domain/records/session";
import { findSession } from "@/lib/database/repositories/session-repository";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";

/** Reads the session once per mount, so a delete from another device cannot close an open form. */
export const useSessionSnapshotQuery = (sessionId: string): LocalQuery<Session | null> => {
  const mountId = useId();

  return useLocalQuery({
    queryKey: ["sessionSnapshot", sessionId, mountId],
    tables: [],
    read: (db) => findSession(db, sessionId),
  });
};
