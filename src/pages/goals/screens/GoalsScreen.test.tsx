import { buildSessionsOn } from "@test/builders/practice";
import { buildGoal, buildSession } from "@test/builders/records";
import { advanceTime, fillField, pressButton, relaunchApp, renderApp } from "@test/render-app";
import { TEST_EMAIL } from "@test/test-device";
import { renderWithUnreadableTable } from "@test/unreadable-table";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";
import { goals as goalsTable } from "@/lib/database/schema/goals";

const GOAL_LIMIT_LABEL = /^Needs Premium: Active goals/;

const buildGoals = (goalCount: number) =>
  times(goalCount, (index) => buildGoal({ target: index + 2 }));

it("leads from the empty state to the editor", async () => {
  await renderApp("/goals");

  await pressButton("Set a goal");

  expect(screen.getByText("New goal")).toBeOnTheScreen();
});

it("shows what is left of a goal and the daily pace", async () => {
  await renderApp("/goals", {
    goals: [buildGoal({ type: "minutesPerWeek", target: 6, targetUnit: "hours" })],
    sessions: [buildSession({ durationMin: 285 })],
  });

  expect(screen.getByText("2 days left")).toBeOnTheScreen();
  expect(screen.getByText("75 min to go · about 38 a day")).toBeOnTheScreen();
});

it("summarizes the last eight periods", async () => {
  await renderApp("/goals", {
    goals: [buildGoal({ target: 1 })],
    sessions: buildSessionsOn(["2027-04-18", "2027-04-19", "2027-06-11"]),
  });

  expect(screen.getByLabelText("Last 8 weeks: achieved in 2")).toBeOnTheScreen();
});

it("starts a goal again when the week ends while the screen is open", async () => {
  await renderApp("/goals", { goals: [buildGoal({ target: 1 })], sessions: [buildSession()] });
  expect(screen.getByText("Achieved this week")).toBeOnTheScreen();

  jest.setSystemTime(new Date("2027-06-14T00:00:00"));
  await advanceTime(60_000);

  expect(screen.getByText("1 session to go")).toBeOnTheScreen();
});

it.each([
  ["newSpotsPerMonth", "Map", "Find a place nearby"],
  ["challengesPerMonth", "Challenges", "Pick a challenge"],
] as const)("links a %s goal to the %s tab", async (type, expectedTab, label) => {
  await renderApp("/goals", { goals: [buildGoal({ type })] });

  await pressButton(label);

  expect(screen.getByRole("tab", { name: expectedTab })).toBeSelected();
});

it("lists ended and archived goals under Past goals, latest first", async () => {
  await renderApp("/goals", {
    goals: [
      buildGoal({ archivedAt: "2027-03-01T09:00:00.000Z" }),
      buildGoal({ endsOn: "2027-05-30" }),
      buildGoal(),
    ],
  });

  await pressButton(/Past goals/);

  expect(screen.getAllByText(/^(Expired|Archived)$/).map((text) => text.props.children)).toEqual([
    "Expired",
    "Archived",
  ]);
});

it("explains an empty list of past goals", async () => {
  await renderApp("/goals/past");

  expect(screen.getByText("No past goals")).toBeOnTheScreen();
});

describe("the free limit", () => {
  it("opens the paywall for a third goal", async () => {
    await renderApp("/goals", { goals: buildGoals(2) });

    await pressButton("Add a goal");

    expect(screen.getByLabelText(GOAL_LIMIT_LABEL)).toBeOnTheScreen();
  });

  it("opens the editor after a purchase", async () => {
    await renderApp("/goals", { goals: buildGoals(2) });
    await pressButton("Add a goal");

    await pressButton("Get Premium");

    expect(await screen.findByText("New goal")).toBeOnTheScreen();
  });

  it("ignores ended and archived goals", async () => {
    await renderApp("/goals", {
      goals: [
        buildGoal(),
        buildGoal({ endsOn: "2027-06-11" }),
        buildGoal({ archivedAt: "2027-06-01T09:00:00.000Z" }),
      ],
    });

    await pressButton("Add a goal");

    expect(screen.getByText("New goal")).toBeOnTheScreen();
  });
});

describe("after Premium expires with three goals", () => {
  beforeEach(async () => {
    const device = await renderApp("/goals", { isPremium: true, goals: buildGoals(3) });
    device.api.setPremiumUntil(TEST_EMAIL, "2027-06-12T08:00:00.000Z");
    await relaunchApp(device, "/goals");
  });

  it("keeps every goal readable", () => {
    expect(screen.getAllByText(/sessions a week/)).toHaveLength(3);
  });

  it("keeps every goal editable", async () => {
    await pressButton(/4 sessions a week/);
    await fillField("Target", "9");

    await pressButton("Save goal");

    expect(screen.getByText("9 sessions a week")).toBeOnTheScreen();
  });

  it("opens the paywall for another goal", async () => {
    await pressButton("Add a goal");

    expect(screen.getByLabelText(GOAL_LIMIT_LABEL)).toBeOnTheScreen();
  });
});

it("disables adding a goal when the goals cannot be read", async () => {
  await renderWithUnreadableTable("/goals", goalsTable);

  expect(screen.getByRole("button", { name: "Add a goal" })).toBeDisabled();
});
