import { getLocales } from "expo-localization";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { filterPieces } from "@/domain/portfolio/piece";
import { i18n } from "@/lib/i18n/i18n";
import { useProfile } from "@/lib/settings/user-settings";
import { Button } from "@/shared/ui/button/Button";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { type PdfChoices, PdfOptionList } from "../components/pdf-option-list/PdfOptionList";
import { PdfPreview } from "../components/pdf-preview/PdfPreview";
import type { Portfolio } from "../hooks/portfolio-queries";
import { useSharePdf } from "../hooks/useSharePdf";
import { MAX_PDF_PIECE_COUNT, type PaperName, type PdfDocument } from "../pdf/pdf-document";

const LETTER_REGION_CODES = ["US", "CA", "MX"];

const getDefaultPaperName = (): PaperName =>
  LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? "") ? "letter" : "a4";

const findPieceCountError = (pieceCount: number): string | undefined => {
  if (pieceCount === 0) {
    return i18n.t("portfolio.pdf.noPieces");
  }
  return pieceCount > MAX_PDF_PIECE_COUNT
    ? i18n.t("portfolio.pdf.tooManyPieces", { maxCount: MAX_PDF_PIECE_COUNT })
    : undefined;
};

type PdfFormProps = { portfolio: Portfolio; initialCollectionId: string | null };

export const PdfForm = ({ portfolio, initialCollectionId }: PdfFormProps): ReactElement => {
  const { t } = useTranslation();
  const artist = useProfile();
  const { sharePdf, doneCount, errorMessage } = useSharePdf();
  const [choices, setChoices] = useState<PdfChoices>({
    collectionId: initialCollectionId,
    paperName: getDefaultPaperName(),
    hasDates: true,
    hasSpotNames: false,
  });

  const collection = portfolio.collections.find(({ id }) => id === choices.collectionId);
  const pieces = filterPieces(portfolio.pieces, { collectionId: collection?.id });
  const pdfDocument: PdfDocument = {
    ...choices,
    title: collection?.name ?? t("portfolio.pdf.wholePortfolio"),
    artist,
    pieces,
  };
  const pieceCountError = findPieceCountError(pieces.length);
  const isSharing = doneCount !== null;
  const buttonLabel = isSharing
    ? t("portfolio.pdf.progress", { doneCount, total: pieces.length })
    : t("portfolio.pdf.share");

  return (
    <>
      <ScreenScroll>
        <PdfPreview pdfDocument={pdfDocument} />
        <PdfOptionList portfolio={portfolio} choices={choices} onChange={setChoices} />
        {pieceCountError === undefined && (
          <Text variant="caption" color="textSecondary">
            {t("portfolio.pdf.summary", { pageCount: pieces.length + 1 })}
          </Text>
        )}
      </ScreenScroll>
      <ScreenFooter>
        <FieldError message={pieceCountError ?? errorMessage} />
        {isSharing && (
          <ProgressBar progress={doneCount / pieces.length} accessibilityLabel={buttonLabel} />
        )}
        <Button
          label={buttonLabel}
          icon={Share}
          isLoading={isSharing}
          isDisabled={pieceCountError !== undefined}
          onPress={() => sharePdf(pdfDocument)}
        />
      </ScreenFooter>
    </>
  );
};
