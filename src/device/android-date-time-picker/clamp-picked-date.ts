import type { DateTimePickerProps } from "@/lib/services/native-view.types";

export const clampPickedDate = (
  pickedDate: Date,
  { minimumDate, maximumDate }: Pick<DateTimePickerProps, "minimumDate" | "maximumDate">,
): Date => {
  if (minimumDate && pickedDate < minimumDate) {
    return minimumDate;
  }
  return maximumDate && pickedDate > maximumDate ? maximumDate : pickedDate;
};
