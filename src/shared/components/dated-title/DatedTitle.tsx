import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";

type DatedTitleProps = { title: string; dateLabel: string };

/** A row's title with its date opposite, or below when the system text is large. */
export const DatedTitle = ({ title, dateLabel }: DatedTitleProps): ReactElement => {
  const isLargeText = useIsLargeText();

  return (
    <View style={!isLargeText && styles.row}>
      <Text
        variant="label"
        numberOfLines={isLargeText ? 2 : 1}
        style={!isLargeText && styles.rowTitle}
      >
        {title}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {dateLabel}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  rowTitle: { flex: 1 },
});
