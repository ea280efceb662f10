import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_INSIGHT_SESSION_COUNT } from "@/domain/insights/insights";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

export const LockedInsights = ({ sessionCount }: { sessionCount: number }): ReactElement => {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const requiredCount = MIN_INSIGHT_SESSION_COUNT;
  const progressText = t("insights.locked.progress", { sessionCount, requiredCount });

  return (
    <EmptyState
      illustration={<EaselIllustration icon={ChartNoAxesColumn} />}
      title={t("insights.locked.title", { requiredCount })}
      message={t("insights.locked.message")}
    >
      <View style={styles.progress}>
        <ProgressBar progress={sessionCount / requiredCount} accessibilityLabel={progressText} />
        <Text variant="metadata" color="textSecondary" align="center">
          {progressText}
        </Text>
      </View>
      <Button label={t("insights.locked.action")} icon={Play} isIconFilled onPress={startSession} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ progress: { width: 200, gap: SPACING.sm } });
