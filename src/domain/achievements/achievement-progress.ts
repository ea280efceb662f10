import { minutesInHour } from "date-fns/constants";
import countBy from "lodash/countBy";
import keyBy from "lodash/keyBy";
import max from "lodash/max";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";
import { listCompletedChallenges } from "@/domain/challenges/challenge-practice";
import type { PracticeEntry } from "@/domain/progress/practice-history";
import { calculateBestStreak } from "@/domain/progress/streak";
import type { EarnedAchievement } from "@/domain/records/earned-achievement";
import type { Photo } from "@/domain/records/photo";
import type { Timestamp } from "@/domain/records/synced-record";
import { getStartTimeOfDay } from "@/domain/time/time-of-day";
import { ACHIEVEMENTS, type Achievement, type AchievementCondition } from "./achievement-catalogue";

/** What achievements depend on besides the practice history. */
export type AchievementRecords = {
  earned: Pick<EarnedAchievement, "id" | "earnedAt">[];
  /** Includes the photos of drafts and of deleted sessions, which do not count. */
  starredPhotos: Pick<Photo, "sessionId">[];
};

export type AchievementProgress = {
  achievement: Achievement;
  /** The current value of the condition. After a delete it can be below an earned threshold. */
  amount: number;
  earnedAt: Timestamp | null;
};

const measureConditions = (
  history: PracticeEntry[],
  { starredPhotos }: AchievementRecords,
): Record<AchievementCondition, number> => {
  const sessionIds = new Set(history.map((entry) => entry.id));
  const visitCounts = Object.values(countBy(history.flatMap((entry) => entry.spotId ?? [])));
  const challenges = listCompletedChallenges(history);
  return {
    sessionCount: history.length,
    hourCount: Math.floor(sumBy(history, "durationMin") / minutesInHour),
    bestStreak: calculateBestStreak(history),
    spotCount: visitCounts.length,
    maxVisitCount: max(visitCounts) ?? 0,
    mediumCount: uniqBy(history, "medium").length,
    challengeCount: challenges.length,
    fundamentalCount: uniqBy(challenges, "fundamental").length,
    starredCount: starredPhotos.filter((photo) => sessionIds.has(photo.sessionId)).length,
    morningCount: history.filter((entry) => getStartTimeOfDay(entry) === "morning").length,
    outdoorCount: history.filter((entry) => entry.setting === "outdoor").length,
  };
};

/** Returns the whole catalogue, in its order. */
export const listAchievementProgress = (
  history: PracticeEntry[],
  records: AchievementRecords,
): AchievementProgress[] => {
  const amounts = measureConditions(history, records);
  const earnedById = keyBy(records.earned, "id");
  return ACHIEVEMENTS.map((achievement) => ({
    achievement,
    amount: amounts[achievement.condition],
    earnedAt: earnedById[achievement.id]?.earnedAt ?? null,
  }));
};

/** Returns the achievements whose threshold is reached and that have no earned record yet. */
export const listDueAchievements = (
  history: PracticeEntry[],
  records: AchievementRecords,
): Achievement[] =>
  listAchievementProgress(history, records)
    .filter(
      ({ achievement, amount, earnedAt }) => earnedAt === null && amount >= achievement.threshold,
    )
    .map(({ achievement }) => achievement);
