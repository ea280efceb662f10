import { router } from "expo-router";
import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getLocalDate } from "@/domain/time/local-date";
import { usePlan } from "@/lib/billing/usePlan";
import { formatDate } from "@/lib/i18n/format-date";
import { useUserSettings } from "@/lib/settings/user-settings";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";

export const SubscriptionRow = (): ReactElement => {
  const { t } = useTranslation();
  const { premiumUntil } = useUserSettings();
  const isPremium = usePlan() === "premium";
  const date = premiumUntil && formatDate(getLocalDate(new Date(premiumUntil)), "dayMonthYear");
  const expiryKey = isPremium
    ? "profile.subscription.premiumUntil"
    : "profile.subscription.endedOn";

  return (
    <LinkRow
      icon={Gem}
      label={t("profile.subscription.title")}
      description={date ? t(expiryKey, { date }) : undefined}
      value={isPremium ? t("common.premium") : t("billing.free")}
      onPress={() => router.navigate("/paywall")}
    />
  );
};
