import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";

export const NotFoundState = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<EaselIllustration icon={SearchX} />}
      title={t("common.notFound.title")}
      message={t("common.notFound.message")}
    >
      <Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
};
