import { buildDraft, buildGoal, buildPhoto, buildSession, buildSpot } from "@test/builders/records";
import { advanceTime, pressButton, renderApp } from "@test/render-app";
import type { SeedRecords } from "@test/seed-records";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";
import type { SessionDraft } from "@/domain/records/session";

/** Saves a 25-minute session. */
const saveSession = async (overrides: Partial<SessionDraft> = {}, records: SeedRecords = {}) => {
  const draft = buildDraft({ endedAt: "2027-06-12T08:55:00.000Z", ...overrides });
  const device = await renderApp("/drafts/timer", { ...records, drafts: [draft] });
  await advanceTime(1000);
  await pressButton("Save session");
  await screen.findByText("Session saved");
  return device;
};

it("itemises the XP of the session", async () => {
  const spot = buildSpot();

  await saveSession({ challengeId: "one-lamp", spotId: spot.id }, { spots: [spot] });

  expect(screen.getByLabelText("Session saved")).toHaveTextContent(
    /\+60 XP25 minutes of watercolour\+15One lamp\+30First session at this spot\+15Level 040 XP to level 1/,
  );
});

it("marks a new level", async () => {
  await saveSession({}, { sessions: times(2, () => buildSession({ durationMin: 180 })) });

  expect(screen.getByText("You reached level 1")).toBeOnTheScreen();
});

it("marks an achieved goal", async () => {
  await saveSession({}, { goals: [buildGoal({ target: 1 })] });

  expect(screen.getByText("Goal achieved")).toBeOnTheScreen();
});

it("marks each new badge, and no toast repeats them", async () => {
  const { id } = buildDraft();

  await saveSession(
    { id },
    { photos: [buildPhoto({ sessionId: id, inPortfolio: true, portfolioOrder: "a0" })] },
  );

  expect(await screen.findByText("First mark")).toBeOnTheScreen();
  expect(screen.getAllByText(/A keeper/)).toHaveLength(1);
});

it("does not mark a badge that an earlier session earned", async () => {
  await saveSession({}, { sessions: [buildSession()] });

  expect(screen.queryByText(/New achievement/)).toBeNull();
});
