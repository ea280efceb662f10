import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";

export type MergeChoice = "merge" | "keepBoth" | "cancel";

type MergeDialogProps = { spotName: string; onChoose: (choice: MergeChoice) => void };

export const MergeDialog = ({ spotName, onChoose }: MergeDialogProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Dialog title={t("spots.merge.title", { name: spotName })} onClose={() => onChoose("cancel")}>
      <Text color="textSecondary">{t("spots.merge.message", { name: spotName })}</Text>
      <Button label={t("spots.merge.confirm")} onPress={() => onChoose("merge")} />
      <Button
        label={t("spots.merge.keepBoth")}
        variant="secondary"
        onPress={() => onChoose("keepBoth")}
      />
      <LinkButton label={t("common.cancel")} onPress={() => onChoose("cancel")} />
    </Dialog>
  );
};
