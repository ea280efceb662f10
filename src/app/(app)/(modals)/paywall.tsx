import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PREMIUM_FEATURES } from "@/domain/premium/plan-limits";
import { PaywallScreen } from "@/pages/paywall/screens/PaywallScreen";

export default function PaywallRoute(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen blockingFeature={PREMIUM_FEATURES.find((name) => name === feature)} />;
}
