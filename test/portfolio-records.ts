import { generateNKeysBetween } from "fractional-indexing";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import { buildPhoto, buildSession } from "./builders/records";

type PieceFields = Partial<Session> & { photo?: Partial<LocalPhoto> };

/** Returns one session with one starred photo for each entry, in portfolio order. */
export const buildPortfolioRecords = (
  pieces: PieceFields[],
): { sessions: Session[]; photos: LocalPhoto[] } => {
  const orderKeys = generateNKeysBetween(null, null, pieces.length);
  const sessions = pieces.map(({ photo: _photo, ...fields }) => buildSession(fields));
  const photos = sessions.map((session, index) =>
    buildPhoto({
      sessionId: session.id,
      inPortfolio: true,
      portfolioOrder: orderKeys[index],
      ...pieces[index]?.photo,
    }),
  );
  return { sessions, photos };
};
