import { sql } from "drizzle-orm";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";

/** Matches the undeleted photos of saved, undeleted sessions: the only ones worth transferring. */
export const isVisiblePhoto = sql`not ${photos.deleted} and exists (
  select 1 from ${sessions} where ${sessions.id} = ${photos.sessionId} and not ${sessions.deleted})`;
