import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PracticeEntry } from "@/domain/progress/practice-history";
import { calculateStreak } from "@/domain/progress/streak";
import { calculateTotalXp } from "@/domain/progress/xp";
import type { LocalDate } from "@/domain/records/synced-record";
import type { WeekDay } from "@/domain/sessions/week-days";
import { formatNumber } from "@/lib/i18n/format-number";
import { Card } from "@/shared/ui/card/Card";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { LevelProgress } from "../level-progress/LevelProgress";
import { WeekDayTile } from "../week-day-tile/WeekDayTile";

type StreakCardProps = { history: PracticeEntry[]; weekDays: WeekDay[]; today: LocalDate };

export const StreakCard = ({ history, weekDays, today }: StreakCardProps): ReactElement => {
  const { t } = useTranslation();
  const dayCount = calculateStreak(history, today);
  const hasStreak = dayCount > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View
          accessible
          role="img"
          aria-label={t("home.streakSummary", { dayCount })}
          style={styles.streak}
        >
          <Text variant="figure">{formatNumber(dayCount)}</Text>
          <View>
            <Icon
              icon={Flame}
              color={hasStreak ? "streak" : "textSecondary"}
              isFilled={hasStreak}
            />
            <Text variant="caption" color="textSecondary">
              {t("home.streakUnit")}
            </Text>
          </View>
        </View>
        <View style={styles.level}>
          <LevelProgress totalXp={calculateTotalXp(history)} />
        </View>
      </View>
      <View style={styles.week}>
        {weekDays.map((day) => (
          <WeekDayTile key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.lg },
  streak: { flexGrow: 3, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  level: { flexGrow: 1, minWidth: 120 },
  week: { flexDirection: "row", gap: SPACING.xs },
});
