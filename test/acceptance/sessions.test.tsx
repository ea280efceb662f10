import { buildSession } from "@test/builders/records";
import { advanceTime, pressButton, pressControl, renderApp } from "@test/render-app";
import { readSessions, saveNewSession, setDeviceTime } from "@test/session-steps";
import type { SignedInDevice } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";
import { listSessionPhotos } from "@/lib/database/repositories/photo-repository";

const recordOfflineWithTwoPhotos = async () => {
  const device = await renderApp("/", { isOnline: false });
  await pressButton("Start session");
  device.services.imagePicker.setNextResult([{}, {}]);
  await pressButton("Add photo");
  await pressButton(/Choose from library/);
  await setDeviceTime("10:25");
  await pressButton("End session");
  await saveNewSession();
  return device;
};

const readUploadStates = async (device: SignedInDevice) => {
  const sessionIds = (await readSessions(device)).map(({ id }) => id);
  const photos = await device.store.read((db) => listSessionPhotos(db, sessionIds));
  return photos.map(({ uploadState }) => uploadState);
};

describe("a new account", () => {
  it("shows a new account streak 0, XP 0 and the empty state", async () => {
    await renderApp("/");

    expect(await screen.findByText("No sessions yet – start your first one")).toBeOnTheScreen();
    expect(screen.getByLabelText("0 day streak")).toBeOnTheScreen();
    expect(screen.getByText("0 / 100 XP")).toBeOnTheScreen();
  });
});

describe("a timed session", () => {
  it("lists a 25-minute watercolour session and awards 15 XP", async () => {
    await renderApp("/");

    await pressButton("Start session");
    await setDeviceTime("10:25");
    await pressButton("End session");
    await pressControl("radio", "Watercolour");
    await saveNewSession();

    expect(screen.getByText("Watercolour session")).toBeOnTheScreen();
    expect(screen.getByText("25 min")).toBeOnTheScreen();
    expect(screen.getByText("15 / 100 XP")).toBeOnTheScreen();
  });
});

describe("the streak", () => {
  const sessions = [
    buildSession({ title: "Yesterday", startedAt: "2027-06-11T08:00:00.000Z" }),
    buildSession({ title: "Today", startedAt: "2027-06-12T08:00:00.000Z" }),
  ];

  it("shows a streak of 2 for sessions yesterday and today", async () => {
    await renderApp("/", { sessions });

    expect(await screen.findByLabelText("2 day streak")).toBeOnTheScreen();
  });

  it("shows a streak of 1 after yesterday's session is deleted", async () => {
    await renderApp("/", { sessions });

    await pressButton("Friday 11 June: Yesterday");
    await pressButton("Edit session");
    await pressButton("Delete session");
    await pressButton("Delete");

    expect(await screen.findByLabelText("1 day streak")).toBeOnTheScreen();
  });
});

describe("a session recorded offline", () => {
  it("saves a session offline with its photos pending", async () => {
    const device = await recordOfflineWithTwoPhotos();

    expect(await readUploadStates(device)).toEqual(["pending", "pending"]);
  });

  it("uploads the photos within a minute of reconnecting", async () => {
    const device = await recordOfflineWithTwoPhotos();

    act(() => device.services.connectivity.setOnline(true));
    await advanceTime(60_000);

    expect(await readUploadStates(device)).toEqual(["done", "done"]);
  });
});
