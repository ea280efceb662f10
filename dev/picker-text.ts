import { format } from "date-fns/format";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";

const TEXT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" } as const;

export const formatPickerValue = (value: Date, mode: DateTimePickerProps["mode"]): string =>
  format(value, TEXT_FORMATS[mode]);

/** Replaces the date or the time of `value` with `text`, never going below `minimumDate`. */
export const parsePickerText = (
  text: string,
  { mode, value, minimumDate }: DateTimePickerProps,
): Date => {
  const dateText = mode === "date" ? text : formatPickerValue(value, "date");
  const timeText = mode === "time" ? text : formatPickerValue(value, "time");
  const pickedDate = new Date(`${dateText}T${timeText}`);
  return minimumDate && pickedDate < minimumDate ? minimumDate : pickedDate;
};
