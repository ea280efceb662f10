import { router } from "expo-router";
import Crop from "lucide-react-native/icons/crop";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoViewer } from "@/shared/components/photo-viewer/PhotoViewer";
import { ViewerToolbar } from "@/shared/components/viewer-toolbar/ViewerToolbar";
import { DeletePhotoButton } from "../delete-photo-button/DeletePhotoButton";
import { PhotoCaption } from "../photo-caption/PhotoCaption";

type SessionPhotoViewerProps = { photos: LocalPhoto[]; initialIndex: number; onClose: () => void };

/** The viewer in which a session's photos are marked, cropped and deleted. */
export const SessionPhotoViewer = (viewerProps: SessionPhotoViewerProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <PhotoViewer
      {...viewerProps}
      renderHeaderAction={(photo) => <DeletePhotoButton photo={photo} />}
      renderFooter={(photo) => (
        <ViewerToolbar
          photo={photo}
          editAction={{
            icon: Crop,
            label: t("photos.viewer.crop"),
            onPress: () => router.navigate(`/photos/${photo.id}/crop`),
          }}
        >
          <PhotoCaption photo={photo} />
        </ViewerToolbar>
      )}
    />
  );
};
