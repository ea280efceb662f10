import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { buildSpot } from "@test/builders/records";
import { advanceTime, pressButton } from "@test/render-app";
import { renderMapApp } from "@test/render-map";
import { screen } from "@testing-library/react-native";

const spots = [buildSpot(CENTRAL_LISBON)];

it.each([
  ["is denied", { permission: "denied" }],
  ["is approximate", { accuracyMeters: 2000 }],
  ["fails", { locationOutcome: "failure" }],
  ["never settles", { locationOutcome: "pending" }],
] as const)("proposes no spot when location %s", async (_description, options) => {
  await renderMapApp("/map", { spots, ...options });

  await pressButton("Start session");
  await advanceTime(10_000);

  expect(screen.getByRole("button", { name: "Spot: No spot" })).toBeOnTheScreen();
});

it("does not prompt for location", async () => {
  const { services } = await renderMapApp("/map", { spots, permission: "undetermined" });

  await pressButton("Start session");

  expect(services.permissions.promptedNames).toEqual([]);
});
