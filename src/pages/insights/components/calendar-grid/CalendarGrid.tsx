import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CalendarDay } from "@/domain/insights/practice-calendar";
import { formatDate } from "@/lib/i18n/format-date";
import { Text } from "@/shared/ui/text/Text";
import { useCalendarCoversQuery } from "../../hooks/useCalendarCoversQuery";
import { CalendarCell } from "../calendar-cell/CalendarCell";

const CELL_GAP = 3;

export const CalendarGrid = ({ weeks }: { weeks: CalendarDay[][] }): ReactElement => {
  const { t } = useTranslation();
  const sessions = weeks.flat().flatMap((day) => day.session ?? []);
  const { data: coverPhotos } = useCalendarCoversQuery(sessions.map(({ id }) => id));
  const dates = sessions.map(({ date }) => formatDate(date, "dayMonth")).join(", ");

  return (
    <View
      accessible
      role="img"
      aria-label={t("insights.calendar.summary", { count: sessions.length, dates })}
      style={styles.grid}
    >
      <View style={styles.week}>
        {weeks[0]?.map(({ date }) => (
          <Text
            key={date}
            variant="metadata"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, "weekdayInitial")}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]?.date} style={styles.week}>
          {days.map((day) => (
            <CalendarCell
              key={day.date}
              day={day}
              coverPhoto={day.session && coverPhotos?.[day.session.id]}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  week: { flexDirection: "row", gap: CELL_GAP },
  weekday: { flex: 1 },
});
