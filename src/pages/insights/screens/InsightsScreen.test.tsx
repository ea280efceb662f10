import { buildSessionOn, buildSessionsOn } from "@test/builders/practice";
import { buildSession } from "@test/builders/records";
import { pressButton, pressControl, renderApp } from "@test/render-app";
import type { DeviceOptions } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";

const PAYWALL_LABEL = /^Needs Premium: Insights/;

const buildSessions = () => [
  buildSessionOn("2027-04-01", {
    medium: "oil",
    durationMin: 200,
    themes: ["boats"],
    title: "Red hull",
  }),
  buildSessionOn("2027-06-01", { themes: ["trees"], palette: ["#3f7f9c"], title: "Birches" }),
  buildSessionOn("2027-06-11", { themes: ["trees"], palette: ["#3f7f9c", "#cf4630"] }),
];

const openInsights = (options: DeviceOptions = {}) =>
  renderApp("/insights", { sessions: buildSessions(), ...options });

it("starts a session from the locked state", async () => {
  await renderApp("/insights");

  await pressButton("Start a session");

  expect(await screen.findByRole("button", { name: "End session" })).toBeOnTheScreen();
});

it("counts sessions outside the free range towards the three-session lock", async () => {
  await openInsights({ sessions: buildSessionsOn(["2027-01-05", "2027-01-06", "2027-01-07"]) });

  expect(screen.getByText("No sessions in this period")).toBeOnTheScreen();
});

it("leads each card with its finding from the last 30 days for a free user", async () => {
  await openInsights();

  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
    "Insights",
    "Azure tones lead your palette",
    "You work best in the morning",
    "30 min so far this week",
    "You keep coming back to trees",
    "Watercolour gets the most time",
    "Try value and colour next",
    "2 days of art in June",
  ]);
});

it("describes the color chart in text", async () => {
  await openInsights();

  expect(screen.getByLabelText("Azure 67%, Red 33%")).toBeOnTheScreen();
});

it("names no leading color when two are tied", async () => {
  const sessions = times(3, () => buildSession({ palette: ["#3f7f9c", "#cf4630"] }));

  await openInsights({ sessions });

  expect(screen.getByText("No single colour leads your palette")).toBeOnTheScreen();
});

it("explains the cards that have no data", async () => {
  await openInsights({ sessions: times(3, () => buildSession()) });

  expect(screen.getByText("No colours noted yet")).toBeOnTheScreen();
  expect(screen.getByText("No themes noted yet")).toBeOnTheScreen();
});

it("covers the whole history for a premium user", async () => {
  await openInsights({ isPremium: true });

  expect(screen.getByText("Oil gets the most time")).toBeOnTheScreen();
});

it("lets a premium user narrow the range", async () => {
  await openInsights({ isPremium: true });

  await pressControl("radio", "30 days");

  expect(screen.getByText("Watercolour gets the most time")).toBeOnTheScreen();
});

it("widens the range once a free user has bought Premium", async () => {
  await openInsights();
  await pressControl("radio", "12 months, needs Premium");

  await pressButton("Get Premium");

  expect(screen.getByRole("radio", { name: "12 months" })).toBeChecked();
});

it("draws a free user's earlier weeks as locked", async () => {
  await openInsights();

  expect(screen.getByLabelText(/Week of 10 May: locked, Week of 17 May: 0 min/)).toBeOnTheScreen();
});

it("opens the paywall from the locked weeks", async () => {
  await openInsights();

  await pressButton("See earlier weeks with Premium");

  expect(screen.getByLabelText(PAYWALL_LABEL)).toBeOnTheScreen();
});

it("opens the sessions of a theme", async () => {
  await openInsights();

  await pressButton("trees, 2 sessions");

  expect(await screen.findByText("Birches")).toBeOnTheScreen();
  expect(screen.queryByText("Red hull")).toBeNull();
});

it("opens the challenges of a fundamental to explore", async () => {
  await openInsights();

  await pressButton(/^Colour/);

  expect(screen.getByRole("tab", { name: "Colour" })).toBeSelected();
});

it("pages the calendar back to the first session's month", async () => {
  await openInsights({ isPremium: true });

  await pressButton("Previous month");
  await pressButton("Previous month");

  expect(screen.getByLabelText("Day with a session: 1 Apr")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

it("opens the paywall from a month with locked days", async () => {
  await openInsights();
  await pressButton("Previous month");

  await pressButton("See earlier days with Premium");

  expect(screen.getByLabelText(PAYWALL_LABEL)).toBeOnTheScreen();
});

it("opens the paywall for a month outside the free range", async () => {
  await openInsights();

  await pressButton("Previous month");
  await pressButton("Previous month");

  expect(screen.getByLabelText(PAYWALL_LABEL)).toBeOnTheScreen();
});
