import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";

/** Both functions are for after a save or a delete, when there is nothing left to ask about. */
type DiscardGuard = {
  /** Lets the next navigation through. */
  releaseGuard: () => void;
  /** Navigates back. */
  leaveScreen: () => void;
};

/** Asks before the screen is left while `hasChanges`, by button, swipe or Android back. */
export const useDiscardGuard = (hasChanges: boolean): DiscardGuard => {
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

  const releaseGuard = (): void => {
    isReleasedRef.current = true;
  };

  const leaveScreen = (): void => {
    releaseGuard();
    navigateBack();
  };

  return { releaseGuard, leaveScreen };
};
