import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { PieceForm, PREVIEW_ASPECT_RATIO } from "../form/PieceForm";
import { usePieceDetailsQuery } from "../hooks/portfolio-queries";

export const PieceDetailsScreen = ({ photoId }: { photoId: string }): ReactElement => {
  const { t } = useTranslation();
  const detailsQuery = usePieceDetailsQuery(photoId);

  const skeleton = (
    <ScreenScroll>
      <Skeleton aspectRatio={PREVIEW_ASPECT_RATIO} />
      <Skeleton height={260} />
    </ScreenScroll>
  );

  return (
    <Screen>
      <ScreenHeader title={t("portfolio.details.title")} exitType="close" />
      <QueryContent query={detailsQuery} skeleton={skeleton}>
        {(details) => <PieceForm {...details} />}
      </QueryContent>
    </Screen>
  );
};
