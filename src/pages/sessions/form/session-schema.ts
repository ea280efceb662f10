import pick from "lodash/pick";
import { z } from "zod";
import { MEDIA } from "@/domain/records/medium";
import type { Session } from "@/domain/records/session";
import {
  MAX_SESSION_NOTES_LENGTH,
  MAX_SESSION_TITLE_LENGTH,
  MAX_THEME_COUNT,
  MAX_THEME_LENGTH,
  SESSION_SETTINGS,
} from "@/domain/records/session";
import type { SessionTimes } from "@/domain/sessions/session-times";
import { findTimesError } from "@/domain/sessions/session-times";
import type { ThemesError } from "@/domain/sessions/themes";
import { buildTextSchema } from "@/lib/forms/field-schemas";
import { i18n } from "@/lib/i18n/i18n";

export const formatThemesError = (error: ThemesError): string =>
  i18n.t(`sessions.themes.errors.${error}`, {
    maxLength: MAX_THEME_LENGTH,
    maxCount: MAX_THEME_COUNT,
  });

const timesSchema = z
  .object({
    startedAt: z.string(),
    endedAt: z.string(),
    pausedSeconds: z.number(),
    utcOffsetMinutes: z.number(),
  })
  .superRefine((times, context) => {
    const error = findTimesError(times, new Date());
    if (error !== null) {
      context.addIssue({ code: "custom", message: i18n.t(`sessions.times.errors.${error}`) });
    }
  });

export const sessionSchema = z.object({
  title: buildTextSchema(MAX_SESSION_TITLE_LENGTH),
  medium: z.enum(MEDIA),
  palette: z.array(z.string()),
  themes: z.array(z.string()),
  setting: z.enum(SESSION_SETTINGS),
  spotId: z.string().nullable(),
  times: timesSchema,
  challengeId: z.string().nullable(),
  notes: buildTextSchema(MAX_SESSION_NOTES_LENGTH),
});

export type SessionFormValues = z.infer<typeof sessionSchema>;

/** The fields of a session or a draft that the form edits. */
export type EditableFields = Pick<Session, Exclude<keyof SessionFormValues, "times">> &
  SessionTimes;

export const toFormValues = (fields: EditableFields): SessionFormValues => ({
  ...pick(fields, "medium", "palette", "themes", "setting", "spotId", "challengeId", "notes"),
  title: fields.title ?? "",
  times: pick(fields, "startedAt", "endedAt", "pausedSeconds", "utcOffsetMinutes"),
});

export const toEditableFields = ({
  title,
  times,
  ...values
}: SessionFormValues): EditableFields => ({
  ...values,
  ...times,
  title: title === "" ? null : title,
});
