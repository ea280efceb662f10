import { useTranslation } from "react-i18next";
import { deleteSession } from "@/lib/database/repositories/session-repository";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { showToast } from "@/shared/ui/toast-host/toast-store";

/** Asks, with a warning about any starred photos, then deletes the session. */
export const useDeleteSession = (
  sessionId: string,
  onDeleted: () => void,
): (() => Promise<void>) => {
  const { t } = useTranslation();
  const confirmAction = useDestructiveAction();
  const { data: photos = [] } = useSessionPhotosQuery(sessionId);
  const deleteMutation = useLocalMutation(deleteSession);

  const reportDeletion = (): void => {
    showToast({ message: t("sessions.delete.done") });
    onDeleted();
  };

  return () => {
    const starredCount = photos.filter((photo) => photo.inPortfolio).length;
    const message = t("sessions.delete.message");
    const starredWarning = t("sessions.delete.starredWarning", { count: starredCount });
    return confirmAction({
      title: t("sessions.delete.title"),
      message: starredCount === 0 ? message : `${message}\n\n${starredWarning}`,
      confirmLabel: t("common.delete"),
      onConfirm: () => deleteMutation.mutate(sessionId, { onSuccess: reportDeletion }),
    });
  };
};
