import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { IconLabel } from "@/shared/components/icon-label/IconLabel";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";

export const SessionHeading = ({
  preview: { session, spotName },
}: {
  preview: SessionPreview;
}): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="name">
        {formatSessionTitle(session)}
      </Text>
      <View style={styles.details}>
        {spotName === null ? (
          <IconLabel
            icon={MapPinOff}
            variant="captionLabel"
            label={t("common.noSpot")}
            color="textSecondary"
          />
        ) : (
          <Touchable
            role="link"
            onPress={() => router.navigate(`/spots/${session.spotId}`)}
            style={styles.spotLink}
          >
            <Icon icon={MapPin} size={16} color="accent" />
            <Text variant="captionLabel" color="accent" style={styles.spotName}>
              {spotName}
            </Text>
          </Touchable>
        )}
        <Text variant="caption" color="textSecondary">
          {t(`common.media.${session.medium}`)} · {t(`sessions.settings.${session.setting}`)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  // The negative margin keeps the full touch target without making the line taller.
  spotLink: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  spotName: { flexShrink: 1 },
});
