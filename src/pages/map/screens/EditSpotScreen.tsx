import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateSpot } from "@/lib/database/repositories/spot-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useSpotQuery } from "@/lib/spots/useSpotQuery";
import { useSpotSummariesQuery } from "@/lib/spots/useSpotSummariesQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { SpotForm } from "../components/spot-form/SpotForm";
import { SpotSkeleton } from "../components/spot-skeleton/SpotSkeleton";
import type { SpotFields } from "../form/spot-schema";

export const EditSpotScreen = ({ spotId }: { spotId: string }): ReactElement => {
  const { t } = useTranslation();
  const spotQuery = useSpotQuery(spotId);
  const { data: spots = [] } = useSpotSummariesQuery();
  const updateMutation = useLocalMutation((db, fields: SpotFields) =>
    updateSpot(db, spotId, fields),
  );

  // The mutation reports its own failure in a toast.
  const saveSpot = (fields: SpotFields): Promise<boolean> =>
    updateMutation.mutateAsync(fields).then(
      () => true,
      () => false,
    );

  return (
    <Screen>
      {!spotQuery.data && <ScreenHeader title={t("spots.detail.edit")} exitType="close" />}
      <QueryContent
        query={spotQuery}
        skeleton={
          <ScreenScroll>
            <SpotSkeleton />
          </ScreenScroll>
        }
      >
        {({ name, type, notes, lat, lng }) => (
          <SpotForm
            title={t("spots.detail.edit")}
            defaultValues={{ name, type, notes }}
            defaultPosition={{
              coordinates: { lat, lng },
              description: t("spots.editor.pinnedPosition"),
            }}
            otherSpots={spots.filter((spot) => spot.id !== spotId)}
            onSubmit={saveSpot}
          />
        )}
      </QueryContent>
    </Screen>
  );
};
