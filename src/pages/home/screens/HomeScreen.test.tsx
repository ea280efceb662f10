import { buildDraft, buildPhoto, buildSession } from "@test/builders/records";
import { advanceTime, launchApp, pressButton, pressControl, renderApp } from "@test/render-app";
import { saveNewSession } from "@test/session-steps";
import { createSignedInDevice, TEST_EMAIL } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

const EMPTY_TITLE = "No sessions yet – start your first one";
const endedDraft = buildDraft({ endedAt: "2027-06-12T08:55:00.000Z" });

const pullToRefresh = async () => {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(1000);
};

it("shows the last three sessions, newest first", async () => {
  const sessions = [1, 2, 3, 4].map((day) =>
    buildSession({ title: `Study ${day}`, startedAt: `2027-05-0${day}T08:00:00.000Z` }),
  );

  await renderApp("/", { sessions });

  const titles = await screen.findAllByText(/^Study/);
  expect(titles.map((title) => title.props.children)).toEqual(["Study 4", "Study 3", "Study 2"]);
});

it.each([
  ["2027-06-06", "Sun"],
  ["2027-06-05", "5 Jun"],
  ["2026-12-30", "30 Dec 2026"],
])("dates a recent session of %s as %j", async (date, expectedText) => {
  await renderApp("/", { sessions: [buildSession({ startedAt: `${date}T08:00:00.000Z` })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("opens a session from its day in the week", async () => {
  const session = buildSession({ title: "Low tide" });
  await renderApp("/", { sessions: [session] });

  await pressButton("Friday 11 June: Low tide");

  expect(await screen.findByRole("heading", { name: "Low tide" })).toBeOnTheScreen();
});

it("opens Insights", async () => {
  await renderApp("/");

  await pressButton("Insights");

  expect(await screen.findByText("Log 3 sessions to unlock insights")).toBeOnTheScreen();
});

it("shows a restoring state until the first pull ends", async () => {
  const device = await createSignedInDevice();
  device.api.latencyMs = 5000;

  await launchApp(device);

  expect(await screen.findByText("Bringing back your sessions")).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
});

it("shows no streak of 0 before any session is restored", async () => {
  await renderApp("/", { isOnline: false });

  await screen.findByText("Bringing back your sessions");

  expect(screen.queryByLabelText("0 day streak")).not.toBeOnTheScreen();
});

it("does not offer a first goal before the restore ends", async () => {
  await renderApp("/", { isOnline: false });

  await advanceTime(1000);

  expect(screen.queryByText("Set a goal")).not.toBeOnTheScreen();
});

it("offers a first goal, and nothing to edit, to an account without goals", async () => {
  await renderApp("/");

  expect(await screen.findByText("Set a goal")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit goals" })).not.toBeOnTheScreen();
});

it("says that the restore continues when only some sessions have arrived", async () => {
  await renderApp("/", { sessions: [buildSession()], isOnline: false });

  expect(await screen.findByText("Bringing back your sessions")).toBeOnTheScreen();
});

it("says that an offline restore waits for a connection", async () => {
  await renderApp("/", { isOnline: false });

  expect(await screen.findByText(/as soon as you are online/)).toBeOnTheScreen();
});

it("fetches another device's session on pull to refresh", async () => {
  const { api } = await renderApp("/");
  await advanceTime(1000);
  api
    .getAccount(TEST_EMAIL)
    .pushChanges({ sessions: [buildSession({ title: "From the tablet" })] });

  await pullToRefresh();

  expect(await screen.findByText("From the tablet")).toBeOnTheScreen();
});

it("links to Backup when an upload has failed", async () => {
  const session = buildSession();
  await renderApp("/", {
    isOnline: false,
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id, uploadState: "failed" })],
  });

  await pressButton("Review");

  expect(await screen.findByRole("heading", { name: "Backup" })).toBeOnTheScreen();
});

it("says nothing about a backup that only waits for a connection", async () => {
  await renderApp("/", { isOnline: false, sessions: [buildSession()] });

  await advanceTime(1000);

  expect(screen.queryByText("Some of your work is not backed up")).not.toBeOnTheScreen();
});

it("replaces the start button with the bar while a session runs", async () => {
  await renderApp("/timer", { drafts: [buildDraft()] });

  await pressButton("Minimise");

  expect(await screen.findByRole("button", { name: /Session running/ })).toHaveTextContent(/30:00/);
  expect(screen.queryByRole("button", { name: "Start session" })).not.toBeOnTheScreen();
});

it("shows the summary of a session that was saved from another tab", async () => {
  await renderApp("/challenges", { drafts: [endedDraft] });

  await pressButton(/Session not saved yet/);
  await pressButton("Save session");

  expect(await screen.findByText("+15 XP")).toBeOnTheScreen();
});

it("shows the summary only once", async () => {
  await renderApp("/drafts/timer", { drafts: [endedDraft] });
  await saveNewSession();

  await pressControl("tab", "Challenges");
  await pressControl("tab", "Home");

  expect(screen.getByText("Hello, Mara")).toBeOnTheScreen();
  expect(screen.queryByText("Session saved")).not.toBeOnTheScreen();
});
