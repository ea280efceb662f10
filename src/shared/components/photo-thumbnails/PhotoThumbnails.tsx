import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS } from "@/theme/layout.constant";

export const THUMBNAIL_SIZE = 50;
/** The space around each thumbnail that its selection ring takes. */
export const THUMBNAIL_INSET = 4;

type PhotoThumbnailsProps = {
  photos: LocalPhoto[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** One selectable thumbnail for each photo. The parent lays them out. */
export const PhotoThumbnails = ({
  photos,
  selectedIndex,
  onSelect,
}: PhotoThumbnailsProps): ReactElement[] => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      role="radio"
      aria-checked={index === selectedIndex}
      aria-label={t("photos.description", {
        number: index + 1,
        total: photos.length,
        label: t(`photos.types.${photo.photoType}`),
      })}
      onPress={() => onSelect(index)}
      style={[styles.ring, index === selectedIndex && styles.selectedRing]}
    >
      <PhotoImage photo={photo} size="thumbnail" style={styles.image} />
    </Touchable>
  ));
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    ring: {
      padding: THUMBNAIL_INSET / 2,
      borderWidth: THUMBNAIL_INSET / 2,
      borderColor: "transparent",
      borderRadius: RADIUS.image + THUMBNAIL_INSET,
    },
    selectedRing: { borderColor: colors.accent },
    image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  });
