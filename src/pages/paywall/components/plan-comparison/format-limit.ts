import { CHALLENGES, FREE_CHALLENGE_COUNT } from "@/domain/challenges/challenge-catalogue";
import {
  PLAN_LIMITS,
  type Plan,
  type PremiumFeature,
  UNLIMITED,
} from "@/domain/premium/plan-limits";
import { formatNumber } from "@/lib/i18n/format-number";
import { i18n } from "@/lib/i18n/i18n";

export const formatLimit = (plan: Plan, feature: PremiumFeature): string => {
  const limits = PLAN_LIMITS[plan];
  const isPremium = plan === "premium";
  switch (feature) {
    case "thenAndNow":
      return isPremium ? i18n.t("billing.limits.included") : i18n.t("billing.limits.excluded");
    case "challenges":
      return isPremium
        ? i18n.t("billing.limits.all", { total: CHALLENGES.length })
        : formatNumber(FREE_CHALLENGE_COUNT);
    case "insightDays":
      return isPremium
        ? i18n.t("billing.limits.allTime")
        : i18n.t("billing.limits.days", { dayCount: limits.insightDays });
    default:
      return limits[feature] === UNLIMITED
        ? i18n.t("billing.limits.unlimited")
        : formatNumber(limits[feature]);
  }
};
