import truncate from "lodash/truncate";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_SPOT_NAME_LENGTH } from "@/domain/records/spot";
import type { Place } from "@/lib/api/generated/types.gen";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { Text } from "@/shared/ui/text/Text";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { useCreateSpot } from "../../hooks/useCreateSpot";
import { LocationTitle } from "../location-title/LocationTitle";
import { OverviewBody } from "../overview-body/OverviewBody";
import { OverviewHeader } from "../overview-header/OverviewHeader";

type PlaceOverviewProps = { place: Place; onSaved: (spotId: string) => void; onClose: () => void };

export const PlaceOverview = ({ place, onSaved, onClose }: PlaceOverviewProps): ReactElement => {
  const { t } = useTranslation();
  const createSpot = useCreateSpot();
  const startSession = useStartSession();

  const savePlace = async (): Promise<string | null> => {
    const { id, name, type, lat, lng } = place;
    const spotName = truncate(name, { length: MAX_SPOT_NAME_LENGTH, omission: "…" });
    const spotId = await createSpot({
      name: spotName,
      type,
      lat,
      lng,
      notes: "",
      externalPlaceId: id,
    });
    if (spotId !== null) {
      playHaptic("success");
      onSaved(spotId);
    }
    return spotId;
  };

  // The spot limit must not stop the user from painting.
  const startSessionAtPlace = async (): Promise<void> => {
    const spotId = await savePlace();
    if (spotId === null) {
      showToast({ message: t("map.place.startedWithoutSpot") });
    }
    startSession({ spotId: spotId ?? undefined });
  };

  return (
    <>
      <OverviewHeader onClose={onClose}>
        <LocationTitle location={place} />
      </OverviewHeader>

      <OverviewBody
        location={place}
        action={{ label: t("map.place.save"), icon: BookmarkPlus, onPress: savePlace }}
        onStartSession={startSessionAtPlace}
      />
      <Text variant="metadata" color="textSecondary">
        {t(`map.place.credits.${place.dataSource}`)}
      </Text>
    </>
  );
};
