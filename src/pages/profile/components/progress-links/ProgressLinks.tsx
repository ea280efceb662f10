import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSurfaceStyle } from "@/theme/surface-style";

const LINKS = [
  { name: "insights", icon: ChartNoAxesColumn },
  { name: "goals", icon: Flag },
  { name: "achievements", icon: Award },
] as const;

export const ProgressLinks = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {LINKS.map(({ name, icon }) => (
        <Touchable key={name} onPress={() => router.navigate(`/${name}`)} style={styles.tile}>
          <Icon icon={icon} size={22} color="accent" />
          <Text variant="captionLabel" numberOfLines={1} adjustsFontSizeToFit>
            {t(`profile.links.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    tile: {
      ...getSurfaceStyle(colors),
      flexGrow: 1,
      flexBasis: 110,
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
      paddingHorizontal: 10,
    },
  });
