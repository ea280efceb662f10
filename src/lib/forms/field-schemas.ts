import { z } from "zod";
import { MAX_DISPLAY_NAME_LENGTH } from "@/domain/records/profile";
import { i18n } from "@/lib/i18n/i18n";

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const getTooLongMessage = (maxLength: number): string =>
  i18n.t("common.errors.tooLong", { maxLength });

/** Text without outer spaces. Longer text gets a message, so that a paste is never cut short. */
export const buildTextSchema = (maxLength: number): z.ZodString =>
  z.string().trim().max(maxLength, getTooLongMessage(maxLength));

export const displayNameSchema = buildTextSchema(MAX_DISPLAY_NAME_LENGTH).min(
  1,
  i18n.t("onboarding.name.required"),
);

export const emailSchema = buildTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email(i18n.t("auth.email.invalid")));

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, getTooLongMessage(MAX_PASSWORD_LENGTH));

export const currentPasswordSchema = passwordSchema.min(1, i18n.t("auth.password.required"));

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  i18n.t("auth.newPassword.tooShort", { minLength: MIN_PASSWORD_LENGTH }),
);
