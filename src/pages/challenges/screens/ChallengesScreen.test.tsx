import { buildDraft, buildSession } from "@test/builders/records";
import { pressButton, pressControl, renderApp } from "@test/render-app";
import type { SignedInDevice } from "@test/test-device";
import { renderWithUnreadableTable } from "@test/unreadable-table";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";
import { findDraft } from "@/lib/database/repositories/session-draft-repository";
import { sessions as sessionsTable } from "@/lib/database/schema/sessions";

const readTimerDraft = ({ store }: SignedInDevice) => store.read((db) => findDraft(db, "timer"));

it.each([
  ["edges", "Cloud edges"],
  ["unknown", "Three-value study"],
])("opens fundamental=%s at %s", async (fundamental, expectedTitle) => {
  await renderApp(`/challenges?fundamental=${fundamental}`);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it("keeps the selected fundamental after a visit to another tab", async () => {
  await renderApp("/challenges");
  await pressControl("tab", "Line");

  await pressControl("tab", "Home");
  await pressControl("tab", "Challenges");

  expect(screen.getByText("Blind contour")).toBeOnTheScreen();
});

it.each([
  [5, false],
  [0, true],
])("locks %i value challenges when isPremium is %s", async (expectedCount, isPremium) => {
  await renderApp("/challenges", { isPremium });

  expect(screen.queryAllByText("Premium")).toHaveLength(expectedCount);
});

it("ticks a repeated challenge and counts it once", async () => {
  await renderApp("/challenges", {
    sessions: times(2, () => buildSession({ challengeId: "three-value-study" })),
  });

  expect(screen.getByLabelText("Completed 2 times")).toBeOnTheScreen();
  expect(screen.getByText("1 of 56 completed")).toBeOnTheScreen();
});

it("keeps the tick of a premium challenge for a free user", async () => {
  await renderApp("/challenges", { sessions: [buildSession({ challengeId: "high-key" })] });

  expect(screen.getByLabelText("Completed")).toBeOnTheScreen();
});

it("starts a completed challenge again", async () => {
  const device = await renderApp("/challenges", {
    sessions: [buildSession({ challengeId: "three-value-study" })],
  });

  await pressButton("Start again: Three-value study");

  expect(await readTimerDraft(device)).toMatchObject({ challengeId: "three-value-study" });
});

it("attaches a challenge to the running session", async () => {
  const device = await renderApp("/challenges", { drafts: [buildDraft({ id: "running" })] });

  await pressButton("Add to session: Nine-step scale");

  expect(await readTimerDraft(device)).toMatchObject({
    id: "running",
    challengeId: "nine-step-scale",
  });
});

it("continues a running premium challenge after a downgrade", async () => {
  await renderApp("/challenges", { drafts: [buildDraft({ challengeId: "high-key" })] });

  await pressButton("Continue: High key");

  expect(screen.getByRole("button", { name: "End session" })).toBeOnTheScreen();
});

it("starts nothing when the paywall is closed without a purchase", async () => {
  const device = await renderApp("/challenges");
  await pressButton("Start: High key");

  await pressButton("Close");

  expect(await readTimerDraft(device)).toBeNull();
});

it("shows no completion count when the sessions cannot be read", async () => {
  await renderWithUnreadableTable("/challenges", sessionsTable);

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(screen.queryAllByText(/^0 of /)).toHaveLength(0);
});
