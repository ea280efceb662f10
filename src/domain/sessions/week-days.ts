import { daysInWeek } from "date-fns/constants";
import range from "lodash/range";
import type { LocalDate } from "@/domain/records/synced-record";
import { getSessionDate, shiftDate } from "@/domain/time/local-date";
import type { SessionPreview } from "./session-preview";

export type WeekDay = { date: LocalDate; preview: SessionPreview | undefined };

/** `previews` are newest first. A day shows its latest session with a photo, else its latest. */
export const buildWeekDays = (weekStart: LocalDate, previews: SessionPreview[]): WeekDay[] =>
  range(daysInWeek).map((dayIndex) => {
    const date = shiftDate(weekStart, dayIndex);
    const dayPreviews = previews.filter(({ session }) => getSessionDate(session) === date);
    return { date, preview: dayPreviews.find(({ photos }) => photos.length > 0) ?? dayPreviews[0] };
  });
