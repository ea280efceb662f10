import { startOfDay } from "date-fns/startOfDay";
import { useEffect } from "react";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { usePermission } from "@/lib/queries/usePermission";
import { useClockValue } from "@/lib/react/useClockValue";
import { buildNotificationSchedule } from "@/lib/reminders/notification-schedule";
import { useServices } from "@/lib/services/ServicesContext";
import { useProfile } from "@/lib/settings/user-settings";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";

/** Keeps the scheduled notifications in step with the reminder time, the sessions and the timer. */
export const useNotificationSchedule = (): void => {
  const { notifications } = useServices();
  const { reminderTime } = useProfile();
  const isPermitted = usePermission("notifications").status === "granted";
  const { data: history } = usePracticeHistoryQuery();
  const { data: timerDraft } = useDraftQuery("timer");
  const dayStartMs = useClockValue((now) => startOfDay(now).getTime());

  // biome-ignore lint/correctness/useExhaustiveDependencies: dayStartMs reschedules on a new day or time zone.
  useEffect(() => {
    if (!isPermitted || history === undefined || timerDraft === undefined) {
      return;
    }
    const sessionDates = history.map((entry) => entry.date);
    notifications
      .replaceSchedule(
        buildNotificationSchedule({ reminderTime, sessionDates, timerDraft }, new Date()),
      )
      .catch((error: unknown) => console.warn("scheduling notifications failed", error));
  }, [notifications, isPermitted, reminderTime, history, timerDraft, dayStartMs]);
};
