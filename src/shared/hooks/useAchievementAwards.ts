import { useEffect, useRef } from "react";
import type { Achievement } from "@/domain/achievements/achievement-catalogue";
import { listDueAchievements } from "@/domain/achievements/achievement-progress";
import { useAccount } from "@/lib/account/AccountContext";
import { insertEarnedAchievements } from "@/lib/database/repositories/achievement-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { i18n } from "@/lib/i18n/i18n";
import { useAchievementRecordsQuery } from "@/lib/progress/useAchievementRecordsQuery";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { showToast } from "@/shared/ui/toast-host/toast-store";

const announceAchievements = (awarded: Achievement[]): void => {
  const titles = awarded.map(({ id }) => i18n.t(`achievements.titles.${id}`)).join(", ");
  playHaptic("success");
  showToast({ message: i18n.t("achievements.announcement", { count: awarded.length, titles }) });
};

/** Records each achievement when its threshold is reached, whichever screen caused that. */
export const useAchievementAwards = (): void => {
  const { store } = useAccount();
  const { data: history } = usePracticeHistoryQuery();
  const { data: records } = useAchievementRecordsQuery();
  const lastSessionCountRef = useRef<number>(undefined);

  useEffect(() => {
    if (history === undefined || !records?.isRestored) {
      return;
    }
    // The first check covers restored work, and a new session's badges are in its save summary.
    const shouldAnnounce = lastSessionCountRef.current === history.length;
    lastSessionCountRef.current = history.length;

    const dueAchievements = listDueAchievements(history, records);
    if (dueAchievements.length === 0) {
      return;
    }
    store
      .write((db) => insertEarnedAchievements(db, dueAchievements))
      .then((awarded) => {
        if (shouldAnnounce && awarded.length > 0) {
          announceAchievements(awarded);
        }
      })
      .catch((error) =>
        console.warn("achievement insert failed; the next change retries it", error),
      );
  }, [store, history, records]);
};
