import { and, count, desc, eq, getTableColumns, max, ne, type SQL, sql } from "drizzle-orm";
import type { Session } from "@/domain/records/session";
import type { Spot } from "@/domain/records/spot";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import { spots } from "@/lib/database/schema/spots";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";
import { findCoverPhotos } from "./photo-repository";

const isLive = eq(spots.deleted, false);
const isLiveSession = eq(sessions.deleted, false);

export const findSpot = async (db: Database, spotId: string): Promise<Spot | null> => {
  const [spot] = await db
    .select()
    .from(spots)
    .where(and(eq(spots.id, spotId), isLive));
  return spot ?? null;
};

export const countSpots = async (db: Database): Promise<number> => {
  const [row] = await db.select({ spotCount: count() }).from(spots).where(isLive);
  return row?.spotCount ?? 0;
};

/** Returns every saved spot, newest first. */
export const listSpots = (db: Database): Promise<Spot[]> =>
  db.select().from(spots).where(isLive).orderBy(desc(spots.createdAt));

const isVisit = and(eq(sessions.spotId, spots.id), isLiveSession);

/** A subquery that walks the spot's visits from the latest, and stops at the first matching photo. */
const selectLatestVisitId = (db: Database, photoCondition?: SQL): SQL =>
  sql`${db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(photos, and(eq(photos.sessionId, sessions.id), eq(photos.deleted, false)))
    .where(and(isVisit, photoCondition))
    .orderBy(desc(sessions.startedAt))
    .limit(1)}`;

export const listSpotSummaries = async (db: Database): Promise<SpotSummary[]> => {
  const artworkVisitId = selectLatestVisitId(db, ne(photos.photoType, "scene"));
  const rows = await db
    .select({
      ...getTableColumns(spots),
      visitCount: count(sessions.id),
      lastVisitAt: max(sessions.startedAt),
      coverSessionId: sql<string | null>`coalesce(${artworkVisitId}, ${selectLatestVisitId(db)})`,
    })
    .from(spots)
    .leftJoin(sessions, isVisit)
    .where(isLive)
    .groupBy(spots.id);
  const coverPhotos = await findCoverPhotos(
    db,
    rows.flatMap((row) => row.coverSessionId ?? []),
  );
  return rows.map(({ coverSessionId, ...spot }) => ({
    ...spot,
    coverPhoto: coverSessionId === null ? null : (coverPhotos[coverSessionId] ?? null),
  }));
};

/** Returns the saved sessions at a spot, latest first. */
export const listSpotSessions = (db: Database, spotId: string): Promise<Session[]> =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.spotId, spotId), isLiveSession))
    .orderBy(desc(sessions.startedAt), desc(sessions.id));

/** Inserting the same id again changes nothing. */
export const insertSpot = async (db: Database, spot: NewRecord<Spot>): Promise<void> => {
  await db
    .insert(spots)
    .values({ ...spot, ...buildInsertSyncFields() })
    .onConflictDoNothing();
};

export const updateSpot = async (
  db: Database,
  spotId: string,
  patch: RecordPatch<Spot>,
): Promise<void> => {
  await db
    .update(spots)
    .set({ ...patch, ...buildUpdateSyncFields(spots) })
    .where(eq(spots.id, spotId));
};

export const deleteSpot = async (db: Database, spotId: string): Promise<void> => {
  await db
    .update(spots)
    .set({ deleted: true, ...buildUpdateSyncFields(spots) })
    .where(eq(spots.id, spotId));
};
