import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/shared/ui/banner/Banner";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SPACING } from "@/theme/layout.constant";
import { usePlansQuery } from "../../hooks/usePlansQuery";
import { PlanOption } from "../plan-option/PlanOption";

type PlanPickerProps = { selectedPlanId: string | undefined; onSelect: (planId: string) => void };

export const PlanPicker = ({ selectedPlanId, onSelect }: PlanPickerProps): ReactElement => {
  const { t } = useTranslation();
  const { data: plans, isError, refetch } = usePlansQuery();

  if (isError) {
    return (
      <Banner
        icon={Store}
        tone="error"
        title={t("billing.plansFailed")}
        action={{ label: t("common.tryAgain"), onPress: refetch }}
      />
    );
  }
  if (plans === undefined) {
    return <Skeleton height={88} />;
  }
  if (plans.length === 0) {
    return (
      <Banner
        icon={Store}
        tone="accent"
        title={t("billing.noPlans.title")}
        message={t("billing.noPlans.message")}
      />
    );
  }

  const monthlyPlan = plans.find((plan) => plan.period === "month");
  return (
    <View role="radiogroup" style={styles.row}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          monthlyPlan={monthlyPlan}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
