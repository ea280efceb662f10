import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatMinutes } from "@/lib/i18n/format-number";
import { SPACING } from "@/theme/layout.constant";
import { BarRow } from "../bar-row/BarRow";

type BarListProps = { bars: { label: string; minutes: number }[] };

/** Horizontal bars, scaled to the longest, which is highlighted. */
export const BarList = ({ bars }: BarListProps): ReactElement => {
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const summary = bars.map(({ label, minutes }) => `${label} ${formatMinutes(minutes)}`).join(", ");

  return (
    <View accessible role="img" aria-label={summary} style={styles.list}>
      {bars.map((bar) => (
        <BarRow key={bar.label} {...bar} maxMinutes={maxMinutes} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
