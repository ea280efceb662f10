import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { offsetCoordinates } from "@test/builders/coordinates";
import { buildSpot } from "@test/builders/records";
import { flushUpdates, pressButton } from "@test/render-app";
import { panMap, renderMapApp } from "@test/render-map";
import { act, screen } from "@testing-library/react-native";
import times from "lodash/times";

const SPOTS = [
  buildSpot({ name: "Reed beds", ...offsetCoordinates(CENTRAL_LISBON, 4800) }),
  buildSpot({ name: "Harbour wall", ...offsetCoordinates(CENTRAL_LISBON, 460) }),
];

it("lists the nearest spot first", async () => {
  await renderMapApp("/map", { spots: SPOTS });

  await pressButton("My spots");

  expect(screen.getAllByRole("button", { name: /Waterfront/ })[0]).toHaveTextContent(
    /Harbour wall.*460 m/,
  );
});

it("gives distances in the user's units", async () => {
  await renderMapApp("/map", { spots: SPOTS, profile: { unitSystem: "imperial" } });

  await pressButton("My spots");

  expect(screen.getByText("0.3 mi")).toBeOnTheScreen();
});

it.each([
  [false, "2 of 10 saved"],
  [true, "2 saved"],
])("with isPremium %p counts %s", async (isPremium, expectedText) => {
  await renderMapApp("/map", { spots: SPOTS, isPremium });

  await pressButton("My spots");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("omits the free limit from a count that exceeds it", async () => {
  await renderMapApp("/map", { spots: times(11, () => buildSpot()) });

  await pressButton("My spots");

  expect(screen.getByText("11 saved")).toBeOnTheScreen();
});

it("explains spots when there are none", async () => {
  await renderMapApp("/map");

  await pressButton("My spots");

  expect(screen.getByText("No spots yet")).toBeOnTheScreen();
});

it.each(["The map needs a connection", "Nearby needs a connection", "Reed beds"])(
  "replaces the map offline and shows %s",
  async (expectedText) => {
    await renderMapApp("/map", { spots: SPOTS, isOnline: false });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("returns to the same view of the map after a loss of connection", async () => {
  const device = await renderMapApp("/map");
  await panMap(device, { lat: 41.14, lng: -8.61 });
  act(() => device.services.connectivity.setOnline(false));

  act(() => device.services.connectivity.setOnline(true));
  await flushUpdates();

  expect(device.services.map.cameraMoves.at(-1)?.center).toEqual({ lat: 41.14, lng: -8.61 });
});
