import type { Medium } from "@/domain/records/medium";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import { getSessionDate, getYear } from "@/domain/time/local-date";

/** A photo with what its caption needs from its session. */
export type Piece = LocalPhoto & {
  session: Pick<Session, "title" | "medium" | "palette" | "startedAt" | "utcOffsetMinutes">;
  spotName: string | null;
};

/** An absent field matches every piece. */
export type PieceFilter = { collectionId?: string; medium?: Medium; year?: number };

export const getPieceYear = (piece: Piece): number => getYear(getSessionDate(piece.session));

export const filterPieces = (
  pieces: Piece[],
  { collectionId, medium, year }: PieceFilter,
): Piece[] =>
  pieces
    .filter((piece) => collectionId === undefined || piece.collectionIds.includes(collectionId))
    .filter((piece) => medium === undefined || piece.session.medium === medium)
    .filter((piece) => year === undefined || getPieceYear(piece) === year);
