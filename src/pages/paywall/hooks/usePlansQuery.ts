import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { BillingPlan } from "@/lib/services/billing.types";
import { useServices } from "@/lib/services/ServicesContext";

export const usePlansQuery = (): UseQueryResult<BillingPlan[]> => {
  const { billing } = useServices();
  return useQuery({ queryKey: ["billingPlans"], queryFn: () => billing.getPlans() });
};
