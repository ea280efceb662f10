import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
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
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <ListGroup>
        {LINKS.map(({ name, icon }) => (
          <LinkRow
            key={name}
            icon={icon}
            label={t(`profile.links.${name}`)}
            onPress={() => router.navigate(`/${name}`)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <View style={styles.row}>
      {LINKS.map(({ name, icon }) => (
        <Touchable
          key={name}
          onPress={() => router.navigate(`/${name}`)}
          style={[styles.tile, name === "achievements" ? styles.longestTile : styles.flexibleTile]}
        >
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
    row: { flexDirection: "row", gap: SPACING.sm },
    tile: {
      ...getSurfaceStyle(colors),
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
      paddingHorizontal: 10,
    },
    // A third of the row, or the width of its label on a narrow screen.
    longestTile: { minWidth: "32%" },
    flexibleTile: { flex: 1 },
  });
