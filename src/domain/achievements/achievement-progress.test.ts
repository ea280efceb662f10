import { buildHistory, buildSessionOn } from "@test/builders/practice";
import { buildSession } from "@test/builders/records";
import { listAchievementProgress, listDueAchievements } from "./achievement-progress";

const NO_RECORDS = { earned: [], starredPhotos: [] };
const FIRST_MARK = { id: "sessions-1", earnedAt: "2027-06-01T09:00:00.000Z" };

const HISTORY = buildHistory([
  buildSessionOn("2027-06-01", { id: "starred", spotId: "a", challengeId: "one-lamp" }),
  buildSessionOn("2027-06-02", { spotId: "a", challengeId: "one-lamp", medium: "oil" }),
  buildSessionOn("2027-06-03", { spotId: "a", challengeId: "high-key", setting: "indoor" }),
  buildSessionOn("2027-06-08", { spotId: "b", durationMin: 89 }),
  buildSession({ startedAt: "2027-06-10T18:00:00.000Z" }),
]);

it.each([
  ["sessionCount", 5],
  ["hourCount", 3],
  ["bestStreak", 3],
  ["spotCount", 2],
  ["maxVisitCount", 3],
  ["mediumCount", 2],
  ["challengeCount", 3],
  ["fundamentalCount", 2],
  ["morningCount", 4],
  ["outdoorCount", 4],
])("measures %s as %i", (condition, expectedAmount) => {
  const progressList = listAchievementProgress(HISTORY, NO_RECORDS);

  expect(progressList.find(({ achievement }) => achievement.condition === condition)?.amount).toBe(
    expectedAmount,
  );
});

it("counts only the starred photos of saved sessions", () => {
  const starredPhotos = [{ sessionId: "starred" }, { sessionId: "draft" }];

  const progressList = listAchievementProgress(HISTORY, { earned: [], starredPhotos });

  expect(progressList.find(({ achievement }) => achievement.id === "portfolio-10")?.amount).toBe(1);
});

it("has no due achievement for a new account", () => {
  expect(listDueAchievements([], NO_RECORDS)).toEqual([]);
});

it("lists the reached achievements that are not earned yet as due", () => {
  const dueAchievements = listDueAchievements(HISTORY, { ...NO_RECORDS, earned: [FIRST_MARK] });

  expect(dueAchievements.map(({ id }) => id)).toEqual(["streak-3", "visits-2", "challenges-1"]);
});

it("keeps an achievement earned after its sessions are deleted", () => {
  const [progress] = listAchievementProgress([], { ...NO_RECORDS, earned: [FIRST_MARK] });

  expect(progress).toMatchObject({ amount: 0, earnedAt: "2027-06-01T09:00:00.000Z" });
});
