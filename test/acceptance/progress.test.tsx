import { buildSessionsOn } from "@test/builders/practice";
import { buildDraft, buildGoal } from "@test/builders/records";
import { pressButton, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { findDraft } from "@/lib/database/repositories/session-draft-repository";

const saveRunningSession = async () => {
  await pressButton(/Session running/);
  await pressButton("End session");
  await pressButton("Save session");
  await pressButton("Done");
};

const buildTwoSessions = () => buildSessionsOn(["2027-06-08", "2027-06-10"]);

describe("check 7: a goal of 3 sessions a week with 2 logged", () => {
  it("shows achieved after a third session is saved", async () => {
    await renderApp("/timer", {
      goals: [buildGoal({ target: 3 })],
      sessions: buildTwoSessions(),
      drafts: [buildDraft()],
    });
    await pressButton("Minimise");
    expect(await screen.findByText("2 of 3")).toBeOnTheScreen();

    await saveRunningSession();

    expect(screen.getByText("Achieved")).toBeOnTheScreen();
  });
});

describe("check 8: Insights with two sessions logged", () => {
  it("shows the lock message", async () => {
    await renderApp("/", { sessions: buildTwoSessions() });

    await pressButton("Insights");

    expect(await screen.findByText("Log 3 sessions to unlock insights")).toBeOnTheScreen();
  });

  it("shows charts after a third session", async () => {
    await renderApp("/timer", { sessions: buildTwoSessions(), drafts: [buildDraft()] });
    await pressButton("Minimise");
    await saveRunningSession();

    await pressButton("Insights");

    expect(await screen.findByRole("img", { name: /^Morning 90 min/ })).toBeOnTheScreen();
  });
});

describe("check 10: a free user starts a premium challenge", () => {
  it("opens the paywall and starts no session", async () => {
    const { store } = await renderApp("/challenges");

    await pressButton("Start: High key");

    expect(
      screen.getByLabelText("Needs Premium: Challenges. Free: 20. Premium: All 56."),
    ).toBeOnTheScreen();
    expect(await store.read((db) => findDraft(db, "timer"))).toBeNull();
  });

  it("starts the challenge after a successful purchase", async () => {
    await renderApp("/challenges");
    await pressButton("Start: High key");

    await pressButton("Get Premium");

    expect(await screen.findByRole("button", { name: "End session" })).toBeOnTheScreen();
    expect(screen.getByText("High key")).toBeOnTheScreen();
  });
});
