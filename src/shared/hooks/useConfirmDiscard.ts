import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";

/** Returns a function that resolves to whether the user agrees to lose their unsaved changes. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
};
