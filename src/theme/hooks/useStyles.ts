import { useMemo } from "react";
import type { Colors } from "@/theme/colors.constant";
import { useAppTheme } from "./useAppTheme";

export const useStyles = <T>(createStyles: (colors: Colors) => T): T => {
  const { colors } = useAppTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};
