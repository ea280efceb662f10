import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { LocalDate } from "@/domain/records/synced-record";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { getSessionDate } from "@/domain/time/local-date";
import { formatRecentDate } from "@/lib/i18n/format-date";
import { formatMinutes } from "@/lib/i18n/format-number";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";

type SessionCardProps = { preview: SessionPreview; today: LocalDate };

export const SessionCard = ({
  preview: { session, photos },
  today,
}: SessionCardProps): ReactElement => {
  const coverPhoto = selectCoverPhoto(photos);

  return (
    <Touchable onPress={() => router.navigate(`/sessions/${session.id}`)}>
      <SessionCover session={session} coverPhoto={coverPhoto} style={styles.cover} />
      <PaletteStrip palette={coverPhoto ? session.palette : []} style={styles.palette} />
      <Text variant="captionLabel" numberOfLines={2}>
        {formatSessionTitle(session)}
      </Text>
      <View style={styles.details}>
        <Text variant="metadata" color="textSecondary">
          {formatRecentDate(getSessionDate(session), today)}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {formatMinutes(session.durationMin)}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 1 },
  palette: { height: 6, marginTop: 2, marginBottom: SPACING.xs },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
});
