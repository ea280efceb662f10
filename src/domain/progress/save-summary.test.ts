import { buildHistory, buildSessionOn } from "@test/builders/practice";
import { buildGoal, buildSession } from "@test/builders/records";
import times from "lodash/times";
import type { AchievementRecords } from "@/domain/achievements/achievement-progress";
import type { Goal } from "@/domain/records/goal";
import type { Session } from "@/domain/records/session";
import { buildSaveSummary } from "./save-summary";

const TODAY = "2027-06-12";
const SAVED_AT = "2027-06-12T09:00:00.000Z";

type SummaryOptions = {
  earlierSessions?: Session[];
  goals?: Goal[];
  earned?: AchievementRecords["earned"];
};

const summariseSession = (
  session: Session,
  { earlierSessions = [], goals = [], earned = [] }: SummaryOptions,
) =>
  buildSaveSummary({
    session,
    history: buildHistory([...earlierSessions, session]),
    goals,
    earned,
    today: TODAY,
  });

const buildLongSessions = (sessionCount: number) =>
  times(sessionCount, () => buildSession({ durationMin: 180 }));

it("reports the level that the session reaches", () => {
  const summary = summariseSession(buildSessionOn(TODAY), {
    earlierSessions: buildLongSessions(2),
  });

  expect(summary).toMatchObject({ totalXp: 108, isNewLevel: true });
});

it("does not report a level that an earlier session reached", () => {
  const summary = summariseSession(buildSessionOn(TODAY), {
    earlierSessions: buildLongSessions(3),
  });

  expect(summary.isNewLevel).toBe(false);
});

it("reports only the goal that the session achieves", () => {
  const goals = [1, 2, 3].map((target) => buildGoal({ target }));

  const summary = summariseSession(buildSessionOn(TODAY), {
    earlierSessions: [buildSession()],
    goals,
  });

  expect(summary.achievedGoals).toMatchObject([{ target: 2 }]);
});

it("reports no goal for a session dated in an earlier period", () => {
  const summary = summariseSession(buildSessionOn("2027-06-01"), {
    goals: [buildGoal({ target: 1 })],
  });

  expect(summary.achievedGoals).toEqual([]);
});

it("reports only the achievements earned since the save", () => {
  const earned = [
    { id: "sessions-1", earnedAt: "2027-06-10T09:00:00.000Z" },
    { id: "streak-3", earnedAt: SAVED_AT },
  ];

  const summary = summariseSession(buildSessionOn(TODAY, { updatedAt: SAVED_AT }), { earned });

  expect(summary.newAchievements).toMatchObject([{ id: "streak-3" }]);
});

it("reports no new-spot XP for a backdated session at a visited spot", () => {
  const earlierSessions = [buildSessionOn(TODAY, { spotId: "harbour" })];

  const summary = summariseSession(buildSessionOn("2027-05-01", { spotId: "harbour" }), {
    earlierSessions,
  });

  expect(summary.sessionXp.newSpotXp).toBe(0);
});
