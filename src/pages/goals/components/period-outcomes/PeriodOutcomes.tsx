import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PeriodOutcome } from "@/domain/goals/goal-progress";
import type { PeriodUnit } from "@/domain/time/period";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, RADIUS } from "@/theme/layout.constant";

type PeriodOutcomesProps = { unit: PeriodUnit; outcomes: PeriodOutcome[] };

export const PeriodOutcomes = ({ unit, outcomes }: PeriodOutcomesProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const periods = t(`goals.recentPeriods.${unit}`, { periodCount: outcomes.length });
  const achievedCount = outcomes.filter(({ result }) => result === "achieved").length;

  return (
    <View accessible role="img" aria-label={t("goals.recentSummary", { periods, achievedCount })}>
      <SplitRow>
        <Text variant="metadata" color="textSecondary">
          {periods}
        </Text>
        <View style={styles.cells}>
          {outcomes.map(({ startDate, result }) => (
            <View key={startDate} style={[styles.cell, styles[result]]} />
          ))}
        </View>
      </SplitRow>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cells: { flexDirection: "row", gap: 3 },
    cell: { width: 16, height: 16, borderRadius: RADIUS.image },
    achieved: { backgroundColor: colors.success },
    missed: { backgroundColor: colors.divider },
    open: { borderWidth: BORDER_WIDTH, borderStyle: "dashed", borderColor: colors.accent },
  });
