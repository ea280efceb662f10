import { minutesInHour } from "date-fns/constants";
import { DEVICE_LOCALE } from "./device-locale";
import { i18n } from "./i18n";

const numberFormatter = new Intl.NumberFormat(DEVICE_LOCALE, { maximumFractionDigits: 1 });

export const formatNumber = (value: number): string => numberFormatter.format(value);

/** "85 min": the length of one session. */
export const formatMinutes = (minuteCount: number): string =>
  i18n.t("common.duration.minutes", { minutes: formatNumber(minuteCount) });

/** "9 h 40 min": a total. */
export const formatDuration = (minuteCount: number): string => {
  if (minuteCount < minutesInHour) {
    return formatMinutes(minuteCount);
  }
  const hours = formatNumber(Math.floor(minuteCount / minutesInHour));
  const minutes = minuteCount % minutesInHour;
  return minutes === 0
    ? i18n.t("common.duration.hours", { hours })
    : i18n.t("common.duration.hoursAndMinutes", { hours, minutes });
};

export const formatPrice = (price: number, currencyCode: string): string =>
  price.toLocaleString(DEVICE_LOCALE, { style: "currency", currency: currencyCode });
