import { buildDraft, buildPhoto } from "@test/builders/records";
import { addFromLibrary } from "@test/photo-screens";
import { flushUpdates, pressButton, pressControl, relaunchApp } from "@test/render-app";
import { type DeviceOptions, TEST_EMAIL } from "@test/test-device";
import { fireEvent, screen } from "@testing-library/react-native";
import { listSpots } from "@/lib/database/repositories/spot-repository";
import {
  ENDED_TIMER,
  GOAL,
  PIECE,
  readStoredData,
  renderWithRecords,
  SESSION,
  SPOT,
  setDiskFull,
  WRITE_FAILURE_MESSAGE,
} from "./fixture";

/** A button's name, or another control's role and name. */
type Control = string | RegExp | Parameters<typeof pressControl>;

type ActionCase = {
  name: string;
  url: string;
  records?: DeviceOptions;
  /** Pressed once, before the disk is full. */
  setupControls?: Control[];
  controls: Control[];
  expectedData: object;
};

const ON_TIMER = { url: "/timer", records: { drafts: [buildDraft()] } };
const IN_PHOTO_VIEWER = { url: `/sessions/${SESSION.id}`, setupControls: [/^Open photo/] };

const ACTION_CASES: ActionCase[] = [
  {
    name: "starting the timer",
    url: "/",
    controls: ["Start session"],
    expectedData: { drafts: [{ origin: "timer" }] },
  },
  {
    name: "pausing the timer",
    ...ON_TIMER,
    controls: ["Pause"],
    expectedData: { drafts: [{ pausedAt: expect.any(String) }] },
  },
  {
    name: "resuming the timer",
    ...ON_TIMER,
    setupControls: ["Pause"],
    controls: ["Resume"],
    expectedData: { drafts: [{ pausedAt: null }] },
  },
  {
    name: "ending the timer",
    ...ON_TIMER,
    controls: ["End session"],
    expectedData: { drafts: [{ endedAt: expect.any(String) }] },
  },
  {
    name: "choosing the timer's spot",
    ...ON_TIMER,
    controls: ["Spot: No spot", ["radio", /Harbour wall/]],
    expectedData: { drafts: [{ spotId: SPOT.id }] },
  },
  {
    name: "attaching a challenge",
    ...ON_TIMER,
    controls: ["Attach a challenge", ["tab", "Light"], /One lamp/],
    expectedData: { drafts: [{ challengeId: "one-lamp" }] },
  },
  {
    name: "discarding the timer",
    ...ON_TIMER,
    controls: ["Discard session", "Discard"],
    expectedData: { drafts: [] },
  },
  {
    name: "returning to the timer",
    url: "/drafts/timer",
    records: { drafts: [ENDED_TIMER] },
    controls: ["Not finished? Back to the timer"],
    expectedData: { drafts: [{ endedAt: null }] },
  },
  {
    name: "opening a past session's form",
    url: "/sessions",
    controls: ["Log a past session"],
    expectedData: { drafts: [{ origin: "past" }] },
  },
  {
    name: "deleting a session",
    url: `/sessions/${SESSION.id}`,
    controls: ["Delete session", "Delete"],
    expectedData: { sessions: [{ deleted: true }] },
  },
  {
    name: "changing a photo's type",
    ...IN_PHOTO_VIEWER,
    controls: [["radio", "Scene"]],
    expectedData: { photos: [{ photoType: "scene" }] },
  },
  {
    name: "unstarring a photo",
    ...IN_PHOTO_VIEWER,
    controls: ["Unstar"],
    expectedData: { photos: [{ inPortfolio: false }] },
  },
  {
    name: "deleting a photo",
    ...IN_PHOTO_VIEWER,
    controls: ["Delete photo", "Delete"],
    expectedData: { photos: [{ deleted: true }] },
  },
  {
    name: "choosing a photo for the portfolio",
    url: "/portfolio/choose",
    records: { photos: [buildPhoto({ sessionId: SESSION.id })] },
    controls: [["checkbox", "Low tide"]],
    expectedData: { photos: [{ inPortfolio: true }] },
  },
  {
    name: "adding a piece to a collection",
    url: "/portfolio",
    setupControls: [["radio", "Coast"], "Choose pieces"],
    controls: [["checkbox", "Low tide"]],
    expectedData: { photos: [{ collectionIds: [expect.any(String)] }] },
  },
  {
    name: "deleting a collection",
    url: "/portfolio",
    setupControls: [["radio", "Coast"]],
    controls: ["Edit collection", "Delete collection", "Delete"],
    expectedData: { collections: [{ deleted: true }] },
  },
  {
    name: "deleting a spot",
    url: `/spots/${SPOT.id}`,
    controls: ["More options", "Delete spot", "Delete spot"],
    expectedData: { spots: [{ deleted: true }] },
  },
  {
    name: "archiving a goal",
    url: `/goals/${GOAL.id}/edit`,
    controls: ["Archive goal"],
    expectedData: { goals: [{ archivedAt: expect.any(String) }] },
  },
  {
    name: "deleting a goal",
    url: `/goals/${GOAL.id}/edit`,
    controls: ["Delete goal", "Delete"],
    expectedData: { goals: [{ deleted: true }] },
  },
  {
    name: "changing the units",
    url: "/profile",
    controls: [/Units/, ["radio", /Imperial/]],
    expectedData: { profile: { unitSystem: "imperial" } },
  },
  {
    name: "changing the appearance",
    url: "/profile",
    controls: [/Appearance/, ["radio", "Dark"]],
    expectedData: { colorScheme: "dark" },
  },
  {
    name: "turning on the reminder",
    url: "/profile",
    setupControls: [/Daily reminder/],
    controls: [["switch", "Remind me"]],
    expectedData: { profile: { reminderTime: "19:00" } },
  },
];

