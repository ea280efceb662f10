import Minimize2 from "lucide-react-native/icons/minimize-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { LocalPhoto } from "@/domain/records/photo";
import { usePhotoUri } from "@/lib/photos/usePhotoUri";
import { useServices } from "@/lib/services/ServicesContext";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { COLORS } from "@/theme/colors.constant";
import { RADIUS, SPACING } from "@/theme/layout.constant";

/** The page of a photo that has no file on this device. */
const TRANSPARENT_PIXEL_URI =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=";

type ZoomViewerProps = {
  photos: LocalPhoto[];
  currentPhoto: LocalPhoto;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

/** The photos alone on the whole screen, with swipe and zoom. */
export const ZoomViewer = ({
  photos,
  currentPhoto,
  onIndexChange,
  onClose,
}: ZoomViewerProps): ReactElement => {
  const { t } = useTranslation();
  const { ImageViewer, files } = useServices();
  const insets = useSafeAreaInsets();
  // Starts the download, which sets filePath when it ends.
  usePhotoUri(currentPhoto, "full");

  const imageUris = photos
    .map(({ filePath, thumbnailPath }) => filePath ?? thumbnailPath)
    .map((path) => (path === null ? TRANSPARENT_PIXEL_URI : files.getFileUri(path)));

  return (
    <ImageViewer
      imageUris={imageUris}
      initialIndex={photos.indexOf(currentPhoto)}
      onIndexChange={onIndexChange}
      onLongPress={onClose}
      onClose={onClose}
      header={
        <View style={[styles.closeButton, { marginTop: insets.top + SPACING.xs }]}>
          <IconButton
            icon={Minimize2}
            accessibilityLabel={t("photos.viewer.showControls")}
            onPress={onClose}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  closeButton: {
    alignSelf: "flex-start",
    marginLeft: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.dark.photoOverlay,
  },
});
