import type { SessionTimes } from "@/domain/sessions/session-times";
import { formatTime } from "@/lib/i18n/format-date";

/** "08:54–10:19", as the clock showed where the session took place. */
export const formatTimeRange = ({ startedAt, endedAt, utcOffsetMinutes }: SessionTimes): string =>
  `${formatTime(startedAt, utcOffsetMinutes)}–${formatTime(endedAt, utcOffsetMinutes)}`;
