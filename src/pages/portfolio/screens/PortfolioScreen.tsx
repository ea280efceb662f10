import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { EmptyPortfolio } from "../components/empty-portfolio/EmptyPortfolio";
import { GridSkeleton } from "../components/grid-skeleton/GridSkeleton";
import { PortfolioGallery } from "../components/portfolio-gallery/PortfolioGallery";
import { usePortfolioQuery } from "../hooks/portfolio-queries";

export const PortfolioScreen = (): ReactElement => {
  const { t } = useTranslation();
  const portfolioQuery = usePortfolioQuery();

  const skeleton = (
    <>
      <TabHeader title={t("common.tabs.portfolio")} overline={t("common.loading")} />
      <GridSkeleton columnCount={2} />
    </>
  );

  return (
    <Screen>
      <QueryContent query={portfolioQuery} skeleton={skeleton}>
        {(portfolio) =>
          portfolio.pieces.length === 0 ? <EmptyPortfolio /> : <PortfolioGallery {...portfolio} />
        }
      </QueryContent>
    </Screen>
  );
};
