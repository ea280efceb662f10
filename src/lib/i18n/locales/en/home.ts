export const home = {
  greeting: "Hello, {{name}}",
  insights: "Insights",
  streakUnit: "day streak",
  streakSummary: "{{dayCount}} day streak",
  dayWithSession: "{{date}}: {{title}}",
  dayWithoutSession: "{{date}}: no session",
  recentSessions: "Recent sessions",
  seeAll: "See all",
  backupFailed: { title: "Some of your work is not backed up", action: "Review" },
} as const;
