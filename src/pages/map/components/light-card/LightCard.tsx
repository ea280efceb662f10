import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateDistanceMeters } from "@/domain/geo/geodesy";
import { calculateDaylight, findSunPosition } from "@/domain/light/daylight";
import { buildSunChart } from "@/domain/light/sun-chart";
import type { Coordinates } from "@/domain/records/spot";
import { formatTime } from "@/lib/i18n/format-date";
import { formatBearing } from "@/lib/i18n/format-distance";
import { usePosition } from "@/lib/location/usePosition";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { useCurrentMinute } from "@/shared/hooks/useCurrentMinute";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";
import { SunChart } from "../sun-chart/SunChart";

// Further than this from the user, a place may be in another time zone than their phone.
const SAME_TIME_ZONE_RADIUS_METERS = 50_000;

const EVENT_COLUMNS = [
  { name: "sunrise", align: undefined },
  { name: "goldenHourStart", align: "center" },
  { name: "sunset", align: "right" },
] as const;

export const LightCard = ({ coordinates }: { coordinates: Coordinates }): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const now = useCurrentMinute();
  const { position } = usePosition();
  const daylight = calculateDaylight(coordinates, now);
  const sun = findSunPosition(coordinates, now);
  const chart = buildSunChart(coordinates, daylight, now);
  const isNearUser =
    position !== null &&
    calculateDistanceMeters(position, coordinates) <= SAME_TIME_ZONE_RADIUS_METERS;
  const columns = EVENT_COLUMNS.flatMap((column) => {
    const time = daylight[column.name];
    return time ? [{ ...column, time }] : [];
  });

  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="section">
          {t("map.light.title")}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {sun
            ? t("map.light.sunNow", {
                direction: formatBearing(sun.azimuth),
                altitude: Math.round(sun.altitude),
              })
            : t("map.light.sunDown")}
        </Text>
      </SplitRow>
      {chart && <SunChart chart={chart} />}
      {columns.length > 0 && (
        <View style={!isLargeText && styles.columns}>
          {columns.map(({ name, align, time }) => (
            <View key={name} accessible style={isLargeText ? styles.row : styles.column}>
              <Text variant="label" align={align}>
                {formatTime(time.toISOString())}
              </Text>
              <Text variant="metadata" color="textSecondary" align={align}>
                {t(`map.light.events.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {daylight.dayType !== "regular" && (
        <Text variant="caption">{t(`map.light.dayTypes.${daylight.dayType}`)}</Text>
      )}
      {columns.length > 0 && !isNearUser && (
        <Text variant="footnote" color="textSecondary">
          {t("map.light.deviceTimeZone")}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  columns: { flexDirection: "row", gap: SPACING.xs },
  column: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.md },
});
