import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import {
  type PurchaseFailure,
  type PurchaseOutcome,
  purchasePlan,
  restorePurchase,
} from "@/lib/billing/purchase";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useServices } from "@/lib/services/ServicesContext";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { showToast } from "@/shared/ui/toast-host/toast-store";

type PurchaseFlow = {
  startPurchase: (planId: string) => void;
  startRestore: () => void;
  isPending: boolean;
  failure: PurchaseFailure | undefined;
};

export const usePurchaseFlow = (): PurchaseFlow => {
  const { t } = useTranslation();
  const account = useAccount();
  const { billing } = useServices();
  const {
    mutate,
    isPending,
    data: outcome,
  } = useMutation({
    mutationFn: (sendStoreRequest: () => Promise<PurchaseOutcome>) => sendStoreRequest(),
  });

  const closeWhenPremium = (result: PurchaseOutcome): void => {
    if (result === "premium") {
      playHaptic("success");
      showToast({ message: t("billing.welcome") });
      navigateBack();
    }
  };

  return {
    startPurchase: (planId) =>
      mutate(() => purchasePlan(account, billing, planId), { onSuccess: closeWhenPremium }),
    startRestore: () =>
      mutate(() => restorePurchase(account, billing), { onSuccess: closeWhenPremium }),
    isPending,
    failure: outcome === "premium" || outcome === "cancelled" ? undefined : outcome,
  };
};
