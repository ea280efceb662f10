import { buildSession, buildSpot } from "@test/builders/records";
import { pressButton, pressControl, renderApp } from "@test/render-app";
import { readSessions } from "@test/session-steps";
import { screen } from "@testing-library/react-native";
import type { Session } from "@/domain/records/session";

const spot = buildSpot();
const firstVisit = buildSession({
  title: "First visit",
  spotId: spot.id,
  startedAt: "2027-05-01T08:00:00.000Z",
});
const session = buildSession({
  title: "Low tide",
  durationMin: 85,
  spotId: spot.id,
  themes: ["boats"],
  palette: ["#2a3a9f"],
  notes: "Left the hull for last.",
  challengeId: "three-value-study",
});

const openDetail = (overrides: Partial<Session> = {}) =>
  renderApp(`/sessions/${session.id}`, {
    spots: [spot],
    sessions: [firstVisit, { ...session, ...overrides }],
  });

it("shows what was recorded", async () => {
  await openDetail();

  expect(await screen.findByText("Friday 11 June")).toBeOnTheScreen();
  expect(screen.getByText("Watercolour · Outdoor")).toBeOnTheScreen();
  expect(screen.getByLabelText("Palette: Ultramarine")).toBeOnTheScreen();
  expect(screen.getByText("Three-value study")).toBeOnTheScreen();
  expect(screen.getByText("Left the hull for last.")).toBeOnTheScreen();
});

it("shows the duration, the XP and the visit number", async () => {
  await openDetail();

  expect(await screen.findByText("+47")).toBeOnTheScreen();
  expect(screen.getByText("85 min")).toBeOnTheScreen();
  expect(screen.getByText("2nd")).toBeOnTheScreen();
});

it("shows the clock times of the zone where it took place", async () => {
  await openDetail({ utcOffsetMinutes: 540 });

  expect(await screen.findByText("17:00–18:25")).toBeOnTheScreen();
});

it("opens its spot", async () => {
  await openDetail();

  await pressControl("link", "Harbour wall");

  expect(await screen.findByRole("heading", { name: "Harbour wall" })).toBeOnTheScreen();
});

it("opens the list filtered by one of its themes", async () => {
  await openDetail();

  await pressButton("Sessions with the theme boats");

  expect(await screen.findByRole("button", { name: "Theme: boats" })).toBeOnTheScreen();
});

it("deletes the session after a confirmation", async () => {
  const device = await openDetail();

  await pressButton("Delete session");
  await pressButton("Delete");

  expect(await readSessions(device)).toMatchObject([{ title: "First visit" }]);
});

it("says so when the session does not exist", async () => {
  await renderApp("/sessions/unknown");

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
