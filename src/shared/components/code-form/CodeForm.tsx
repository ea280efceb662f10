import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { Trans, useTranslation } from "react-i18next";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { useAuthApi } from "@/lib/auth/useAuthApi";
import { CODE_LENGTH, CodeInput } from "@/shared/components/code-input/CodeInput";
import { Button } from "@/shared/ui/button/Button";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { useCountdown } from "./hooks/useCountdown";

const RESEND_DELAY_SECONDS = 30;

type CodeFormProps = {
  /** The address to which a code has just been sent. */
  email: string;
  onSubmitCode: (code: string) => Promise<void>;
};

export const CodeForm = ({ email, onSubmitCode }: CodeFormProps): ReactElement => {
  const { t } = useTranslation();
  const authApi = useAuthApi();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { control, handleSubmit, setError, clearErrors, reset } = useForm({
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState, formState } = useController({
    control,
    name: "code",
    rules: { validate: (code) => code.length === CODE_LENGTH || t("auth.code.incomplete") },
  });

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      await onSubmitCode(code);
    } catch (error) {
      setError("code", { message: getAuthErrorMessage(error) });
    }
  });

  const changeCode = (code: string): void => {
    if (code === field.value || formState.isSubmitting) {
      return;
    }
    clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      void submitCode();
    }
  };

  const resendCode = async (): Promise<void> => {
    reset();
    restartCountdown();
    try {
      await authApi.requestCode(email);
    } catch (error) {
      setError("code", { message: getAuthErrorMessage(error) });
    }
  };

  return (
    <>
      <Text role="heading" variant="title">
        {t("auth.code.title")}
      </Text>
      <Text color="textSecondary">
        <Trans
          i18nKey="auth.code.message"
          values={{ email }}
          components={{ address: <Text variant="label" /> }}
        />
      </Text>
      <CodeInput code={field.value} onChange={changeCode} isInvalid={fieldState.invalid} />
      <FieldError message={fieldState.error?.message} />
      <Button
        label={t("common.continue")}
        isLoading={formState.isSubmitting}
        onPress={submitCode}
      />
      {remainingSeconds > 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t("auth.code.resendCountdown", { seconds: String(remainingSeconds).padStart(2, "0") })}
        </Text>
      ) : (
        <LinkButton label={t("auth.code.resend")} onPress={resendCode} />
      )}
    </>
  );
};
