import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useItemContext } from "react-native-sortables";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { useMoveActions } from "@/shared/hooks/useMoveActions";
import { PhotoLabel } from "@/shared/ui/photo-label/PhotoLabel";
import { Touchable } from "@/shared/ui/touchable/Touchable";

type PhotoTileProps = {
  photo: LocalPhoto;
  index: number;
  photoCount: number;
  label: string;
  aspectRatio: number;
  onPress: () => void;
  onMove: (toIndex: number) => void;
};

/** An item of a sortable grid. */
export const PhotoTile = ({
  photo,
  index,
  photoCount,
  label,
  aspectRatio,
  onPress,
  onMove,
}: PhotoTileProps): ReactElement => {
  const { t } = useTranslation();
  const moveActions = useMoveActions(index, photoCount, onMove);
  const { activationAnimationProgress } = useItemContext();

  const handlePress = (): void => {
    const isBeingDropped = activationAnimationProgress.get() > 0;
    if (!isBeingDropped) {
      onPress();
    }
  };

  return (
    <Touchable
      {...moveActions}
      aria-label={t("photos.description", { number: index + 1, total: photoCount, label })}
      onPress={handlePress}
    >
      <PhotoImage photo={photo} size="thumbnail" style={{ aspectRatio }} />
      <PhotoLabel label={label} />
    </Touchable>
  );
};
