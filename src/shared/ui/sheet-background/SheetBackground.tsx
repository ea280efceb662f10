import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS } from "@/theme/layout.constant";

export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.background,
      pointerEvents: "none",
    },
  });
