import { and, eq, inArray } from "drizzle-orm";
import groupBy from "lodash/groupBy";
import uniq from "lodash/uniq";
import type { Session } from "@/domain/records/session";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import { spots } from "@/lib/database/schema/spots";
import { listSessionPhotos } from "./photo-repository";

export const SESSION_PREVIEW_TABLES = [sessions, photos, spots];

export const loadSessionPreviews = async (
  db: Database,
  sessionList: Session[],
): Promise<SessionPreview[]> => {
  const sessionIds = sessionList.map(({ id }) => id);
  const photosBySessionId = groupBy(await listSessionPhotos(db, sessionIds), "sessionId");
  const spotIds = uniq(sessionList.flatMap(({ spotId }) => spotId ?? []));
  const liveSpots = await db
    .select({ id: spots.id, name: spots.name })
    .from(spots)
    .where(and(inArray(spots.id, spotIds), eq(spots.deleted, false)));
  const spotNames = new Map<string | null, string>(liveSpots.map(({ id, name }) => [id, name]));

  return sessionList.map((session) => ({
    session,
    photos: photosBySessionId[session.id] ?? [],
    spotName: spotNames.get(session.spotId) ?? null,
  }));
};
