import type { SessionDraft } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { findLongSessionTime, listDailyReminderTimes } from "@/domain/reminders/reminder-times";
import { getLocalDate, getSessionDate } from "@/domain/time/local-date";
import { i18n } from "@/lib/i18n/i18n";
import type { LocalNotification } from "@/lib/services/notification.types";

type ScheduleInput = {
  reminderTime: string | null;
  sessionDates: LocalDate[];
  timerDraft: SessionDraft | null;
};

const buildNotification = (type: "daily" | "longSession", triggerAt: Date): LocalNotification => ({
  id: `${type}-${getLocalDate(triggerAt)}`,
  title: i18n.t(`reminders.${type}.title`),
  body: i18n.t(`reminders.${type}.body`),
  triggerAt,
});

export const buildNotificationSchedule = (
  { reminderTime, sessionDates, timerDraft }: ScheduleInput,
  now: Date,
): LocalNotification[] => {
  // A session in progress also silences its day's reminder.
  const skippedDates = timerDraft ? [...sessionDates, getSessionDate(timerDraft)] : sessionDates;
  const dailyTimes =
    reminderTime === null ? [] : listDailyReminderTimes(reminderTime, skippedDates, now);
  const longSessionTime = timerDraft && findLongSessionTime(timerDraft, now);

  const dailyReminders = dailyTimes.map((triggerAt) => buildNotification("daily", triggerAt));
  return longSessionTime
    ? [buildNotification("longSession", longSessionTime), ...dailyReminders]
    : dailyReminders;
};
