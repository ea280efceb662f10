import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";

type DiscardDraftButtonProps = {
  draftId: string;
  /** Defaults to navigating back. */
  onDiscarded?: () => void;
};

export const DiscardDraftButton = ({
  draftId,
  onDiscarded,
}: DiscardDraftButtonProps): ReactElement => {
  const { t } = useTranslation();
  const requestDiscard = useDiscardDraft(draftId, onDiscarded);

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={t("sessions.discard.action")}
      onPress={requestDiscard}
    />
  );
};
