import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { Timestamp } from "@/domain/records/synced-record";

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;
const UTC_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

/** Without OffsetTimeOriginal, which Android's picker omits, the device's time zone applies. */
export const parseCaptureTime = (exif: Record<string, unknown>): Timestamp | null => {
  const match = String(exif.DateTimeOriginal).match(EXIF_DATE_TIME_PATTERN);
  if (match === null) {
    return null;
  }
  const [, year, month, day, time] = match;
  const utcOffset = String(exif.OffsetTimeOriginal).match(UTC_OFFSET_PATTERN)?.[0] ?? "";
  const capturedAt = parseISO(`${year}-${month}-${day}T${time}${utcOffset}`);
  return isValid(capturedAt) ? capturedAt.toISOString() : null;
};
