import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Photo } from "@/domain/records/photo";
import { deletePhoto } from "@/lib/database/repositories/photo-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

export const DeletePhotoButton = ({ photo }: { photo: Photo }): ReactElement => {
  const { t } = useTranslation();
  const confirmAction = useDestructiveAction();
  const deleteMutation = useLocalMutation(deletePhoto);

  const requestDelete = (): Promise<void> =>
    confirmAction({
      title: t("photos.delete.title"),
      message: t(photo.inPortfolio ? "photos.delete.starredMessage" : "photos.delete.message"),
      confirmLabel: t("common.delete"),
      onConfirm: () => deleteMutation.mutate(photo.id),
    });

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={t("photos.delete.label")}
      onPress={requestDelete}
    />
  );
};
