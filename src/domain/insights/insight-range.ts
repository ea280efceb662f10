import { PLAN_LIMITS, type Plan } from "@/domain/premium/plan-limits";
import type { LocalDate } from "@/domain/records/synced-record";
import { shiftDate } from "@/domain/time/local-date";

export const INSIGHT_RANGES = ["recent", "year", "all"] as const;

export type InsightRange = (typeof INSIGHT_RANGES)[number];

export const RECENT_DAY_COUNT = PLAN_LIMITS.free.insightDays;

const YEAR_DAY_COUNT = 365;
const MIN_LOCAL_DATE = "0000-01-01";

export const getWidestRange = (plan: Plan): InsightRange => (plan === "free" ? "recent" : "all");

export const isRangeLocked = (range: InsightRange, plan: Plan): boolean =>
  plan === "free" && range !== "recent";

/** Returns the first date in `range`. `today` counts as one of its days. */
export const getRangeStart = (range: InsightRange, today: LocalDate): LocalDate => {
  switch (range) {
    case "recent":
      return shiftDate(today, 1 - RECENT_DAY_COUNT);
    case "year":
      return shiftDate(today, 1 - YEAR_DAY_COUNT);
    case "all":
      return MIN_LOCAL_DATE;
  }
};
