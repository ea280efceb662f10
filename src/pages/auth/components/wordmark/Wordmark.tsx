import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Text } from "@/shared/ui/text/Text";
import { PIGMENTS } from "@/theme/colors.constant";
import { SPACING } from "@/theme/layout.constant";

export const Wordmark = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Svg width={36} height={36} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={8} fill={PIGMENTS.ultramarine} />
        <Path
          d="M32 9v6M25 41l-6 14M39 41l6 14M32 41v10M12 41h40"
          stroke={PIGMENTS.yellow}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect x={15} y={14} width={34} height={24} rx={1} fill={PIGMENTS.paper} />
        <Circle cx={41} cy={21} r={3.5} fill={PIGMENTS.orange} />
        <Path d="M18 35l9-13 7 9 4-4 8 8z" fill={PIGMENTS.ultramarine} />
      </Svg>
      <Text variant="heading" style={styles.name}>
        {t("auth.appName")}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  name: { textTransform: "uppercase" },
});
