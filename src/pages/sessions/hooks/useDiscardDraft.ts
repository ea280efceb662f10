import { useTranslation } from "react-i18next";
import { discardDraft } from "@/lib/database/repositories/session-draft-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useConfirmation } from "@/shared/ui/overlay-provider/OverlayProvider";

type DiscardPrompt = { title: string; message: string; cancelLabel?: string };

/** Asks, then discards the draft and leaves the screen. `prompt` replaces the default wording. */
export const useDiscardDraft = (draftId: string): ((prompt?: DiscardPrompt) => Promise<void>) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const discardMutation = useLocalMutation(discardDraft);

  return async (prompt) => {
    const isConfirmed = await requestConfirmation({
      title: t("sessions.discard.title"),
      message: t("sessions.discard.message"),
      confirmLabel: t("sessions.discard.confirm"),
      isDestructive: true,
      ...prompt,
    });
    if (isConfirmed) {
      discardMutation.mutate(draftId, { onSuccess: navigateBack });
    }
  };
};
