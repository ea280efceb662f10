import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { PREVIEW_PAGE_HEIGHT } from "../components/pdf-preview/PdfPreview";
import { PdfForm } from "../form/PdfForm";
import { usePortfolioQuery } from "../hooks/portfolio-queries";

export const PdfScreen = ({ collectionId }: { collectionId: string | null }): ReactElement => {
  const { t } = useTranslation();
  const portfolioQuery = usePortfolioQuery();

  const skeleton = (
    <ScreenScroll>
      <Skeleton width="52%" height={PREVIEW_PAGE_HEIGHT} />
      <Skeleton height={260} />
    </ScreenScroll>
  );

  return (
    <Screen>
      <ScreenHeader title={t("portfolio.pdf.title")} exitType="close" />
      <QueryContent query={portfolioQuery} skeleton={skeleton}>
        {(portfolio) => <PdfForm portfolio={portfolio} initialCollectionId={collectionId} />}
      </QueryContent>
    </Screen>
  );
};
