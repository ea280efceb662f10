import { offsetCoordinates } from "@test/builders/coordinates";
import { buildSpot } from "@test/builders/records";
import { CHAPEL_GREEN, PALACE_PARK } from "@test/fakes/FakePlacesApi";
import { advanceTime, pressButton, pressControl } from "@test/render-app";
import { panMap, renderMapApp } from "@test/render-map";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import type { ComponentType, ReactNode } from "react";

// The library's mock leaves out the handle, which holds this sheet's title and filters.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  default: ({
    handleComponent: Handle,
    children,
  }: {
    handleComponent: ComponentType;
    children: ReactNode;
  }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));

const NEARBY_URL = "/map?nearby=1";

it("lists the nearest place first, with its walking time and distance", async () => {
  await renderMapApp("/map");

  await pressControl("checkbox", "Nearby");

  const [firstRow] = await screen.findAllByRole("button", { name: /min walk/ });
  expect(firstRow).toHaveTextContent(/Chapel Green.*Park · about 5 min walk.*380 m/);
});

it("removes the places when it is switched off", async () => {
  await renderMapApp(NEARBY_URL);
  await screen.findByText("3 places nearby");

  await pressControl("checkbox", "Nearby");

  expect(screen.queryByLabelText("Chapel Green, Park")).toBeNull();
});

it("gives the next golden hour", async () => {
  await renderMapApp(NEARBY_URL);

  expect(await screen.findByText("Golden hour 20:22")).toBeOnTheScreen();
});

it("filters by type", async () => {
  await renderMapApp(NEARBY_URL);

  await pressControl("radio", "Viewpoints");

  expect(await screen.findByRole("button", { name: /min walk/ })).toHaveTextContent(/Signal Point/);
});

it("hides a place within 50 m of a saved spot", async () => {
  await renderMapApp(NEARBY_URL, { spots: [buildSpot(offsetCoordinates(CHAPEL_GREEN, 45))] });

  await screen.findByText("2 places nearby");

  expect(screen.queryByText("Chapel Green")).toBeNull();
});

it("searches the area that the user panned to", async () => {
  const device = await renderMapApp(NEARBY_URL);
  await screen.findByText("3 places nearby");
  await panMap(device, PALACE_PARK);

  await pressButton("Search this area");

  expect(await screen.findByRole("button", { name: /23 km/ })).toHaveTextContent(/Palace Park/);
});

it("searches again after the user has travelled", async () => {
  const { services } = await renderMapApp(NEARBY_URL);
  await screen.findByText("3 places nearby");

  services.location.setPosition(PALACE_PARK);
  await advanceTime(30_000);

  expect(await screen.findByText("1 place nearby")).toBeOnTheScreen();
});

it("moves the map to the place whose row is pressed", async () => {
  const { services } = await renderMapApp(NEARBY_URL);

  await pressButton(/about 5 min walk/);

  expect(services.map.cameraMoves.at(-1)?.center).toEqual({
    lat: CHAPEL_GREEN.lat,
    lng: CHAPEL_GREEN.lng,
  });
});

it("marks the row of the place whose pin was pressed", async () => {
  await renderMapApp(NEARBY_URL);

  await pressButton("Signal Point, Viewpoint");
  await pressButton("Close");

  expect(screen.getByRole("button", { selected: true })).toHaveTextContent(/Signal Point/);
});

it("shows that a search is running", async () => {
  await renderMapApp(NEARBY_URL, { server: { searchOutcome: "pending" } });

  expect(screen.getByText("Looking nearby")).toBeOnTheScreen();
});

it("says when an area has no places", async () => {
  const device = await renderMapApp(NEARBY_URL);
  await screen.findByText("3 places nearby");
  await panMap(device, { lat: 38, lng: -12 });

  await pressButton("Search this area");

  expect(await screen.findByText("Nothing new within 3 km")).toBeOnTheScreen();
});

it.each(["networkError", "serverError"] as const)(
  "labels the toggle after a %s",
  async (searchOutcome) => {
    await renderMapApp(NEARBY_URL, { server: { searchOutcome } });

    expect(
      await screen.findByRole("checkbox", { name: "Nearby needs a connection" }),
    ).toBeOnTheScreen();
  },
);

it("lists the places on a retry after a failure", async () => {
  const { placesApi } = await renderMapApp(NEARBY_URL, {
    server: { searchOutcome: "networkError" },
  });
  await screen.findByText("Pochade could not be reached");
  placesApi.searchOutcome = "success";

  await pressButton("Try again");

  expect(await screen.findByText("3 places nearby")).toBeOnTheScreen();
});

it("times out a position request that never settles", async () => {
  await renderMapApp(NEARBY_URL, { locationOutcome: "pending" });

  await advanceTime(10_000);

  expect(await screen.findByText("Your position could not be found")).toBeOnTheScreen();
});

it("opens for a link after the spot list replaced it", async () => {
  await renderMapApp(NEARBY_URL);
  await pressButton("My spots");

  act(() => router.navigate(NEARBY_URL));

  expect(await screen.findByText("3 places nearby")).toBeOnTheScreen();
});

it("opens for a link while a spot's sheet is open", async () => {
  await renderMapApp("/map", { spots: [buildSpot(offsetCoordinates(CHAPEL_GREEN, 200))] });
  await pressButton("Harbour wall, No visits yet");

  act(() => router.navigate(NEARBY_URL));

  expect(await screen.findByText("3 places nearby")).toBeOnTheScreen();
});

it("stays closed for a link while location is denied", async () => {
  await renderMapApp(NEARBY_URL, { permission: "denied" });

  expect(screen.getByRole("checkbox", { name: "Nearby" })).not.toBeChecked();
});
