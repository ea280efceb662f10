import { randomUUID } from "node:crypto";
import { asc, eq } from "drizzle-orm";
import type { Session } from "@/domain/records/session";
import { openAccountDatabase } from "@/lib/database/account-database";
import type { Database, LocalStore } from "@/lib/database/local-store";
import { sessions } from "@/lib/database/schema/sessions";
import { InMemoryDatabases } from "./fakes/InMemoryDatabases";

export const openTestStore = (): Promise<LocalStore> =>
  openAccountDatabase(new InMemoryDatabases(), randomUUID());

/** Returns every undeleted session, oldest first. */
export const listSessions = (db: Database): Promise<Session[]> =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.deleted, false))
    .orderBy(asc(sessions.startedAt), asc(sessions.id));
