import isEqual from "lodash/isEqual";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Timestamp } from "@/domain/records/synced-record";
import type { SessionTimes } from "@/domain/sessions/session-times";
import { buildTimesFromPhotos } from "@/domain/sessions/session-times";
import { getSessionDate } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import type { SessionFormApi } from "../form/useSessionForm";

/** Returns a handler that dates the session from its photos, until its times are first changed. */
export const useDateFromPhotos = (
  form: SessionFormApi,
): ((capturedAts: (Timestamp | null)[]) => void) => {
  const { t } = useTranslation();
  const [initialTimes] = useState(() => form.getValues("times"));
  const setTimes = (times: SessionTimes): void =>
    form.setValue("times", times, { shouldValidate: true });

  return (capturedAts) => {
    const times = buildTimesFromPhotos(capturedAts, new Date());
    if (times === null || !isEqual(form.getValues("times"), initialTimes)) {
      return;
    }
    setTimes(times);
    showToast({
      message: t("sessions.form.datedFromPhoto", {
        date: formatDate(getSessionDate(times), "dayMonthYear"),
      }),
      action: { label: t("common.undo"), onPress: () => setTimes(initialTimes) },
    });
  };
};
