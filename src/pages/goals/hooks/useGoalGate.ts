import { isGoalOngoing } from "@/domain/goals/goal-progress";
import { useAccount } from "@/lib/account/AccountContext";
import { listGoals } from "@/lib/database/repositories/goal-repository";
import { usePremiumGate } from "@/shared/hooks/usePremiumGate";
import { useToday } from "@/shared/hooks/useToday";

/** Returns a check that resolves to whether one more goal may be ongoing, after any paywall. */
export const useGoalGate = (): (() => Promise<boolean>) => {
  const { store } = useAccount();
  const { requireCapacity } = usePremiumGate();
  const today = useToday();

  return async () => {
    const goals = await store.read(listGoals);
    const ongoingCount = goals.filter((goal) => isGoalOngoing(goal, today)).length;
    return (await requireCapacity("activeGoals", ongoingCount)) > 0;
  };
};
