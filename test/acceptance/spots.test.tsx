import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { offsetCoordinates } from "@test/builders/coordinates";
import { buildSession, buildSpot } from "@test/builders/records";
import { pressButton, relaunchApp, renderApp } from "@test/render-app";
import { renderMapApp } from "@test/render-map";
import { screen } from "@testing-library/react-native";

describe("check 5: auto-spot", () => {
  it.each([
    [100, "Spot: Harbour wall"],
    [200, "Spot: No spot"],
  ])("a session started %d m from a saved spot shows %s", async (distanceMeters, expectedName) => {
    await renderApp("/", { spots: [buildSpot(offsetCoordinates(CENTRAL_LISBON, distanceMeters))] });

    await pressButton("Start session");
    await screen.findByText(/Sun in the east/);

    expect(await screen.findByRole("button", { name: expectedName })).toBeOnTheScreen();
  });
});

describe("check 6: the map with location denied", () => {
  const lastSpot = buildSpot({ lat: 41.14, lng: -8.61 });
  const renderDeniedMap = () =>
    renderMapApp("/map", {
      permission: "denied",
      spots: [buildSpot({ createdAt: "2027-06-01T09:00:00.000Z" }), lastSpot],
      sessions: [buildSession({ spotId: lastSpot.id })],
    });

  it("centers on the last spot", async () => {
    const { services } = await renderDeniedMap();

    expect(services.map.cameraMoves.at(-1)?.center).toEqual({ lat: 41.14, lng: -8.61 });
  });

  it("shows the enable button", async () => {
    await renderDeniedMap();

    expect(
      screen.getByRole("button", { name: "Enable location for nearby places" }),
    ).toBeOnTheScreen();
  });

  it("disables the Nearby toggle", async () => {
    await renderDeniedMap();

    expect(screen.getByRole("checkbox", { name: "Nearby" })).toBeDisabled();
  });
});

describe("check 11: deleting a spot", () => {
  it("keeps its sessions and shows them with no spot", async () => {
    const spot = buildSpot();
    const sessions = [buildSession({ title: "Low tide", spotId: spot.id })];
    const device = await renderApp(`/spots/${spot.id}`, { spots: [spot], sessions });

    await pressButton("More options");
    await pressButton("Delete spot");
    await pressButton("Delete spot");
    await relaunchApp(device, "/sessions");

    expect(await screen.findByRole("button", { name: /Low tide/ })).toHaveTextContent(/No spot/);
  });
});
