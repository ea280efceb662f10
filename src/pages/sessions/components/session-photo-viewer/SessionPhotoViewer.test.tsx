import { buildSessionWithPhotos, listPhotos, SESSION_URL } from "@test/photo-screens";
import { flushUpdates, pressButton, pressControl, relaunchApp, renderApp } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import { photos as photosTable } from "@/lib/database/schema/photos";

const renderViewer = async (photos: Partial<LocalPhoto>[]) => {
  const device = await renderApp(SESSION_URL, {
    ...buildSessionWithPhotos(photos),
    isOnline: false,
  });
  await pressButton(/^Open photo/);
  return device;
};

const swipeToFirstPhoto = async () => {
  const size = Dimensions.get("window");
  fireEvent.scroll(screen.getByTestId("photo-pager"), {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
  });
  await flushUpdates();
};

describe("viewer", () => {
  it("marks the photo that was swiped to", async () => {
    const device = await renderViewer([{}, {}]);
    await swipeToFirstPhoto();

    await pressControl("radio", "Scene");

    expect(await listPhotos(device)).toMatchObject([
      { photoType: "scene" },
      { photoType: "progress" },
    ]);
  });

  it("shows the upload state of the current photo", async () => {
    await renderViewer([{ uploadState: "done" }, { uploadState: "failed" }]);

    await swipeToFirstPhoto();

    expect(screen.getByText("Backed up")).toBeOnTheScreen();
  });

  it("hides its controls on a long press", async () => {
    await renderViewer([{}]);

    fireEvent(screen.getByLabelText("Enlarge photo 1 of 1"), "longPress");
    await flushUpdates();

    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  });

  it("shares the full-size file under the session's title", async () => {
    const { services } = await renderViewer([{}]);

    await pressButton("Share");

    expect(services.sharing.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/-full\.jpg$/), fileName: "low-tide.jpg" },
    ]);
  });

  it("says that sharing needs a connection when the file is not on the phone", async () => {
    const { services } = await renderViewer([{ uploadState: "done" }]);
    await services.files.deleteDirectory("accounts");

    await pressButton("Share");

    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
  });

  it("says so when the server cannot send the full-size file", async () => {
    const device = await renderApp("/", buildSessionWithPhotos([{ uploadState: "done" }]));
    device.api.isUnavailable = true;
    await device.services.files.deleteDirectory("accounts");
    await device.store.write(async (db) => db.update(photosTable).set({ filePath: null }));
    await relaunchApp(device, SESSION_URL);

    await pressButton(/^Open photo/);

    expect(await screen.findByText(/server could not send this photo/)).toBeOnTheScreen();
  });

  it("returns to the same photo after Values", async () => {
    await renderViewer([{}, {}]);
    await swipeToFirstPhoto();
    await pressButton("Values");

    await pressButton("Close");

    expect(screen.getByRole("heading", { name: "1 of 2" })).toBeOnTheScreen();
  });

  it("warns that deleting a starred photo takes it out of the portfolio", async () => {
    await renderViewer([{ inPortfolio: true, portfolioOrder: "a0" }]);

    await pressButton("Delete photo");

    expect(screen.getByText(/and from your portfolio/)).toBeOnTheScreen();
  });

  it("keeps the photo when the deletion is cancelled", async () => {
    const device = await renderViewer([{}]);
    await pressButton("Delete photo");

    await pressButton("Cancel");

    expect(await listPhotos(device)).toHaveLength(1);
  });

  it("shows the previous photo after the last one is deleted", async () => {
    await renderViewer([{ photoType: "scene" }, { photoType: "finished" }]);
    await pressButton("Delete photo");

    await pressButton("Delete");

    expect(screen.getByRole("radio", { name: "Scene" })).toBeChecked();
  });

  it("closes when the only photo is deleted", async () => {
    const device = await renderViewer([{}]);
    await pressButton("Delete photo");

    await pressButton("Delete");

    expect(screen.queryByLabelText("Photo viewer")).toBeNull();
    expect(await listPhotos(device)).toEqual([]);
  });
});

describe("zoom viewer", () => {
  it("opens on the full-size file of the pressed photo", async () => {
    await renderViewer([{ id: "first" }, { id: "last" }]);

    await pressButton("Enlarge photo 2 of 2");

    expect(screen.getByLabelText("Viewer image")).toHaveAccessibilityValue({ text: /last-full/ });
  });

  it("returns to the photo that was swiped to", async () => {
    await renderViewer([{}, {}]);
    await pressButton("Enlarge photo 2 of 2");
    fireEvent.press(screen.getByLabelText("Swipe to previous image"));

    await pressButton("Show controls");

    expect(screen.getByRole("heading", { name: "1 of 2" })).toBeOnTheScreen();
  });
});
