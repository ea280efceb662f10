import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";

/**
 * Asks before the screen is left while `hasChanges`, by button, swipe or Android back. Call
 * `releaseGuard` before navigating away after a save or a delete.
 */
export const useDiscardGuard = (hasChanges: boolean): { releaseGuard: () => void } => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isReleasedRef = useRef(false);

  const confirmDiscard = (): Promise<boolean> =>
    requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    releaseGuard: () => {
      isReleasedRef.current = true;
    },
  };
};
