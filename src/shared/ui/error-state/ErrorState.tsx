import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";

type ErrorStateProps = { message: string; onRetry: () => void };

export const ErrorState = ({ message, onRetry }: ErrorStateProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<EaselIllustration icon={TriangleAlert} />}
      title={t("common.errors.title")}
      message={message}
    >
      <Button label={t("common.tryAgain")} onPress={onRetry} />
    </EmptyState>
  );
};
