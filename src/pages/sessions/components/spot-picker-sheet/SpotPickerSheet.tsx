import Check from "lucide-react-native/icons/check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { sortSpots } from "@/domain/spots/spot-summary";
import { usePosition } from "@/lib/location/usePosition";
import { useSpotSummariesQuery } from "@/lib/spots/useSpotSummariesQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { SpotRow } from "@/shared/components/spot-row/SpotRow";
import { useAddSpot } from "@/shared/hooks/useAddSpot";
import { Icon } from "@/shared/ui/icon/Icon";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { Touchable } from "@/shared/ui/touchable/Touchable";

const PAGE_SIZE = 20;
const THUMBNAIL_SIZE = 44;

type SpotPickerSheetProps = {
  selectedSpotId: string | null;
  onSelect: (spotId: string | null) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
};

export const SpotPickerSheet = ({
  selectedSpotId,
  onSelect,
  onClose,
}: SpotPickerSheetProps): ReactElement | null => {
  const { t } = useTranslation();
  const spotsQuery = useSpotSummariesQuery();
  const { status, position } = usePosition();
  const addSpot = useAddSpot();
  const [isAddingSpot, setIsAddingSpot] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasNoSpot = spotsQuery.data?.every((spot) => spot.id !== selectedSpotId) ?? false;
  const checkIcon = <Icon icon={Check} color="accent" />;

  const selectSpot = (spotId: string | null): void => {
    onSelect(spotId);
    onClose();
  };

  const selectNewSpot = async (): Promise<void> => {
    setIsAddingSpot(true);
    const spotId = await addSpot();
    if (spotId === null) {
      setIsAddingSpot(false);
    } else {
      selectSpot(spotId);
    }
  };

  // A sheet would cover the editor and the paywall.
  if (isAddingSpot) {
    return null;
  }
  return (
    <Sheet title={t("spots.picker.title")} onClose={onClose}>
      <ListGroup>
        <LinkRow
          icon={MapPinPlus}
          label={t("spots.picker.create")}
          description={t(
            status === "precise" || status === "locating"
              ? "spots.picker.atPosition"
              : "spots.picker.withPin",
          )}
          onPress={selectNewSpot}
        />
        <Touchable role="radio" aria-checked={hasNoSpot} onPress={() => selectSpot(null)}>
          <ListRow icon={MapPinOff} label={t("common.noSpot")}>
            {hasNoSpot && checkIcon}
          </ListRow>
        </Touchable>
      </ListGroup>
      <QueryContent query={spotsQuery} skeleton={<Skeleton height={THUMBNAIL_SIZE} />}>
        {(spots) =>
          spots.length > 0 && (
            <ListGroup>
              {sortSpots(spots, position)
                .slice(0, visibleCount)
                .map((spot) => (
                  <Touchable
                    key={spot.id}
                    role="radio"
                    aria-checked={spot.id === selectedSpotId}
                    onPress={() => selectSpot(spot.id)}
                  >
                    <SpotRow spot={spot} position={position} thumbnailSize={THUMBNAIL_SIZE}>
                      {spot.id === selectedSpotId && checkIcon}
                    </SpotRow>
                  </Touchable>
                ))}
              {spots.length > visibleCount && (
                <LinkButton
                  label={t("spots.picker.showMore")}
                  onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
              )}
            </ListGroup>
          )
        }
      </QueryContent>
    </Sheet>
  );
};
