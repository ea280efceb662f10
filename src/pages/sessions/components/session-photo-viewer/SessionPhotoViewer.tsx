import { router } from "expo-router";
import Crop from "lucide-react-native/icons/crop";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LocalPhoto, PHOTO_TYPES } from "@/domain/records/photo";
import { updatePhoto } from "@/lib/database/repositories/photo-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { PhotoViewer } from "@/shared/components/photo-viewer/PhotoViewer";
import { ViewerToolbar } from "@/shared/components/viewer-toolbar/ViewerToolbar";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { DeletePhotoPrompt } from "../delete-photo-prompt/DeletePhotoPrompt";

type SessionPhotoViewerProps = { photos: LocalPhoto[]; initialIndex: number; onClose: () => void };

/** The viewer in which a session's photos are marked, cropped and deleted. */
export const SessionPhotoViewer = (viewerProps: SessionPhotoViewerProps): ReactElement => {
  const { t } = useTranslation();
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);
  const { mutate: setPhotoType } = useLocalMutation(
    (db, { id, photoType }: Pick<LocalPhoto, "id" | "photoType">) =>
      updatePhoto(db, id, { photoType }),
  );

  const renderFooter = (photo: LocalPhoto): ReactElement => {
    if (photo.id === photoIdToDelete) {
      return <DeletePhotoPrompt photo={photo} onCancel={() => setPhotoIdToDelete(null)} />;
    }
    return (
      <ViewerToolbar
        photo={photo}
        editAction={{
          icon: Crop,
          label: t("photos.viewer.crop"),
          onPress: () => router.navigate(`/photos/${photo.id}/crop`),
        }}
      >
        <ChipGroup>
          {PHOTO_TYPES.map((photoType) => (
            <Chip
              key={photoType}
              role="radio"
              label={t(`photos.types.${photoType}`)}
              isSelected={photoType === photo.photoType}
              onPress={() => setPhotoType({ id: photo.id, photoType })}
            />
          ))}
        </ChipGroup>
      </ViewerToolbar>
    );
  };

  return (
    <PhotoViewer
      {...viewerProps}
      renderHeaderAction={(photo) => (
        <IconButton
          icon={Trash}
          accessibilityLabel={t("photos.delete.label")}
          onPress={() => setPhotoIdToDelete(photo.id)}
        />
      )}
      renderFooter={renderFooter}
    />
  );
};
