import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { SpotRow } from "@/shared/components/spot-row/SpotRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { OverviewHeader } from "../overview-header/OverviewHeader";

const THUMBNAIL_SIZE = 44;

type ClusterOverviewProps = {
  spots: SpotSummary[];
  onSelect: (spotId: string) => void;
  onClose: () => void;
};

export const ClusterOverview = ({
  spots,
  onSelect,
  onClose,
}: ClusterOverviewProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <OverviewHeader onClose={onClose}>
        <Text role="heading" variant="heading">
          {t("spots.picker.title")}
        </Text>
      </OverviewHeader>
      <ListGroup>
        {spots.map((spot) => (
          <Touchable key={spot.id} onPress={() => onSelect(spot.id)}>
            <SpotRow spot={spot} position={null} thumbnailSize={THUMBNAIL_SIZE} />
          </Touchable>
        ))}
      </ListGroup>
    </>
  );
};
