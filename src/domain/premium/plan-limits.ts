import type { Timestamp } from "@/domain/records/synced-record";

export type Plan = "free" | "premium";

export const UNLIMITED = Number.POSITIVE_INFINITY;

export const PLAN_LIMITS = {
  free: { photosPerSession: 3, savedSpots: 10, activeGoals: 2, insightDays: 30 },
  premium: {
    photosPerSession: 12,
    savedSpots: UNLIMITED,
    activeGoals: UNLIMITED,
    insightDays: UNLIMITED,
  },
} as const;

export const PREMIUM_FEATURES = [
  "photosPerSession",
  "savedSpots",
  "activeGoals",
  "insightDays",
  "challenges",
  "thenAndNow",
] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export type CountedFeature = Extract<
  PremiumFeature,
  "photosPerSession" | "savedSpots" | "activeGoals"
>;

export const getPlan = (premiumUntil: Timestamp | null, now: Date): Plan =>
  premiumUntil !== null && new Date(premiumUntil) > now ? "premium" : "free";

/** Returns how many more items `plan` allows; 0 when a downgrade left `usedCount` over the limit. */
export const getRemainingCapacity = (
  plan: Plan,
  feature: CountedFeature,
  usedCount: number,
): number => Math.max(0, PLAN_LIMITS[plan][feature] - usedCount);
