import { useTranslation } from "react-i18next";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { useBackupStatus } from "@/lib/sync/useBackupStatus";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";

export const useConfirmSignOut = (): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { signOut } = useAuthState();
  const requestConfirmation = useConfirmation();
  const unsyncedCount = useBackupStatus()?.unsyncedCount ?? 0;

  return async () => {
    const hasUnsyncedWork = unsyncedCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t("profile.signOut.title"),
      message: hasUnsyncedWork
        ? t("profile.signOut.unsyncedMessage", { count: unsyncedCount })
        : t("profile.signOut.backedUpMessage"),
      confirmLabel: t("profile.signOut.label"),
      isDestructive: hasUnsyncedWork,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
};
