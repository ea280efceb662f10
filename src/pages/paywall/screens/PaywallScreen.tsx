import Gem from "lucide-react-native/icons/gem";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { PremiumFeature } from "@/domain/premium/plan-limits";
import { signalPaywallClose } from "@/lib/billing/paywall-signal";
import { usePlan } from "@/lib/billing/usePlan";
import { formatPrice } from "@/lib/i18n/format-number";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { Banner } from "@/shared/ui/banner/Banner";
import { Button } from "@/shared/ui/button/Button";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { PaywallArt } from "../components/paywall-art/PaywallArt";
import { PlanComparison } from "../components/plan-comparison/PlanComparison";
import { PlanPicker } from "../components/plan-picker/PlanPicker";
import { usePlansQuery } from "../hooks/usePlansQuery";
import { usePurchaseFlow } from "../hooks/usePurchaseFlow";

export const PaywallScreen = ({
  blockingFeature,
}: {
  blockingFeature?: PremiumFeature;
}): ReactElement => {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const isOnline = useIsOnline();
  const isPremium = usePlan() === "premium";
  const { data: plans } = usePlansQuery();
  const { startPurchase, startRestore, isPending, failure } = usePurchaseFlow();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const selectedPlan = plans?.find(({ id }) => id === chosenPlanId) ?? plans?.[0];

  useEffect(() => signalPaywallClose, []);

  const planSection = isPremium ? (
    <Banner
      icon={Gem}
      tone="success"
      title={t("billing.active.title")}
      message={t("billing.active.message")}
    />
  ) : (
    <PlanPicker selectedPlanId={selectedPlan?.id} onSelect={setChosenPlanId} />
  );

  return (
    <Screen>
      <ScreenHeader exitType="close" />
      <ScreenScroll>
        <OfflineBanner message={t("billing.offlineMessage")} />
        <PaywallArt />
        <Text role="heading" variant="title">
          {t("billing.title")}
        </Text>
        {isShort && planSection}
        <PlanComparison blockingFeature={blockingFeature} />
        {!isShort && planSection}
      </ScreenScroll>
      {!isPremium && selectedPlan !== undefined && (
        <ScreenFooter>
          <FieldError message={failure && t(`billing.errors.${failure}`)} />
          <Text variant="footnote" color="textSecondary" align="center">
            {t(`billing.terms.${selectedPlan.period}`, {
              price: formatPrice(selectedPlan.price, selectedPlan.currencyCode),
            })}
          </Text>
          <Button
            label={t("billing.purchase")}
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={() => startPurchase(selectedPlan.id)}
          />
          <LinkButton
            label={t("billing.restore")}
            isDisabled={isPending || !isOnline}
            onPress={startRestore}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
};
