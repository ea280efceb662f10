import { and, asc, count, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import omit from "lodash/omit";
import { calculateMovedKeys, type ItemMove } from "@/domain/ordering/order-keys";
import type { Piece } from "@/domain/portfolio/piece";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import { spots } from "@/lib/database/schema/spots";
import { updatePhoto } from "./photo-repository";

export const PIECE_TABLES = [photos, sessions, spots];

const NO_LIMIT = -1;

const { title, medium, palette, startedAt, utcOffsetMinutes } = getTableColumns(sessions);

const PIECE_COLUMNS = {
  ...omit(
    getTableColumns(photos),
    "isPending",
    "syncError",
    "uploadFailure",
    "uploadFailureCount",
    "nextUploadAt",
  ),
  session: { title, medium, palette, startedAt, utcOffsetMinutes },
  spotName: spots.name,
};

const isLive = and(eq(photos.deleted, false), eq(sessions.deleted, false));
const isStarred = eq(photos.inPortfolio, true);

// The return type is Drizzle's query builder, which callers extend with an order and a limit.
const selectPieces = (db: Database, condition?: SQL) =>
  db
    .select(PIECE_COLUMNS)
    .from(sessions)
    .innerJoin(photos, eq(photos.sessionId, sessions.id))
    .leftJoin(spots, and(eq(spots.id, sessions.spotId), eq(spots.deleted, false)))
    .where(and(isLive, condition));

/** Returns the starred photos in the user's order. */
export const listPortfolioPieces = (db: Database, limit = NO_LIMIT): Promise<Piece[]> =>
  selectPieces(db, isStarred).orderBy(asc(photos.portfolioOrder), asc(photos.id)).limit(limit);

export const countPortfolioPieces = async (db: Database): Promise<number> => {
  const [row] = await db
    .select({ pieceCount: count() })
    .from(photos)
    .innerJoin(sessions, eq(sessions.id, photos.sessionId))
    .where(and(isLive, isStarred));
  return row?.pieceCount ?? 0;
};

/** Returns one page of all session photos, starred or not, newest first. */
export const listCandidatePieces = (
  db: Database,
  offset: number,
  limit: number,
): Promise<Piece[]> =>
  selectPieces(db)
    .orderBy(desc(sessions.startedAt), desc(sessions.id), desc(photos.sessionOrder))
    .limit(limit)
    .offset(offset);

export const findPiece = async (db: Database, photoId: string): Promise<Piece | null> => {
  const [piece] = await selectPieces(db, eq(photos.id, photoId));
  return piece ?? null;
};

export const movePiece = async (db: Database, move: ItemMove): Promise<void> => {
  const pieces = await listPortfolioPieces(db);
  const items = pieces.flatMap(({ id, portfolioOrder }) =>
    portfolioOrder === null ? [] : { id, orderKey: portfolioOrder },
  );
  for (const { id, orderKey } of calculateMovedKeys(items, move)) {
    await updatePhoto(db, id, { portfolioOrder: orderKey });
  }
};