const pressControls = async (controls: Control[]) => {
  for (const control of controls) {
    await (Array.isArray(control) ? pressControl(...control) : pressButton(control));
  }
};

// Each failed write logs a warning.
beforeAll(() => jest.spyOn(console, "warn").mockImplementation());

it.each(ACTION_CASES)(
  "$name reports a failed write and can be repeated",
  async ({ url, records, setupControls = [], controls, expectedData }) => {
    const device = await renderWithRecords(url, records);
    await pressControls(setupControls);

    setDiskFull(device, true);
    await pressControls(controls);
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();

    setDiskFull(device, false);
    await pressControls(controls);
    expect(await readStoredData(device)).toMatchObject(expectedData);
  },
);

it("saving a place reports a failed write and can be repeated", async () => {
  const device = await renderWithRecords("/map?nearby=1", { isOnline: true, spots: [] });
  await pressButton("Riverside Garden, Garden");

  setDiskFull(device, true);
  await pressButton("Save this place");
  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();

  setDiskFull(device, false);
  await pressButton("Save this place");
  expect(await device.store.read(listSpots)).toMatchObject([{ name: "Riverside Garden" }]);
});

it("adding a photo reports the failed write before a picker opens", async () => {
  const device = await renderWithRecords(ON_TIMER.url, ON_TIMER.records);
  setDiskFull(device, true);

  await addFromLibrary(device, [{}]);

  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(device.services.imagePicker.openedSources).toEqual([]);
});

const getGrid = () => screen.UNSAFE_root.find(({ props }) => "columns" in props);

// Jest has no layout to drag through, and the grid's displayed order is internal to its library.
it.each([
  ["portfolio", "/portfolio"],
  ["session's photos", `/sessions/${SESSION.id}/edit`],
])("a failed drag remounts the grid of the %s in the stored order", async (_name, url) => {
  const secondPiece = buildPhoto({
    sessionId: SESSION.id,
    sessionOrder: "a1",
    inPortfolio: true,
    portfolioOrder: "a1",
  });
  const device = await renderWithRecords(url, { photos: [PIECE, secondPiece] });
  const draggedGrid = getGrid();
  setDiskFull(device, true);

  fireEvent(draggedGrid, "dragEnd", { key: PIECE.id, fromIndex: 0, toIndex: 1 });
  await flushUpdates();

  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  const isRemounted = getGrid() !== draggedGrid;
  expect(isRemounted).toBe(true);
});

it("a purchase still reaches the server", async () => {
  const device = await renderWithRecords("/paywall", { isOnline: true });
  setDiskFull(device, true);

  await pressButton("Get Premium");

  expect(device.api.getAccount(TEST_EMAIL).premiumUntil).not.toBeNull();
});

it("an export reports that its backup could not be stored", async () => {
  const device = await renderWithRecords("/settings/export", { isOnline: true });
  setDiskFull(device, true);

  await pressButton("Prepare my export");

  expect(await screen.findByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
});

it("signing out still works", async () => {
  setDiskFull(await renderWithRecords("/profile"), true);

  await pressControls(["Sign out", "Sign out"]);

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
});

it("a launch with a running timer and denied notifications reports no failed write", async () => {
  const device = await renderWithRecords("/");
  device.services.permissions.setStatus("notifications", "denied");
  device.services.permissions.setAnswer("notifications", "denied");
  await relaunchApp(device);
  await pressButton("Start session");
  await flushUpdates();
  setDiskFull(device, true);

  await relaunchApp(device);
  await screen.findByRole("button", { name: "End session" });
  await flushUpdates();

  expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).not.toBeOnTheScreen();
});
