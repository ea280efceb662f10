import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteSession } from "@/lib/database/repositories/session-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { useSessionPreviewQuery } from "../../hooks/useSessionPreviewQuery";

type DeleteSessionButtonProps = { sessionId: string; onDeleted: () => void };

export const DeleteSessionButton = ({
  sessionId,
  onDeleted,
}: DeleteSessionButtonProps): ReactElement => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { data: preview } = useSessionPreviewQuery(sessionId);
  const deleteMutation = useLocalMutation(deleteSession);

  const requestDelete = async (): Promise<void> => {
    const starredCount = preview?.photos.filter((photo) => photo.inPortfolio).length ?? 0;
    const message = t("sessions.delete.message");
    const starredWarning = t("sessions.delete.starredWarning", { count: starredCount });
    const isConfirmed = await requestConfirmation({
      title: t("sessions.delete.title"),
      message: starredCount === 0 ? message : `${message}\n\n${starredWarning}`,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(sessionId, {
        onSuccess: () => {
          showToast({ message: t("sessions.delete.done") });
          onDeleted();
        },
      });
    }
  };

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={t("sessions.delete.action")}
      isDisabled={preview === undefined}
      onPress={requestDelete}
    />
  );
};
