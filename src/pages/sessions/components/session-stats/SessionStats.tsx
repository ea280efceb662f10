import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { calculateSessionXp } from "@/domain/progress/xp";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { formatMinutes } from "@/lib/i18n/format-number";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import type { Stat } from "@/shared/ui/stat-row/StatRow";
import { StatRow } from "@/shared/ui/stat-row/StatRow";
import { formatTimeRange } from "../../format-time-range";

export const SessionStats = ({
  preview: { session, spotName },
}: {
  preview: SessionPreview;
}): ReactElement => {
  const { t } = useTranslation();
  const { data: history = [] } = usePracticeHistoryQuery();
  const entry = history.find(({ id }) => id === session.id);
  const visitNumber =
    history
      .filter(({ spotId }) => spotId === session.spotId)
      .findIndex(({ id }) => id === session.id) + 1;

  const stats: Stat[] = [
    { value: formatMinutes(session.durationMin), label: formatTimeRange(session) },
  ];
  if (entry !== undefined) {
    stats.push({
      value: `+${calculateSessionXp(entry).totalXp}`,
      label: t("sessions.detail.xpEarned"),
    });
  }
  if (spotName !== null && visitNumber > 0) {
    stats.push({
      value: t("sessions.detail.visitNumber", { count: visitNumber, ordinal: true }),
      label: t("sessions.detail.visit"),
    });
  }

  return <StatRow stats={stats} />;
};
