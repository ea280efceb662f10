import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type EmptyStateProps = {
  illustration: ReactElement;
  title: string;
  message: string;
  /** The one action that leads out of this state. */
  children?: ReactNode;
};

export const EmptyState = ({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <View aria-hidden>{illustration}</View>
    <View style={styles.text}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  text: { maxWidth: 320, gap: SPACING.sm },
});
