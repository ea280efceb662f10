import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findSunPosition } from "@/domain/light/daylight";
import type { Coordinates } from "@/domain/records/spot";
import { formatBearing } from "@/lib/i18n/format-distance";
import { formatNextLight } from "@/lib/i18n/format-light";
import { useCurrentMinute } from "@/shared/hooks/useCurrentMinute";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

/** The sun's direction at `coordinates`, and the next change in the light. */
export const LightLine = ({ coordinates }: { coordinates: Coordinates }): ReactElement => {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const sun = findSunPosition(coordinates, now);
  const sunSummary = sun
    ? t("map.light.sunDirection", { direction: formatBearing(sun.azimuth) })
    : t("map.light.sunDown");

  return (
    <View style={styles.line}>
      <Icon icon={sun ? Sun : Moon} size={14} color="textSecondary" />
      <Text variant="metadata" color="textSecondary">
        {sunSummary}.
      </Text>
      <Text variant="metadata" color="textSecondary">
        {formatNextLight(coordinates, now)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.sm,
  },
});
