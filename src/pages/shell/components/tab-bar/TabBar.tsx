import type { BottomTabBarProps } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import Images from "lucide-react-native/icons/images";
import MapIcon from "lucide-react-native/icons/map";
import Target from "lucide-react-native/icons/target";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";

const TABS = [
  { routeName: "index", labelKey: "common.tabs.home", icon: House },
  { routeName: "map", labelKey: "common.tabs.map", icon: MapIcon },
  { routeName: "portfolio", labelKey: "common.tabs.portfolio", icon: Images },
  { routeName: "challenges", labelKey: "common.tabs.challenges", icon: Target },
  { routeName: "profile", labelKey: "common.tabs.profile", icon: UserRound },
] as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? "accent" : "textSecondary";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant={isActive ? "captionLabel" : "caption"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
    label: { fontSize: 11, lineHeight: 16 },
  });
