import { useTranslation } from "react-i18next";
import { discardDraft } from "@/lib/database/repositories/session-draft-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { navigateBack } from "@/shared/navigation/navigate-back";

type DiscardPrompt = { title: string; message: string; cancelLabel?: string };

/** Asks, then discards the draft and leaves the screen. `prompt` replaces the default wording. */
export const useDiscardDraft = (
  draftId: string,
  leaveScreen = navigateBack,
): ((prompt?: DiscardPrompt) => Promise<void>) => {
  const { t } = useTranslation();
  const confirmAction = useDestructiveAction();
  const discardMutation = useLocalMutation(discardDraft);

  return (prompt) =>
    confirmAction({
      title: t("sessions.discard.title"),
      message: t("sessions.discard.message"),
      confirmLabel: t("sessions.discard.confirm"),
      ...prompt,
      onConfirm: () => discardMutation.mutate(draftId, { onSuccess: leaveScreen }),
    });
};
