import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { SketchesIllustration } from "@/shared/ui/sketches-illustration/SketchesIllustration";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";

export const EmptyPortfolio = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <TabHeader
        title={t("common.tabs.portfolio")}
        overline={t("portfolio.pieceCount", { count: 0 })}
      />
      <ScreenScroll>
        <EmptyState
          illustration={<SketchesIllustration />}
          title={t("portfolio.empty.title")}
          message={t("portfolio.empty.message")}
        >
          <Button
            label={t("portfolio.empty.action")}
            icon={Star}
            onPress={() => router.navigate("/portfolio/choose")}
          />
        </EmptyState>
      </ScreenScroll>
    </>
  );
};
