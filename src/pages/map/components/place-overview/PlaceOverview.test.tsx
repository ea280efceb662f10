import { buildSpot } from "@test/builders/records";
import { RIVERSIDE_GARDEN } from "@test/fakes/FakePlacesApi";
import { flushUpdates, pressButton, pressControl } from "@test/render-app";
import { renderMapApp } from "@test/render-map";
import type { DeviceOptions } from "@test/test-device";
import { fireEvent, screen } from "@testing-library/react-native";
import times from "lodash/times";
import { countSpots, listSpots } from "@/lib/database/repositories/spot-repository";

const TEN_SPOTS = times(10, () => buildSpot({ lat: 41, lng: -8 }));

const openGardenSheet = async (options?: DeviceOptions) => {
  const device = await renderMapApp("/map?nearby=1", options);
  await pressButton("Riverside Garden, Garden");
  return device;
};

it("gives the distance and the direction", async () => {
  await openGardenSheet();

  expect(screen.getByText("Garden · 720 m north-east")).toBeOnTheScreen();
});

it.each([
  ["Riverside Garden, Garden", "Position is approximate"],
  ["Chapel Green, Park", "© OpenStreetMap contributors"],
  ["Signal Point, Viewpoint", "GeoNames, CC BY 4.0"],
])("credits the source of %s", async (pinLabel, expectedCredit) => {
  await renderMapApp("/map?nearby=1");

  await pressButton(pinLabel);

  expect(screen.getByText(expectedCredit)).toBeOnTheScreen();
});

it("saves the place as a spot", async () => {
  const { store } = await openGardenSheet();

  await pressButton("Save this place");

  expect(await store.read(listSpots)).toMatchObject([
    { name: "Riverside Garden", type: "garden", externalPlaceId: "p_81" },
  ]);
});

it("saves one spot for a double tap", async () => {
  const { store } = await openGardenSheet();
  const saveButton = screen.getByRole("button", { name: "Save this place" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await store.read(countSpots)).toBe(1);
});

it("shortens a name that is too long for a spot", async () => {
  const { api, store } = await renderMapApp("/map");
  api.nearbyPlaces = [{ ...RIVERSIDE_GARDEN, name: "x".repeat(255) }];
  await pressControl("checkbox", "Nearby");
  await pressButton(/x, Garden/);

  await pressButton("Save this place");

  expect(await store.read(listSpots)).toMatchObject([{ name: `${"x".repeat(59)}…` }]);
});

it("starts a session at the place", async () => {
  await openGardenSheet();

  await pressButton("Start a session here");

  expect(await screen.findByRole("button", { name: "Spot: Riverside Garden" })).toBeOnTheScreen();
});

it("saves the place after a purchase at the free limit", async () => {
  await openGardenSheet({ spots: TEN_SPOTS });
  await pressButton("Save this place");

  await pressButton("Get Premium");

  expect(await screen.findByText("Saved to your spots")).toBeOnTheScreen();
});

it("starts the session without a spot when the paywall is declined", async () => {
  await openGardenSheet({ spots: TEN_SPOTS });
  await pressButton("Start a session here");

  await pressButton("Close");

  expect(await screen.findByRole("button", { name: "Spot: No spot" })).toBeOnTheScreen();
});
