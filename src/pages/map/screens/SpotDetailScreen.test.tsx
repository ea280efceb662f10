import { buildSession, buildSpot } from "@test/builders/records";
import { fillField, launchApp, pressButton } from "@test/render-app";
import { panMap, renderMapApp } from "@test/render-map";
import { createSignedInDevice } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";
import { countSpots, findSpot, listSpots } from "@/lib/database/repositories/spot-repository";

const SPOT = buildSpot();
const SPOT_URL = `/spots/${SPOT.id}`;
const SESSIONS = [
  buildSession({
    title: "First try",
    spotId: SPOT.id,
    startedAt: "2026-10-14T08:00:00.000Z",
    durationMin: 100,
  }),
  buildSession({
    title: "Low tide",
    spotId: SPOT.id,
    startedAt: "2027-06-11T08:00:00.000Z",
    durationMin: 85,
  }),
];

it("shows a free user the timeline, latest first", async () => {
  await renderMapApp(SPOT_URL, {
    spots: [SPOT],
    sessions: [...SESSIONS, buildSession({ title: "Elsewhere" })],
  });

  const titles = screen
    .getAllByText(/First try|Low tide|Elsewhere/)
    .map((text) => text.props.children);

  expect(titles).toEqual(["Low tide", "First try"]);
});

it("totals the time spent there", async () => {
  await renderMapApp(SPOT_URL, { spots: [SPOT], sessions: SESSIONS });

  expect(screen.getByText("3 h")).toBeOnTheScreen();
});

it("gives the month and year of a last visit in an earlier year", async () => {
  await renderMapApp(SPOT_URL, { spots: [SPOT], sessions: SESSIONS.slice(0, 1) });

  expect(screen.getByText("Oct 2026")).toBeOnTheScreen();
});

describe("with long notes", () => {
  const spots = [{ ...SPOT, notes: `${"Shade until eleven. ".repeat(10)}Bring water.` }];

  it("hides their end", async () => {
    await renderMapApp(SPOT_URL, { spots });

    expect(screen.getByText(/Shade until eleven/)).not.toHaveTextContent(/Bring water/);
  });

  it("shows their end on request", async () => {
    await renderMapApp(SPOT_URL, { spots });

    await pressButton("Read more");

    expect(screen.getByText(/Bring water/)).toBeOnTheScreen();
  });
});

it("explains a timeline without visits", async () => {
  await renderMapApp(SPOT_URL, { spots: [SPOT] });

  expect(screen.getByText("No visits yet")).toBeOnTheScreen();
});

it("shows the not-found state for an unknown spot", async () => {
  await renderMapApp(SPOT_URL);

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});

it("shows an edited name", async () => {
  await renderMapApp(SPOT_URL, { spots: [SPOT] });
  await pressButton("More options");
  await pressButton("Edit spot");
  await fillField("Name", "Old quay");

  await pressButton("Save spot");

  expect(await screen.findByRole("heading", { name: "Old quay" })).toBeOnTheScreen();
});

it("saves a moved pin", async () => {
  const device = await renderMapApp(`${SPOT_URL}/edit`, { spots: [SPOT] });
  await pressButton(/Move the pin/);
  await panMap(device, { lat: 38.701, lng: -9.151 });
  await pressButton("Use this position");

  await pressButton("Save spot");

  expect(await device.store.read(listSpots)).toMatchObject([{ lat: 38.701, lng: -9.151 }]);
});

it("shows the spot on the map", async () => {
  const { services } = await renderMapApp("/map", { spots: [{ ...SPOT, lat: 41.14, lng: -8.61 }] });
  await pressButton("My spots");
  await pressButton(/Harbour wall/);
  await pressButton("More options");

  await pressButton("Show on my map");

  await screen.findByRole("button", { name: "View spot" });
  expect(services.map.cameraMoves.at(-1)?.center).toEqual({ lat: 41.14, lng: -8.61 });
});

it("keeps the spot when its deletion is cancelled", async () => {
  const { store } = await renderMapApp(SPOT_URL, { spots: [SPOT] });
  await pressButton("More options");
  await pressButton("Delete spot");

  await pressButton("Cancel");

  expect(await store.read(countSpots)).toBe(1);
});

describe("today's light", () => {
  it.each([
    ["Lisbon", { lat: 38.7, lng: -9.15 }, "Sun now: east, 42° high"],
    ["Svalbard", { lat: 78.22, lng: 15.65 }, "Midnight sun: it does not set here today."],
    ["McMurdo", { lat: -77.85, lng: 166.67 }, "Polar night: the sun does not rise here today."],
    ["Tokyo", { lat: 35.68, lng: 139.77 }, "Times are in your phone's time zone."],
  ])("describes a spot in %s", async (_name, coordinates, expectedText) => {
    await renderMapApp(SPOT_URL, { spots: [{ ...SPOT, ...coordinates }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("after Premium expires with twelve spots", () => {
  const renderAfterExpiry = async (url: string) => {
    const device = await createSignedInDevice({
      isPremium: true,
      spots: [...times(11, () => buildSpot({ name: "Other" })), SPOT],
    });
    jest.setSystemTime(new Date("2028-07-01T09:00:00.000Z"));
    await launchApp(device, url);
    return device;
  };

  it("still lists every spot", async () => {
    await renderAfterExpiry("/map");

    await pressButton("My spots");

    expect(screen.getByText("12 saved")).toBeOnTheScreen();
  });

  it("starts a session at the twelfth spot", async () => {
    await renderAfterExpiry(SPOT_URL);

    await pressButton("Start a session here");

    expect(await screen.findByRole("button", { name: "Spot: Harbour wall" })).toBeOnTheScreen();
  });

  it("edits the twelfth spot", async () => {
    const { store } = await renderAfterExpiry(`${SPOT_URL}/edit`);
    await fillField("Notes", "Windy.");

    await pressButton("Save spot");

    expect(await store.read((db) => findSpot(db, SPOT.id))).toMatchObject({ notes: "Windy." });
  });

  it("opens the paywall for a thirteenth", async () => {
    await renderAfterExpiry("/map");

    await pressButton("Add a spot");

    expect(screen.getByLabelText(/Needs Premium: Saved spots/)).toBeOnTheScreen();
  });
});
