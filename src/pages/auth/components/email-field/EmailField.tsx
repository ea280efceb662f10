import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type FormTextFieldProps } from "@/shared/ui/form-text-field/FormTextField";

export const EmailField = <Values extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Values, Output>, "label">,
): ReactElement => {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      label={t("auth.email.label")}
      placeholder={t("auth.email.placeholder")}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
    />
  );
};
