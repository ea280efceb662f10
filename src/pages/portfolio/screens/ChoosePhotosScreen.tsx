import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useLogPastSession } from "@/shared/hooks/useLogPastSession";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { GridSkeleton } from "../components/grid-skeleton/GridSkeleton";
import { PieceChecklist } from "../components/piece-checklist/PieceChecklist";
import { useToggleStarMutation } from "../hooks/portfolio-mutations";
import { useCandidatePiecesQuery } from "../hooks/portfolio-queries";

export const ChoosePhotosScreen = (): ReactElement => {
  const { t } = useTranslation();
  const candidatesQuery = useCandidatePiecesQuery();
  const { mutate: toggleStar } = useToggleStarMutation();
  const logPastSession = useLogPastSession();

  return (
    <Screen>
      <ScreenHeader title={t("portfolio.picker.title")} exitType="close" />
      <QueryContent query={candidatesQuery} skeleton={<GridSkeleton columnCount={3} />}>
        {(pieces) =>
          pieces.length === 0 ? (
            <ScreenScroll>
              <EmptyState
                illustration={<EaselIllustration icon={Camera} />}
                title={t("portfolio.picker.emptyTitle")}
                message={t("portfolio.picker.emptyMessage")}
              >
                <Button label={t("portfolio.picker.emptyAction")} onPress={logPastSession} />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <PieceChecklist
              hint={t("portfolio.picker.hint")}
              pieces={pieces}
              isChecked={(piece) => piece.inPortfolio}
              onToggle={toggleStar}
              onEndReached={() => candidatesQuery.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
