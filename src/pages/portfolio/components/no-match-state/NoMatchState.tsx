import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PieceFilter } from "@/domain/portfolio/piece";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { SketchesIllustration } from "@/shared/ui/sketches-illustration/SketchesIllustration";

type NoMatchStateProps = { filter: PieceFilter; onChange: (filter: PieceFilter) => void };

export const NoMatchState = ({ filter, onChange }: NoMatchStateProps): ReactElement => {
  const { t } = useTranslation();
  const { collectionId, medium, year } = filter;

  if (medium === undefined && year === undefined) {
    return (
      <EmptyState
        illustration={<SketchesIllustration />}
        title={t("portfolio.collection.emptyTitle")}
        message={t("portfolio.collection.emptyMessage")}
      >
        <Button
          label={t("portfolio.collection.choosePieces")}
          onPress={() => router.navigate(`/portfolio/collections/${collectionId}`)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<EaselIllustration icon={SearchX} />}
      title={t("portfolio.filter.noMatchTitle")}
      message={t("portfolio.filter.noMatchMessage")}
    >
      <Button
        label={t("portfolio.filter.clear")}
        variant="secondary"
        onPress={() => onChange({ collectionId })}
      />
    </EmptyState>
  );
};
