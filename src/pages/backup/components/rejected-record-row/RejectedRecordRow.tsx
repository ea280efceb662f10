import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { NamedRejection } from "@/lib/sync/backup-details";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

export const RejectedRecordRow = ({ rejection }: { rejection: NamedRejection }): ReactElement => {
  const { t } = useTranslation();
  const { recordType, name, reason } = rejection;
  const recordName = t(`backup.recordNames.${recordType}`);

  return (
    <View accessible style={styles.row}>
      <Text variant="label" numberOfLines={2}>
        {name === null ? recordName : `${recordName} · ${name}`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("backup.rejectedMessage")}
      </Text>
      <Text variant="metadata" color="error">
        {reason}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: SPACING.md } });
