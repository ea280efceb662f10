import escapeHtml from "lodash/escape";
import type { Piece } from "@/domain/portfolio/piece";
import type { PageSize } from "@/lib/services/sharing.types";
import { COLORS } from "@/theme/colors.constant";
import { formatPieceTitle } from "../format-piece";
import {
  formatByline,
  formatCaption,
  formatPageFooter,
  PAGE_SIZES,
  type PdfDocument,
} from "./pdf-document";

// A section exactly as tall as the paper overflows by a rounding error and adds a blank page.
const PAGE_HEIGHT_FRACTION = 0.99;

/** Base64 data, because iOS cannot load a local file while it prints. */
export type PdfAssets = {
  headingFont: string;
  bodyFont: string;
  jpegsByPhotoId: Map<string, string>;
};

// Sections are sized from the page width, because iOS and Android map CSS pixels to points differently.
const renderStyles = ({ widthPt, heightPt }: PageSize, assets: PdfAssets): string => `
  @font-face { font-family: Heading; src: url(data:font/ttf;base64,${assets.headingFont}) }
  @font-face { font-family: Body; src: url(data:font/ttf;base64,${assets.bodyFont}) }
  * { margin: 0; box-sizing: border-box; font-weight: normal; overflow-wrap: anywhere }
  body { font: 11pt/1.45 Body, sans-serif; color: ${COLORS.light.textPrimary} }
  section { position: relative; display: flex; flex-direction: column; padding: 9%; aspect-ratio: ${widthPt} / ${heightPt * PAGE_HEIGHT_FRACTION} }
  section + section { break-before: page }
  figure { flex: 1; position: relative; margin-bottom: 22pt }
  p + figure { margin-top: 22pt }
  img { position: absolute; width: 100%; height: 100%; object-fit: contain }
  h1 { font: 38pt/1.1 Heading, sans-serif; margin-bottom: 6pt }
  h2 { font: 18pt/1.2 Heading, sans-serif; margin-bottom: 4pt }
  p { white-space: pre-line }
  footer { position: absolute; left: 9%; right: 9%; bottom: 2.5%; font-size: 8.5pt; text-align: right }
  h1 + p { font-size: 18pt }
  h2 + p, footer { color: ${COLORS.light.textSecondary} }`;

export const renderPdfHtml = (pdfDocument: PdfDocument, assets: PdfAssets): string => {
  const { title, artist, pieces, paperName } = pdfDocument;

  const renderFigure = (piece: Piece): string =>
    `<figure><img alt="" src="data:image/jpeg;base64,${assets.jpegsByPhotoId.get(piece.id)}"></figure>`;

  const coverPage = `<section>
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(formatByline(pdfDocument))}</p>
    ${pieces[0] ? renderFigure(pieces[0]) : ""}
    <p>${escapeHtml(artist.artistStatement)}</p>
  </section>`;

  const piecePages = pieces.map(
    (piece, index) => `<section>
      ${renderFigure(piece)}
      <h2>${escapeHtml(formatPieceTitle(piece))}</h2>
      <p>${escapeHtml(formatCaption(piece, pdfDocument))}</p>
      <footer>${escapeHtml(formatPageFooter(pdfDocument, index))}</footer>
    </section>`,
  );

  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${renderStyles(PAGE_SIZES[paperName], assets)}</style>
  </head>
  <body>${coverPage}${piecePages.join("")}</body>
</html>`;
};
