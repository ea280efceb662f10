import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MediumUsage } from "@/domain/insights/insights";
import { BarList } from "../bar-list/BarList";
import { InsightCard } from "../insight-card/InsightCard";

export const MediaCard = ({ usages }: { usages: MediumUsage[] }): ReactElement => {
  const { t } = useTranslation();
  const bars = usages.map(({ medium, minutes }) => ({
    label: t(`common.media.${medium}`),
    minutes,
  }));
  const topMedium = usages[0]?.medium ?? "other";
  const finding =
    topMedium === "other"
      ? t("insights.media.otherFinding")
      : t("insights.media.finding", { medium: t(`common.media.${topMedium}`) });

  return (
    <InsightCard topic={t("insights.media.topic")} finding={finding}>
      <BarList bars={bars} />
    </InsightCard>
  );
};
