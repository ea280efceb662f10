// Earned records refer to these ids. Titles are in the `achievements.titles` translations.
export const ACHIEVEMENTS = [
  { id: "sessions-1", condition: "sessionCount", threshold: 1 },
  { id: "sessions-10", condition: "sessionCount", threshold: 10 },
  { id: "sessions-50", condition: "sessionCount", threshold: 50 },
  { id: "sessions-250", condition: "sessionCount", threshold: 250 },
  { id: "hours-10", condition: "hourCount", threshold: 10 },
  { id: "hours-50", condition: "hourCount", threshold: 50 },
  { id: "hours-250", condition: "hourCount", threshold: 250 },
  { id: "streak-3", condition: "bestStreak", threshold: 3 },
  { id: "streak-7", condition: "bestStreak", threshold: 7 },
  { id: "streak-30", condition: "bestStreak", threshold: 30 },
  { id: "streak-100", condition: "bestStreak", threshold: 100 },
  { id: "spots-3", condition: "spotCount", threshold: 3 },
  { id: "spots-10", condition: "spotCount", threshold: 10 },
  { id: "visits-2", condition: "maxVisitCount", threshold: 2 },
  { id: "visits-10", condition: "maxVisitCount", threshold: 10 },
  { id: "visits-25", condition: "maxVisitCount", threshold: 25 },
  { id: "media-3", condition: "mediumCount", threshold: 3 },
  { id: "media-6", condition: "mediumCount", threshold: 6 },
  { id: "challenges-1", condition: "challengeCount", threshold: 1 },
  { id: "challenges-10", condition: "challengeCount", threshold: 10 },
  { id: "challenges-50", condition: "challengeCount", threshold: 50 },
  { id: "fundamentals-7", condition: "fundamentalCount", threshold: 7 },
  { id: "portfolio-1", condition: "starredCount", threshold: 1 },
  { id: "portfolio-10", condition: "starredCount", threshold: 10 },
  { id: "portfolio-30", condition: "starredCount", threshold: 30 },
  { id: "mornings-10", condition: "morningCount", threshold: 10 },
  { id: "outdoors-25", condition: "outdoorCount", threshold: 25 },
] as const;

export type Achievement = (typeof ACHIEVEMENTS)[number];

export type AchievementCondition = Achievement["condition"];
