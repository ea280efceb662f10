import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";

export const SheetHandle = (): ReactElement => {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    handle: {
      width: 36,
      height: 4,
      alignSelf: "center",
      marginVertical: SPACING.sm,
      borderRadius: 2,
      backgroundColor: colors.outline,
      opacity: 0.5,
    },
  });
