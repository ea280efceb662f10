import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { offsetCoordinates } from "@test/builders/coordinates";
import { buildSession, buildSpot } from "@test/builders/records";
import { advanceTime, pressButton, pressControl } from "@test/render-app";
import { panMap, renderMapApp } from "@test/render-map";
import { screen } from "@testing-library/react-native";

const HARBOUR_WALL = buildSpot({
  notes: "Best at low tide.",
  ...offsetCoordinates(CENTRAL_LISBON, 460, 180),
});
const VISITS = [
  buildSession({ spotId: HARBOUR_WALL.id, startedAt: "2027-05-02T08:00:00.000Z" }),
  buildSession({ spotId: HARBOUR_WALL.id, startedAt: "2027-06-11T08:00:00.000Z" }),
];
const RECORDS = { spots: [HARBOUR_WALL], sessions: VISITS };

const buildNeighbor = (distanceMeters: number) =>
  buildSpot({ name: "Steps", ...offsetCoordinates(HARBOUR_WALL, distanceMeters) });

describe("camera and location", () => {
  it("centers on the user", async () => {
    const { services } = await renderMapApp("/map", RECORDS);

    expect(services.map.cameraMoves.at(-1)?.center).toEqual(CENTRAL_LISBON);
  });

  it("shows the world with neither a position nor a spot", async () => {
    const { services } = await renderMapApp("/map", { permission: "denied" });

    expect(services.map.cameraMoves.at(-1)?.zoom).toBe(1);
  });

  it("stays where the user panned when their position changes", async () => {
    const device = await renderMapApp("/map");
    await panMap(device, { lat: 41.14, lng: -8.61 });
    device.services.map.cameraMoves.length = 0;

    device.services.location.setPosition(offsetCoordinates(CENTRAL_LISBON, 900));
    await advanceTime(31_000);

    expect(device.services.map.cameraMoves).toEqual([]);
  });

  it("reads the position again when the user returns to the tab", async () => {
    const { services } = await renderMapApp("/map");
    await pressControl("tab", "Home");
    services.location.setPosition({ lat: 41.14, lng: -8.61 });

    await pressControl("tab", "Map");

    expect(services.map.cameraMoves.at(-1)?.center).toEqual({ lat: 41.14, lng: -8.61 });
  });

  it("shows the pins while the position request never settles", async () => {
    await renderMapApp("/map", { ...RECORDS, locationOutcome: "pending" });

    expect(screen.getByRole("button", { name: "Harbour wall, 2 visits" })).toBeOnTheScreen();
  });

  it("shows the position once the user enables location", async () => {
    await renderMapApp("/map", { permission: "undetermined" });

    await pressButton("Enable location for nearby places");

    expect(screen.getByLabelText("Your position")).toBeOnTheScreen();
  });

  it("opens system settings when location can no longer be requested", async () => {
    const { services } = await renderMapApp("/map", { permission: "blocked" });

    await pressButton("Enable location for nearby places");

    expect(services.permissions.openedSettingsNames).toEqual(["location"]);
  });

  it("says when the position is approximate", async () => {
    await renderMapApp("/map", { accuracyMeters: 2000 });

    expect(screen.getByText("Your position is approximate")).toBeOnTheScreen();
  });

  it("says when the position cannot be found", async () => {
    await renderMapApp("/map", { locationOutcome: "failure" });

    await pressButton("Go to my position");

    expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();
  });
});

describe("streets", () => {
  it.each(["Google Maps", "Map data ©2027 Google"])("credits %s", async (expectedText) => {
    await renderMapApp("/map");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("explains a server without a map key", async () => {
    await renderMapApp("/map", { server: { attribution: { provider: "none", copyright: "" } } });

    expect(await screen.findByText(/has no map key/)).toBeOnTheScreen();
  });

  it("loads on a retry after a failure", async () => {
    const { placesApi } = await renderMapApp("/map", { server: { attribution: null } });
    await screen.findByText("The streets could not be loaded");
    placesApi.attribution = { provider: "schematic", copyright: "Schematic map" };

    await pressButton("Try again");

    expect(await screen.findByText("Schematic map")).toBeOnTheScreen();
  });

  it("shows a notice when tiles fail while attribution succeeds", async () => {
    await renderMapApp("/map", { server: { tileStatus: 503 } });

    expect(await screen.findByText("The streets could not be loaded")).toBeOnTheScreen();
  });

  it.each([
    [200, 0],
    [503, 1],
  ])("after a retry with tile status %d shows %d notices", async (tileStatus, expectedCount) => {
    const { placesApi } = await renderMapApp("/map", { server: { tileStatus: 503 } });
    await screen.findByText("The streets could not be loaded");
    placesApi.tileStatus = tileStatus;

    await pressButton("Try again");

    expect(screen.queryAllByText("The streets could not be loaded")).toHaveLength(expectedCount);
  });
});

describe("pins", () => {
  it.each(["Waterfront · 460 m south", "Best at low tide.", "11 Jun", "Light today"])(
    "opens a spot sheet that shows %s",
    async (expectedText) => {
      await renderMapApp("/map", RECORDS);

      await pressButton("Harbour wall, 2 visits");

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("splits a cluster when it is pressed", async () => {
    await renderMapApp("/map", { spots: [HARBOUR_WALL, buildNeighbor(100)] });

    await pressButton("2 spots");

    expect(screen.getByRole("button", { name: "Steps, No visits yet" })).toBeOnTheScreen();
  });

  it("offers a choice between spots that no zoom separates", async () => {
    await renderMapApp("/map", { spots: [HARBOUR_WALL, buildNeighbor(0)] });

    await pressButton("2 spots");
    await pressButton(/Harbour wall/);

    expect(screen.getByRole("heading", { name: "Harbour wall" })).toBeOnTheScreen();
  });

  it("centers on a cluster that no zoom separates", async () => {
    const { services } = await renderMapApp("/map", { spots: [HARBOUR_WALL, buildNeighbor(0)] });

    await pressButton("2 spots");

    expect(services.map.cameraMoves.at(-1)?.center.lat).toBeCloseTo(38.7066, 4);
  });

  it("closes the sheet of a spot that was deleted", async () => {
    await renderMapApp("/map", RECORDS);
    await pressButton("Harbour wall, 2 visits");
    await pressButton("View spot");

    await pressButton("More options");
    await pressButton("Delete spot");
    await pressButton("Delete spot");

    expect(await screen.findByRole("button", { name: "Start session" })).toBeOnTheScreen();
  });
});
