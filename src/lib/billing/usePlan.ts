import { getPlan, type Plan } from "@/domain/premium/plan-limits";
import { useClockValue } from "@/lib/react/useClockValue";
import { useUserSettings } from "@/lib/settings/user-settings";

export const usePlan = (): Plan => {
  const { premiumUntil } = useUserSettings();
  return useClockValue((now) => getPlan(premiumUntil, now));
};
