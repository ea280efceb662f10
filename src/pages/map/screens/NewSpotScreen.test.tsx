import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { offsetCoordinates } from "@test/builders/coordinates";
import { buildSpot } from "@test/builders/records";
import { fillField, pressButton, pressControl } from "@test/render-app";
import { panMap, renderMapApp } from "@test/render-map";
import { fireEvent, screen } from "@testing-library/react-native";
import times from "lodash/times";
import { countSpots, listSpots } from "@/lib/database/repositories/spot-repository";

const saveSpotNamed = async (name: string) => {
  await fillField("Name", name);
  await pressButton("Save spot");
};

it("saves a spot at the current position", async () => {
  const { store } = await renderMapApp("/spots/new");
  await pressControl("radio", "Urban");
  await fillField("Notes", "Shade until eleven.");

  await saveSpotNamed(" Tram stop ");

  expect(await store.read(listSpots)).toMatchObject([
    { name: "Tram stop", type: "urban", notes: "Shade until eleven.", ...CENTRAL_LISBON },
  ]);
});

it("saves a spot under a moved pin while location is denied", async () => {
  const device = await renderMapApp("/map", { permission: "denied" });
  await pressButton("Add a spot");
  await panMap(device, { lat: 41.14, lng: -8.61 });
  await pressButton("Use this position");

  await saveSpotNamed("Ribeira");

  expect(await device.store.read(listSpots)).toMatchObject([{ lat: 41.14, lng: -8.61 }]);
});

it("opens the new spot's sheet on the map", async () => {
  await renderMapApp("/map");
  await pressButton("Add a spot");
  await pressButton("Use this position");

  await saveSpotNamed("Tram stop");

  expect(await screen.findByRole("heading", { name: "Tram stop" })).toBeOnTheScreen();
});

it("refuses a pin on a map that is zoomed far out", async () => {
  await renderMapApp("/spots/new?lat=25&lng=0&zoom=1");

  expect(screen.getByRole("button", { name: "Use this position" })).toBeDisabled();
});

it("keeps the typed name while the pin is moved", async () => {
  await renderMapApp("/spots/new");
  await fillField("Name", "Tram stop");

  await pressButton(/Move the pin/);
  await pressButton("Use this position");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tram stop");
});

it("opens the pin picker when the map preview is pressed", async () => {
  await renderMapApp("/spots/new");

  fireEvent.press(screen.getByTestId("map-preview"));

  expect(await screen.findByRole("button", { name: "Use this position" })).toBeOnTheScreen();
});

it("asks for a pin instead of using an approximate position", async () => {
  await renderMapApp("/spots/new", { accuracyMeters: 2000 });

  await saveSpotNamed("Tram stop");

  expect(screen.getByRole("alert")).toHaveTextContent("Place the pin to save this spot");
});

it.each([
  ["  ", "Give this spot a name"],
  ["x".repeat(61), "Use 60 characters or fewer"],
])("refuses the name %j", async (name, expectedMessage) => {
  await renderMapApp("/spots/new");

  await saveSpotNamed(name);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("asks before discarding a typed name", async () => {
  await renderMapApp("/spots/new");
  await fillField("Name", "Tram stop");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it.each([
  ["Merge", ["Harbour wall"]],
  ["Keep both", ["Tram stop", "Harbour wall"]],
])("within 30 m of a spot, %s leaves %j", async (choice, expectedNames) => {
  const { store } = await renderMapApp("/spots/new", {
    spots: [buildSpot(offsetCoordinates(CENTRAL_LISBON, 25))],
  });
  await saveSpotNamed("Tram stop");

  await pressButton(choice);

  expect((await store.read(listSpots)).map(({ name }) => name)).toEqual(expectedNames);
});

it("names the spot that a merge kept", async () => {
  await renderMapApp("/spots/new", { spots: [buildSpot(offsetCoordinates(CENTRAL_LISBON, 25))] });
  await saveSpotNamed("Tram stop");

  await pressButton("Merge");

  expect(screen.getByText("Merged with Harbour wall")).toBeOnTheScreen();
});

describe("with ten saved spots", () => {
  const spots = times(10, () => buildSpot());

  it("opens the paywall for a free user", async () => {
    await renderMapApp("/map", { spots });

    await pressButton("Add a spot");

    expect(screen.getByLabelText(/Needs Premium: Saved spots/)).toBeOnTheScreen();
  });

  it("opens the editor after a purchase", async () => {
    await renderMapApp("/map", { spots });
    await pressButton("Add a spot");

    await pressButton("Get Premium");

    expect(await screen.findByRole("button", { name: "Use this position" })).toBeOnTheScreen();
  });

  it.each([
    [false, 10],
    [true, 11],
  ])("with isPremium %p a direct link ends with %d spots", async (isPremium, expectedCount) => {
    const { store } = await renderMapApp("/spots/new", { spots, isPremium });

    await saveSpotNamed("Tram stop");

    expect(await store.read(countSpots)).toBe(expectedCount);
  });
});
