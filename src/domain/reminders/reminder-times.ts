import { addSeconds } from "date-fns/addSeconds";
import { secondsInHour } from "date-fns/constants";
import { parseISO } from "date-fns/parseISO";
import range from "lodash/range";
import type { SessionDraft } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { getTimerState } from "@/domain/sessions/timer";
import { getLocalDate, shiftDate } from "@/domain/time/local-date";

// A repeating notification cannot skip a day, so each day has its own; iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 60;
const LONG_SESSION_SECONDS = 3 * secondsInHour;

/** Returns the coming instants of `reminderTime` ("HH:mm"), except on `sessionDates`. */
export const listDailyReminderTimes = (
  reminderTime: string,
  sessionDates: LocalDate[],
  now: Date,
): Date[] => {
  const skippedDates = new Set(sessionDates);
  return range(SCHEDULED_DAY_COUNT)
    .map((dayOffset) => shiftDate(getLocalDate(now), dayOffset))
    .filter((date) => !skippedDates.has(date))
    .map((date) => parseISO(`${date}T${reminderTime}`))
    .filter((instant) => instant > now);
};

/** Returns when the running timer will reach three hours, or null if that is not ahead. */
export const findLongSessionTime = (draft: SessionDraft, now: Date): Date | null => {
  const instant = addSeconds(draft.startedAt, draft.pausedSeconds + LONG_SESSION_SECONDS);
  return getTimerState(draft) === "running" && instant > now ? instant : null;
};
