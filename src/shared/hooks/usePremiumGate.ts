import { router } from "expo-router";
import {
  type CountedFeature,
  getPlan,
  getRemainingCapacity,
  type Plan,
  type PremiumFeature,
} from "@/domain/premium/plan-limits";
import { useAccount } from "@/lib/account/AccountContext";
import { PREMIUM_UNTIL } from "@/lib/billing/entitlement";
import { waitForPaywallClose } from "@/lib/billing/paywall-signal";
import { readDeviceValue } from "@/lib/database/repositories/device-value-repository";

/** Each check opens the paywall when it blocks a free user, and resolves once that has closed. */
type PremiumGate = {
  /** Resolves to whether the user may use `feature`. */
  requirePremium: (feature: PremiumFeature) => Promise<boolean>;
  /** Resolves to how many items the user may add to `usedCount`; 0 blocks the action. */
  requireCapacity: (feature: CountedFeature, usedCount: number) => Promise<number>;
};

export const usePremiumGate = (): PremiumGate => {
  const { store } = useAccount();

  const readPlan = async (): Promise<Plan> =>
    getPlan(await store.read((db) => readDeviceValue(db, PREMIUM_UNTIL)), new Date());

  const offerPremium = async (feature: PremiumFeature): Promise<Plan> => {
    if ((await readPlan()) === "free") {
      router.navigate({ pathname: "/paywall", params: { feature } });
      await waitForPaywallClose();
    }
    return readPlan();
  };

  return {
    requirePremium: async (feature) => (await offerPremium(feature)) === "premium",
    requireCapacity: async (feature, usedCount) => {
      const remainingCount = getRemainingCapacity(await readPlan(), feature, usedCount);
      if (remainingCount > 0) {
        return remainingCount;
      }
      return getRemainingCapacity(await offerPremium(feature), feature, usedCount);
    },
  };
};
