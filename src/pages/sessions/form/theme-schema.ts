import { z } from "zod";
import { addThemes, findThemesError } from "@/domain/sessions/themes";
import { i18n } from "@/lib/i18n/i18n";
import { formatThemesError } from "./session-schema";

export type ThemeFormValues = { text: string };

/** Validates `text` as an addition to `themes`. */
export const buildThemeSchema = (themes: string[]): z.ZodType<ThemeFormValues, ThemeFormValues> =>
  z.object({
    text: z
      .string()
      .trim()
      .min(1, i18n.t("sessions.themes.errors.empty"))
      .superRefine((text, context) => {
        const error = findThemesError(addThemes(themes, text));
        if (error !== null) {
          context.addIssue({ code: "custom", message: formatThemesError(error) });
        }
      }),
  });
