import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSurfaceStyle } from "@/theme/surface-style";

export const Card = ({ style, ...viewProps }: ViewProps): ReactElement => {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { ...getSurfaceStyle(colors), padding: SPACING.lg, gap: SPACING.sm },
  });
