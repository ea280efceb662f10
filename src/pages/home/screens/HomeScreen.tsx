import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "@/lib/i18n/format-date";
import { useProfile } from "@/lib/settings/user-settings";
import { useToday } from "@/shared/hooks/useToday";
import { Screen } from "@/shared/ui/screen/Screen";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";

export const HomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const today = useToday();

  return (
    <Screen>
      <TabHeader
        overline={formatDate(today, "weekdayDayMonth")}
        title={t("home.greeting", { name: displayName })}
      />
    </Screen>
  );
};
