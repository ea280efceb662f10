import compact from "lodash/compact";
import type { Piece } from "@/domain/portfolio/piece";
import type { Profile } from "@/domain/records/profile";
import { getSessionDate } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { i18n } from "@/lib/i18n/i18n";
import type { PageSize } from "@/lib/services/sharing.types";
import { formatPieceMaterials, formatPieceOrigin } from "../format-piece";

/** Every image is inlined in one HTML string; 50 of them keep that near 30 MB. */
export const MAX_PDF_PIECE_COUNT = 50;

export const PAPER_NAMES = ["a4", "letter"] as const;

export type PaperName = (typeof PAPER_NAMES)[number];

export const PAGE_SIZES: Record<PaperName, PageSize> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

export type PdfOptions = { paperName: PaperName; hasDates: boolean; hasSpotNames: boolean };

/** What the on-screen preview and the printed HTML both show. */
export type PdfDocument = PdfOptions & {
  title: string;
  artist: Pick<Profile, "displayName" | "artistStatement">;
  pieces: Piece[];
};

export const formatByline = ({ artist, pieces }: PdfDocument): string =>
  `${artist.displayName} · ${i18n.t("portfolio.pieceCount", { count: pieces.length })}`;

/** Returns the lines under a piece's title. */
export const formatCaption = (piece: Piece, { hasDates, hasSpotNames }: PdfOptions): string => {
  const date = hasDates ? formatDate(getSessionDate(piece.session), "dayMonthYear") : null;
  const origin = formatPieceOrigin(date, hasSpotNames ? piece.spotName : null);
  return compact([formatPieceMaterials(piece), origin]).join("\n");
};

/** Names the artist on every page, because a gallery may print or forward a single one. */
export const formatPageFooter = ({ artist, pieces }: PdfDocument, pieceIndex: number): string =>
  i18n.t("portfolio.pdf.footer", {
    name: artist.displayName,
    number: pieceIndex + 1,
    total: pieces.length,
  });
