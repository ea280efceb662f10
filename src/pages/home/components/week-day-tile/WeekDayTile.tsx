import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { WeekDay } from "@/domain/sessions/week-days";
import { formatDate } from "@/lib/i18n/format-date";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, RADIUS, SPACING } from "@/theme/layout.constant";

type WeekDayTileProps = { day: WeekDay; isToday: boolean };

export const WeekDayTile = ({
  day: { date, preview },
  isToday,
}: WeekDayTileProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dateLabel = formatDate(date, "weekdayDayMonth");
  const initial = (
    <Text variant="metadata" color={isToday ? "accent" : "textSecondary"} align="center">
      {formatDate(date, "weekdayInitial")}
    </Text>
  );

  if (preview === undefined) {
    return (
      <View
        accessible
        role="img"
        aria-label={t("home.dayWithoutSession", { date: dateLabel })}
        style={styles.day}
      >
        <View style={[styles.tile, isToday ? styles.emptyToday : styles.emptyDay]} />
        {initial}
      </View>
    );
  }
  const { session, photos } = preview;
  return (
    <Touchable
      aria-label={t("home.dayWithSession", { date: dateLabel, title: formatSessionTitle(session) })}
      hitSlop={SPACING.xs}
      onPress={() => router.navigate(`/sessions/${session.id}`)}
      style={styles.day}
    >
      <SessionCover session={session} coverPhoto={selectCoverPhoto(photos)} style={styles.tile} />
      {initial}
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    day: { flex: 1, gap: SPACING.xs },
    tile: { width: "100%", aspectRatio: 1, borderRadius: RADIUS.image },
    emptyDay: { backgroundColor: colors.surfaceMuted },
    emptyToday: { borderWidth: BORDER_WIDTH, borderStyle: "dashed", borderColor: colors.accent },
  });
