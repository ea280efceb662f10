import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import { usePremiumGate } from "./usePremiumGate";

/** Returns a check that resolves to whether the user may open `challenge`, after any paywall. */
export const useChallengeGate = (): ((challenge: Challenge) => Promise<boolean>) => {
  const { requirePremium } = usePremiumGate();
  return async (challenge) => !challenge.isPremium || requirePremium("challenges");
};
