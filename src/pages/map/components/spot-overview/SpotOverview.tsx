import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { Banner } from "@/shared/ui/banner/Banner";
import { Text } from "@/shared/ui/text/Text";
import { useSpotHistoryQuery } from "../../hooks/useSpotHistoryQuery";
import { LocationTitle } from "../location-title/LocationTitle";
import { OverviewBody } from "../overview-body/OverviewBody";
import { OverviewHeader } from "../overview-header/OverviewHeader";
import { SpotSkeleton } from "../spot-skeleton/SpotSkeleton";
import { SpotStats } from "../spot-stats/SpotStats";

type SpotOverviewProps = { spotId: string; isJustSaved: boolean; onClose: () => void };

export const SpotOverview = ({
  spotId,
  isJustSaved,
  onClose,
}: SpotOverviewProps): ReactElement | null => {
  const { t } = useTranslation();
  const historyQuery = useSpotHistoryQuery(spotId);
  const startSession = useStartSession();
  const isDeleted = historyQuery.data === null;

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isDeleted) {
      closeSheet();
    }
  }, [isDeleted]);

  if (isDeleted) {
    return null;
  }
  return (
    <QueryContent query={historyQuery} skeleton={<SpotSkeleton />}>
      {({ spot, visits }) => (
        <>
          <OverviewHeader onClose={onClose}>
            <LocationTitle location={spot} />
            {spot.notes !== "" && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {spot.notes}
              </Text>
            )}
          </OverviewHeader>
          {isJustSaved && visits.length === 0 ? (
            <Banner icon={Check} tone="success" title={t("map.place.saved")} />
          ) : (
            <SpotStats visits={visits} />
          )}

          <OverviewBody
            location={spot}
            action={{
              label: t("spots.detail.open"),
              icon: Images,
              onPress: () => router.navigate(`/spots/${spotId}`),
            }}
            onStartSession={() => startSession({ spotId })}
          />
        </>
      )}
    </QueryContent>
  );
};
