import compact from "lodash/compact";
import type { Piece } from "@/domain/portfolio/piece";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { i18n } from "@/lib/i18n/i18n";

const MAX_LISTED_TITLE_COUNT = 3;

export const formatPieceTitle = (piece: Piece): string =>
  piece.artworkTitle ?? formatSessionTitle(piece.session);

/** "Low tide, Blue jug, Poppies and 9 more" */
export const formatPieceTitles = (pieces: Piece[]): string => {
  const titles = pieces.slice(0, MAX_LISTED_TITLE_COUNT).map(formatPieceTitle).join(", ");
  const otherCount = pieces.length - MAX_LISTED_TITLE_COUNT;
  return otherCount > 0 ? i18n.t("portfolio.moreTitles", { titles, otherCount }) : titles;
};

const formatTechnique = ({ session, artworkSurface: surface }: Piece): string | null => {
  if (session.medium === "other") {
    return surface && i18n.t("portfolio.onSurface", { surface });
  }
  const medium = i18n.t(`common.media.${session.medium}`);
  return surface ? i18n.t("portfolio.mediumOnSurface", { medium, surface }) : medium;
};

/** "Gouache on board, 18 × 24 cm", without the parts that are unknown. */
export const formatPieceMaterials = (piece: Piece): string =>
  compact([formatTechnique(piece), piece.artworkDimensions]).join(", ");

/** "29 May at The Point", or whichever of the two parts is given. */
export const formatPieceOrigin = (date: string | null, spotName: string | null): string =>
  date && spotName ? i18n.t("portfolio.dateAtSpot", { date, spotName }) : (date ?? spotName ?? "");
