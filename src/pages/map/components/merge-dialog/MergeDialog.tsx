import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { SpotRow } from "@/shared/components/spot-row/SpotRow";
import { Button } from "@/shared/ui/button/Button";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Text } from "@/shared/ui/text/Text";

const THUMBNAIL_SIZE = 44;

export type MergeChoice = "merge" | "keepBoth" | "cancel";

type MergeDialogProps = { spot: SpotSummary; onChoose: (choice: MergeChoice) => void };

export const MergeDialog = ({ spot, onChoose }: MergeDialogProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Dialog title={t("spots.merge.title")} onClose={() => onChoose("cancel")}>
      <ListGroup>
        <SpotRow spot={spot} position={null} thumbnailSize={THUMBNAIL_SIZE} />
      </ListGroup>
      <Text color="textSecondary">{t("spots.merge.message")}</Text>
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
