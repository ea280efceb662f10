import { format } from "date-fns/format";
import { clampPickedDate } from "@/device/android-date-time-picker/clamp-picked-date";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";

const TEXT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" } as const;

export const formatPickerValue = (value: Date, mode: DateTimePickerProps["mode"]): string =>
  format(value, TEXT_FORMATS[mode]);

/** Replaces the date or the time of `value` with `text`, within the limits, as a native picker does. */
export const parsePickerText = (
  text: string,
  { mode, value, minimumDate, maximumDate }: DateTimePickerProps,
): Date => {
  const dateText = mode === "date" ? text : formatPickerValue(value, "date");
  const timeText = mode === "time" ? text : formatPickerValue(value, "time");
  return clampPickedDate(new Date(`${dateText}T${timeText}`), { minimumDate, maximumDate });
};
