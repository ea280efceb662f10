import { parseISO } from "date-fns/parseISO";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { CalendarDay } from "@/domain/insights/practice-calendar";
import type { LocalPhoto } from "@/domain/records/photo";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { useToday } from "@/shared/hooks/useToday";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, RADIUS } from "@/theme/layout.constant";

type CalendarCellProps = { day: CalendarDay; coverPhoto: LocalPhoto | undefined };

export const CalendarCell = ({
  day: { date, state, session },
  coverPhoto,
}: CalendarCellProps): ReactElement => {
  const styles = useStyles(createStyles);
  const today = useToday();

  if (state === "outside") {
    return <View style={styles.cell} />;
  }
  if (state === "locked") {
    return (
      <View style={[styles.cell, styles.pastCell, styles.lockedCell]}>
        <Icon icon={Lock} size={14} color="outline" />
      </View>
    );
  }
  return (
    <View style={[styles.cell, date < today ? styles.pastCell : styles.upcomingCell]}>
      {session && <SessionCover session={session} coverPhoto={coverPhoto} style={styles.layer} />}
      {!session && date === today && <View style={[styles.layer, styles.todayOutline]} />}
      <Text
        variant="metadata"
        color={session ? "onPhotoOverlay" : "textSecondary"}
        maxFontSizeMultiplier={1.3}
        style={[styles.dayNumber, session && styles.coverDayNumber]}
      >
        {parseISO(date).getDate()}
      </Text>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cell: { flex: 1, aspectRatio: 1, borderRadius: RADIUS.image, overflow: "hidden" },
    pastCell: { backgroundColor: colors.surfaceMuted },
    upcomingCell: { backgroundColor: colors.background },
    lockedCell: { alignItems: "center", justifyContent: "center" },
    layer: { position: "absolute", inset: 0 },
    todayOutline: { borderWidth: BORDER_WIDTH, borderStyle: "dashed", borderColor: colors.accent },
    dayNumber: { alignSelf: "flex-start", paddingHorizontal: 3, fontSize: 10, lineHeight: 15 },
    coverDayNumber: { backgroundColor: colors.photoOverlay },
  });
