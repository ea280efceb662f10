import { useMutation } from "@tanstack/react-query";
import partition from "lodash/partition";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Piece } from "@/domain/portfolio/piece";
import { buildFileName } from "@/domain/sharing/file-name";
import { usePhotoFileLoader } from "@/lib/photos/usePhotoFileLoader";
import { useServices } from "@/lib/services/ServicesContext";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";
import { FONT_ASSETS } from "@/theme/typography.constant";
import { formatPieceTitles } from "../format-piece";
import { PAGE_SIZES, type PdfDocument } from "../pdf/pdf-document";
import { renderPdfHtml } from "../pdf/render-pdf-html";

// About 200 dpi across the printed width.
const JPEG_OPTIONS = { maxEdgePx: 1500, quality: 0.8 };

type PdfSharing = {
  sharePdf: (pdfDocument: PdfDocument) => void;
  /** How many pieces have been processed, or null when no PDF is being made. */
  doneCount: number | null;
  errorMessage: string | undefined;
};

export const useSharePdf = (): PdfSharing => {
  const { t } = useTranslation();
  const { images, pdf } = useServices();
  const loadPhotoFile = usePhotoFileLoader();
  const requestConfirmation = useConfirmation();
  const [doneCount, setDoneCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** One at a time, so only one image is decoded in memory. The result lacks each one that fails. */
  const encodePieces = async (pieces: Piece[]): Promise<Map<string, string>> => {
    const jpegsByPhotoId = new Map<string, string>();
    for (const [index, piece] of pieces.entries()) {
      setDoneCount(index + 1);
      try {
        const fileUri = await loadPhotoFile(piece, "full");
        jpegsByPhotoId.set(piece.id, await images.encodeJpegBase64(fileUri, JPEG_OPTIONS));
      } catch (error) {
        console.warn(`photoId ${piece.id} could not be added to the PDF`, error);
      }
    }
    return jpegsByPhotoId;
  };

  const confirmOmission = async (
    missingPieces: Piece[],
    hasOtherPieces: boolean,
  ): Promise<boolean> => {
    if (!hasOtherPieces) {
      setErrorMessage(t("portfolio.pdf.allMissing"));
      return false;
    }
    return requestConfirmation({
      title: t("portfolio.pdf.missingTitle", { count: missingPieces.length }),
      message: t("portfolio.pdf.missingMessage", { titles: formatPieceTitles(missingPieces) }),
      confirmLabel: t("portfolio.pdf.shareRest"),
    });
  };

  const { mutate, isPending } = useMutation({
    mutationFn: async (pdfDocument: PdfDocument) => {
      setErrorMessage(undefined);
      const jpegsByPhotoId = await encodePieces(pdfDocument.pieces);
      const [pieces, missingPieces] = partition(pdfDocument.pieces, ({ id }) =>
        jpegsByPhotoId.has(id),
      );
      if (missingPieces.length > 0 && !(await confirmOmission(missingPieces, pieces.length > 0))) {
        return;
      }

      const headingFont = await pdf.readAssetBase64(FONT_ASSETS.Archivo_800ExtraBold);
      const bodyFont = await pdf.readAssetBase64(FONT_ASSETS.HankenGrotesk_400Regular);
      const html = renderPdfHtml(
        { ...pdfDocument, pieces },
        { headingFont, bodyFont, jpegsByPhotoId },
      );
      const fileName = buildFileName(
        `${pdfDocument.artist.displayName} ${pdfDocument.title}`,
        "pdf",
      );
      await pdf.sharePdf(html, PAGE_SIZES[pdfDocument.paperName], fileName);
    },
    onError: () => setErrorMessage(t("portfolio.pdf.failed")),
  });

  return { sharePdf: mutate, doneCount: isPending ? doneCount : null, errorMessage };
};
