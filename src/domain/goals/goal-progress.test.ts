import { buildHistory, buildSessionOn, buildSessionsOn } from "@test/builders/practice";
import { buildGoal, buildSession } from "@test/builders/records";
import type { Goal } from "@/domain/records/goal";
import type { Session } from "@/domain/records/session";
import { buildResumePatch, calculateGoalProgress, listPeriodOutcomes } from "./goal-progress";

const SATURDAY = "2027-06-12";
const THREE_SESSIONS = buildSessionsOn(["2027-06-07", "2027-06-09", "2027-06-11"]);

const measureGoal = (overrides: Partial<Goal>, sessions: Session[], today = SATURDAY) =>
  calculateGoalProgress(buildGoal(overrides), buildHistory(sessions), today);

describe("amount", () => {
  it("counts sessions from Monday to Sunday", () => {
    const sessions = buildSessionsOn(["2027-06-06", "2027-06-07", "2027-06-13", "2027-06-14"]);

    expect(measureGoal({}, sessions).amount).toBe(2);
  });

  it.each([
    ["2027-06-06", 30],
    ["2027-06-07", 0],
  ])(
    "counts a session from Sunday 23:50 in the week of %s as %i minutes",
    (today, expectedMinutes) => {
      const session = buildSession({ startedAt: "2027-06-06T22:50:00.000Z", durationMin: 30 });

      const progress = measureGoal(
        { type: "minutesPerWeek", targetUnit: "minutes" },
        [session],
        today,
      );

      expect(progress.amount).toBe(expectedMinutes);
    },
  );

  it("converts a target in hours to minutes", () => {
    const progress = measureGoal({ type: "minutesPerWeek", target: 6, targetUnit: "hours" }, []);

    expect(progress.targetAmount).toBe(360);
  });

  it("counts only the spots first visited this month", () => {
    const sessions = [
      buildSessionOn("2027-05-31", { spotId: "harbour" }),
      buildSessionOn("2027-06-01", { spotId: "harbour" }),
      buildSessionOn("2027-06-02", { spotId: "garden" }),
      buildSessionOn("2027-06-03", { spotId: "garden" }),
    ];

    expect(measureGoal({ type: "newSpotsPerMonth" }, sessions).amount).toBe(1);
  });

  it("counts each completion of a challenge this month", () => {
    const sessions = ["2027-05-31", "2027-06-01", "2027-06-02"].map((date) =>
      buildSessionOn(date, { challengeId: "one-lamp" }),
    );

    expect(measureGoal({ type: "challengesPerMonth" }, [...sessions, buildSession()]).amount).toBe(
      2,
    );
  });
});

describe("state", () => {
  it("is achieved at the target, and the goal stays ongoing", () => {
    expect(measureGoal({ target: 3 }, THREE_SESSIONS)).toMatchObject({
      state: "achieved",
      isOngoing: true,
    });
  });

  it("reverts to active without one of the sessions", () => {
    expect(measureGoal({ target: 3 }, THREE_SESSIONS.slice(1)).state).toBe("active");
  });

  it("starts again in the next period", () => {
    expect(measureGoal({ target: 3 }, THREE_SESSIONS, "2027-06-14")).toMatchObject({
      state: "active",
      amount: 0,
    });
  });

  it("is still active on endsOn", () => {
    expect(measureGoal({ endsOn: SATURDAY }, []).state).toBe("active");
  });

  it("stays achieved after endsOn when the last period reached the target", () => {
    const progress = measureGoal({ target: 3, endsOn: "2027-06-11" }, THREE_SESSIONS, "2027-08-01");

    expect(progress).toMatchObject({ state: "achieved", isOngoing: false });
  });

  it("is expired when the target was reached only after endsOn", () => {
    const progress = measureGoal({ target: 3, endsOn: "2027-06-10" }, THREE_SESSIONS);

    expect(progress).toMatchObject({ state: "expired", amount: 2 });
  });

  it("is archived whatever the amount", () => {
    const progress = measureGoal({ archivedAt: "2027-06-12T08:00:00.000Z" }, THREE_SESSIONS);

    expect(progress).toMatchObject({ state: "archived", isOngoing: false });
  });
});

describe("period outcomes", () => {
  it("ends with the current period, which is open", () => {
    const history = buildHistory(buildSessionsOn(["2027-05-24"]));

    const outcomes = listPeriodOutcomes(buildGoal({ target: 1 }), history, SATURDAY);

    expect(outcomes.slice(-3)).toEqual([
      { startDate: "2027-05-24", result: "achieved" },
      { startDate: "2027-05-31", result: "missed" },
      { startDate: "2027-06-07", result: "open" },
    ]);
  });

  it("lists eight consecutive months from the 31st of a month", () => {
    const outcomes = listPeriodOutcomes(
      buildGoal({ type: "challengesPerMonth" }),
      [],
      "2027-08-31",
    );

    expect(outcomes.map(({ startDate }) => startDate.slice(5, 7))).toEqual([
      "01",
      "02",
      "03",
      "04",
      "05",
      "06",
      "07",
      "08",
    ]);
  });

  it("ends with the last period of an ended goal", () => {
    const outcomes = listPeriodOutcomes(buildGoal({ endsOn: "2027-05-26" }), [], SATURDAY);

    expect(outcomes.at(-1)).toEqual({ startDate: "2027-05-24", result: "missed" });
  });
});

it.each([
  ["2027-06-11", null],
  [SATURDAY, SATURDAY],
])("resumes a goal with endsOn %s as %s", (endsOn, expectedEndsOn) => {
  expect(buildResumePatch(endsOn, SATURDAY)).toEqual({ archivedAt: null, endsOn: expectedEndsOn });
});
