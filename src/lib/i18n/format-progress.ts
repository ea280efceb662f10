import type { Achievement } from "@/domain/achievements/achievement-catalogue";
import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import type { Goal } from "@/domain/records/goal";
import { formatMinutes } from "./format-number";
import { i18n } from "./i18n";

export const formatXpGain = (xp: number): string => i18n.t("achievements.xpGain", { xp });

export const formatGoalTitle = ({ type, target, targetUnit }: Goal): string =>
  i18n.t(`goals.titles.${targetUnit === "hours" ? "hoursPerWeek" : type}`, { count: target });

export const formatAchievementCondition = ({ condition, threshold }: Achievement): string =>
  i18n.t(`achievements.conditions.${condition}`, { count: threshold });

/** "20 min · +20 XP" */
export const formatChallengeDetails = ({ suggestedMin, xpBonus }: Challenge): string =>
  `${formatMinutes(suggestedMin)} · ${formatXpGain(xpBonus)}`;
