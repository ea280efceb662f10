import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Achievement } from "@/domain/achievements/achievement-catalogue";
import { PIGMENTS } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { BADGE_COLORS, BADGE_ICONS } from "./badge-art.constant";

const HEXAGON_PATH = "M50 0l43.3 25v50L50 100 6.7 75V25z";
const INNER_HEXAGON_PATH = "M50 8l36.4 21v42L50 92 13.6 71V29z";
const ICON_SCALE = 0.42;

type AchievementBadgeProps = { achievement: Achievement; size: number; isLocked?: boolean };

export const AchievementBadge = ({
  achievement,
  size,
  isLocked = false,
}: AchievementBadgeProps): ReactElement => {
  const { colors } = useAppTheme();
  const BadgeIcon = BADGE_ICONS[achievement.id];
  const fillColor = isLocked ? colors.surfaceMuted : BADGE_COLORS[achievement.condition];
  const lineColor = isLocked ? colors.outline : PIGMENTS.white;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={HEXAGON_PATH} fill={fillColor} />
        <Path
          d={INNER_HEXAGON_PATH}
          fill="none"
          stroke={lineColor}
          strokeOpacity={0.35}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={styles.icon}>
        <BadgeIcon size={size * ICON_SCALE} color={lineColor} strokeWidth={1.8} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
