import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type FormTextFieldProps } from "@/shared/ui/form-text-field/FormTextField";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

export const PasswordField = <Values extends FieldValues, Output>(
  fieldProps: FormTextFieldProps<Values, Output>,
): ReactElement => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      {...fieldProps}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="textSecondary"
          accessibilityLabel={isVisible ? t("auth.password.hide") : t("auth.password.show")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
};
