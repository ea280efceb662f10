import { buildPhoto, buildSession, buildSpot } from "@test/builders/records";
import {
  advanceTime,
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from "@test/render-app";
import { TEST_EMAIL } from "@test/test-device";
import { fireEvent, screen } from "@testing-library/react-native";
import range from "lodash/range";
import * as sessionListRepository from "@/lib/database/repositories/session-list-repository";

const spot = buildSpot();
const sessions = [
  buildSession({ title: "Praça study", medium: "ink", durationMin: 85 }),
  buildSession({ title: "Harbour study", spotId: spot.id, startedAt: "2027-06-02T08:00:00.000Z" }),
  buildSession({ title: "Birch study", themes: ["trees"], startedAt: "2026-11-02T08:00:00.000Z" }),
];

const openList = (query = "") => renderApp(`/sessions${query}`, { spots: [spot], sessions });

const findTitles = async () =>
  (await screen.findAllByText(/ study$/)).map((title) => title.props.children);

const searchFor = async (text: string) => {
  await fillField("Search titles and notes", text);
  await advanceTime(500);
  await flushUpdates();
};

it("groups sessions by month, with each month's totals", async () => {
  await openList();

  expect(await screen.findByRole("heading", { name: "June" })).toBeOnTheScreen();
  expect(screen.getByText("2 sessions · 1 h 55 min")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "November 2026" })).toBeOnTheScreen();
  expect(screen.getByText("1 session · 30 min")).toBeOnTheScreen();
});

it("shows an error in the theme filter when the themes cannot be read", async () => {
  const listSpy = jest
    .spyOn(sessionListRepository, "listUsedThemes")
    .mockRejectedValue(new Error("disk I/O error"));
  await openList();

  await pressButton("Theme");

  expect(await screen.findByText(/could not read its storage/)).toBeOnTheScreen();
  listSpy.mockRestore();
});

it("searches without regard to case or accents", async () => {
  await openList();

  await searchFor("PRACA");

  expect(await findTitles()).toEqual(["Praça study"]);
});

it.each([
  ["Medium", "Ink", ["Praça study"]],
  ["Spot", "Harbour wall", ["Harbour study"]],
  ["Theme", "trees", ["Birch study"]],
])("filters by %s", async (filterName, option, expectedTitles) => {
  await openList();

  await pressButton(filterName);
  await pressControl("radio", option);

  expect(await findTitles()).toEqual(expectedTitles);
});

it.each([
  ["medium", "ink", ["Praça study"]],
  ["spotId", spot.id, ["Harbour study"]],
  ["theme", "Trees", ["Birch study"]],
])("takes the filter %s from its link", async (name, value, expectedTitles) => {
  await openList(`?${name}=${value}`);

  expect(await findTitles()).toEqual(expectedTitles);
});

it("offers to clear a search and filters that match nothing", async () => {
  await openList("?medium=ink");
  await searchFor("%");

  await pressButton("Show all sessions");
  await advanceTime(500);

  expect(await findTitles()).toEqual(["Praça study", "Harbour study", "Birch study"]);
});

it("loads earlier months at the end of the list", async () => {
  await renderApp("/sessions", { sessions: [...range(30).map(() => buildSession()), ...sessions] });
  const monthHeader = await screen.findByRole("heading", { name: "June" });

  fireEvent.scroll(monthHeader, {
    nativeEvent: {
      contentOffset: { x: 0, y: 2800 },
      contentSize: { width: 390, height: 3300 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  expect(await screen.findByText("Birch study")).toBeOnTheScreen();
});

it("retries a failed upload from its row", async () => {
  const session = buildSession();
  const { api } = await renderApp("/sessions", {
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id, uploadState: "failed" })],
  });

  await pressButton("failed – tap to retry");
  await advanceTime(1000);

  expect(api.getAccount(TEST_EMAIL).photoFiles.size).toBe(1);
});

it("shows the empty state when there are no sessions", async () => {
  await renderApp("/sessions");

  expect(await screen.findByText("No sessions yet – start your first one")).toBeOnTheScreen();
});
