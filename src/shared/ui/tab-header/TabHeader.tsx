import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

type TabHeaderProps = {
  overline: string;
  title: string;
  /** Outlined IconButtons at the end of the header. */
  children?: ReactNode;
};

export const TabHeader = ({ overline, title, children }: TabHeaderProps): ReactElement => (
  <View style={styles.header}>
    <View style={styles.titles}>
      <Text variant="metadata" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {overline}
      </Text>
      <Text role="heading" variant="title" numberOfLines={2}>
        {title}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
