import xor from "lodash/xor";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundState } from "@/shared/components/not-found-state/NotFoundState";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { GridSkeleton } from "../components/grid-skeleton/GridSkeleton";
import { PieceChecklist } from "../components/piece-checklist/PieceChecklist";
import { useUpdatePieceMutation } from "../hooks/portfolio-mutations";
import { usePortfolioQuery } from "../hooks/portfolio-queries";

export const CollectionPiecesScreen = ({
  collectionId,
}: {
  collectionId: string;
}): ReactElement => {
  const { t } = useTranslation();
  const portfolioQuery = usePortfolioQuery();
  const { mutate: updatePiece } = useUpdatePieceMutation();
  const collection = portfolioQuery.data?.collections.find(({ id }) => id === collectionId);

  return (
    <Screen>
      <ScreenHeader title={collection?.name ?? t("portfolio.collection.chip")} exitType="close" />
      <QueryContent query={portfolioQuery} skeleton={<GridSkeleton columnCount={3} />}>
        {({ pieces }) =>
          collection === undefined ? (
            <NotFoundState />
          ) : (
            <PieceChecklist
              hint={t("portfolio.collection.hint")}
              pieces={pieces}
              isChecked={(piece) => piece.collectionIds.includes(collectionId)}
              onToggle={({ id, collectionIds }) =>
                updatePiece({ id, collectionIds: xor(collectionIds, [collectionId]) })
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
