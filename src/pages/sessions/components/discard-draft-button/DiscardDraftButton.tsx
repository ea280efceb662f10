import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";

export const DiscardDraftButton = ({ draftId }: { draftId: string }): ReactElement => {
  const { t } = useTranslation();
  const requestDiscard = useDiscardDraft(draftId);

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={t("sessions.discard.action")}
      onPress={requestDiscard}
    />
  );
};
