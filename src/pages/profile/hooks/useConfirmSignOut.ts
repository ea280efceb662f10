import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { countUnsyncedRecords, readUnsyncedRecords } from "@/lib/sync/unsynced-records";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";

export const useConfirmSignOut = (): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { signOut } = useAuthState();
  const requestConfirmation = useConfirmation();
  const { store } = useAccount();

  /** Resolves to null when the read fails, which must not prevent signing out. */
  const readUnsyncedCount = (): Promise<number | null> =>
    store.read(readUnsyncedRecords).then(
      (records) => countUnsyncedRecords(records).unsyncedCount,
      () => null,
    );

  const getMessage = (unsyncedCount: number | null): string => {
    switch (unsyncedCount) {
      case null:
        return t("profile.signOut.uncheckedMessage");
      case 0:
        return t("profile.signOut.backedUpMessage");
      default:
        return t("profile.signOut.unsyncedMessage", { count: unsyncedCount });
    }
  };

  return async () => {
    const unsyncedCount = await readUnsyncedCount();
    const isConfirmed = await requestConfirmation({
      title: t("profile.signOut.title"),
      message: getMessage(unsyncedCount),
      confirmLabel: t("profile.signOut.label"),
      isDestructive: unsyncedCount !== 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
};
