import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ThemeUsage } from "@/domain/insights/insights";
import { formatNumber } from "@/lib/i18n/format-number";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Text } from "@/shared/ui/text/Text";
import { InsightCard } from "../insight-card/InsightCard";

export const ThemesCard = ({ usages }: { usages: ThemeUsage[] }): ReactElement => {
  const { t } = useTranslation();
  const [topUsage] = usages;

  if (topUsage === undefined) {
    return (
      <InsightCard topic={t("insights.themes.topic")} finding={t("insights.themes.emptyFinding")}>
        <Text variant="caption" color="textSecondary">
          {t("insights.themes.emptyMessage")}
        </Text>
      </InsightCard>
    );
  }
  return (
    <InsightCard
      topic={t("insights.themes.topic")}
      finding={t("insights.themes.finding", {
        count: topUsage.sessionCount,
        theme: topUsage.theme,
      })}
    >
      <ChipGroup>
        {usages.map(({ theme, sessionCount }) => (
          <Chip
            key={theme}
            label={theme}
            detail={formatNumber(sessionCount)}
            accessibilityLabel={t("insights.themes.usage", { theme, count: sessionCount })}
            onPress={() => router.navigate({ pathname: "/sessions", params: { theme } })}
          />
        ))}
      </ChipGroup>
    </InsightCard>
  );
};
