import { useTranslation } from "react-i18next";
import { deleteSession } from "@/lib/database/repositories/session-repository";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";
import { showToast } from "@/shared/ui/toast-host/toast-store";

/** Asks, with a warning about any starred photos, then deletes the session. */
export const useDeleteSession = (
  sessionId: string,
  onDeleted: () => void,
): (() => Promise<void>) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { data: photos = [] } = useSessionPhotosQuery(sessionId);
  const deleteMutation = useLocalMutation(deleteSession);

  const reportDeletion = (): void => {
    showToast({ message: t("sessions.delete.done") });
    onDeleted();
  };

  return async () => {
    const starredCount = photos.filter((photo) => photo.inPortfolio).length;
    const message = t("sessions.delete.message");
    const starredWarning = t("sessions.delete.starredWarning", { count: starredCount });
    const isConfirmed = await requestConfirmation({
      title: t("sessions.delete.title"),
      message: starredCount === 0 ? message : `${message}\n\n${starredWarning}`,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(sessionId, { onSuccess: reportDeletion });
    }
  };
};
