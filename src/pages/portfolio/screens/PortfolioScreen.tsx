import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { EmptyPortfolio } from "../components/empty-portfolio/EmptyPortfolio";
import { GridSkeleton } from "../components/grid-skeleton/GridSkeleton";
import { PortfolioGallery } from "../components/portfolio-gallery/PortfolioGallery";
import { useProgressivePortfolioQuery } from "../hooks/portfolio-queries";

const SKELETON_CHIP_WIDTHS = [44, 72, 112];

export const PortfolioScreen = (): ReactElement => {
  const { t } = useTranslation();
  const portfolioQuery = useProgressivePortfolioQuery();

  const skeleton = (
    <>
      <TabHeader title={t("common.tabs.portfolio")} overline={t("common.loading")} />
      <View style={styles.chips}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} />
        ))}
      </View>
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

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: SPACING.sm, padding: SCREEN_GUTTER, paddingTop: SPACING.xs },
});
