import { buildDraft } from "@test/builders/records";
import { fillField, pressButton, renderApp } from "@test/render-app";
import { readSessions, saveNewSession } from "@test/session-steps";
import { screen } from "@testing-library/react-native";
import type { SessionDraft } from "@/domain/records/session";

const openForm = (times: Partial<SessionDraft>) =>
  renderApp("/drafts/timer", {
    drafts: [buildDraft({ endedAt: "2027-06-12T08:55:00.000Z", ...times })],
  });

it("refuses to save a session over 720 minutes", async () => {
  const device = await openForm({ startedAt: "2027-06-11T17:00:00.000Z" });
  await pressButton("Done");

  await pressButton("Save session");

  expect(
    screen.getByText("A session lasts at most 12 hours. When did you stop?"),
  ).toBeOnTheScreen();
  expect(await readSessions(device)).toEqual([]);
});

it("saves a session that ran overnight once its end is edited", async () => {
  const device = await openForm({ startedAt: "2027-06-11T17:00:00.000Z" });

  await fillField("End date", "2027-06-11");
  await fillField("End time", "19:30");
  await pressButton("Done");
  await saveNewSession();

  expect(await readSessions(device)).toMatchObject([{ durationMin: 90 }]);
});

it("refuses an end in the future", async () => {
  await openForm({});
  await pressButton(/09:30–09:55/);

  await fillField("End time", "10:30");

  expect(screen.getByText(/cannot end in the future/)).toBeOnTheScreen();
});

it.each([
  [10, "Paused for 1 min"],
  [303, "Paused for 5 min"],
])("shows a pause of %i seconds as %j", async (pausedSeconds, expectedText) => {
  await openForm({ pausedSeconds });

  await pressButton(/09:30–09:55/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("counts a removed pause as time at work", async () => {
  const device = await openForm({ pausedSeconds: 600 });
  await pressButton(/09:30–09:55/);

  await pressButton("Remove pause");
  await pressButton("Done");
  await saveNewSession();

  expect(await readSessions(device)).toMatchObject([{ durationMin: 25 }]);
});
