import clamp from "lodash/clamp";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { PhotoLabel } from "@/shared/ui/photo-label/PhotoLabel";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { SessionPhotoViewer } from "../session-photo-viewer/SessionPhotoViewer";
import { StarButton } from "../star-button/StarButton";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

type GalleryPhotoProps = { photo: LocalPhoto; photos: LocalPhoto[] };

/** Shows `photo`, one of a session's `photos`, uncropped. A tap opens the viewer. */
export const GalleryPhoto = ({ photo, photos }: GalleryPhotoProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = photos.indexOf(photo);
  const caption = {
    number: index + 1,
    total: photos.length,
    label: t(`photos.types.${photo.photoType}`),
  };
  // The frame keeps the cover's shape, so the thumbnails below it stay still as they are tapped.
  const cover = selectCoverPhoto(photos) ?? photo;
  const aspectRatio = clamp(cover.width / cover.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  return (
    <View>
      <Touchable
        aria-label={t("photos.gallery.open", caption)}
        onPress={() => setIsViewerOpen(true)}
      >
        <PhotoImage
          photo={photo}
          size="full"
          contentFit="contain"
          style={[styles.image, { aspectRatio }]}
        />
      </Touchable>
      <View style={styles.overlay}>
        <PhotoLabel label={t("photos.gallery.caption", { ...caption, count: photos.length })} />
        <StarButton photo={photo} />
      </View>
      {isViewerOpen && (
        <SessionPhotoViewer
          photos={photos}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    image: { borderRadius: 0, backgroundColor: colors.surfaceMuted },
    overlay: {
      position: "absolute",
      top: SPACING.xs,
      bottom: SPACING.xs,
      left: SPACING.md,
      right: SPACING.md,
      pointerEvents: "box-none",
    },
  });
