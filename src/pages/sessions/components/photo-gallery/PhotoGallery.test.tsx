import {
  addFromLibrary,
  buildSessionWithPhotos,
  listPhotos,
  SESSION_URL,
} from "@test/photo-screens";
import { flushUpdates, pressButton, pressControl, renderApp } from "@test/render-app";
import { listSessions } from "@test/test-store";
import { fireEvent, screen, within } from "@testing-library/react-native";
import type { LocalPhoto } from "@/domain/records/photo";

const renderGallery = (photos: Partial<LocalPhoto>[]) =>
  renderApp(SESSION_URL, { ...buildSessionWithPhotos(photos), isOnline: false });

const renderViewer = async (photos: Partial<LocalPhoto>[]) => {
  const device = await renderGallery(photos);
  await pressButton(/^Open photo/);
  return device;
};

describe("gallery", () => {
  it("opens on the cover", async () => {
    await renderGallery([{}, { photoType: "finished" }, { photoType: "scene" }]);

    expect(await screen.findByText("Finished · 2 / 3")).toBeOnTheScreen();
  });

  it("shows the photo of a tapped thumbnail", async () => {
    await renderGallery([{ photoType: "scene" }, {}]);

    await pressControl("radio", "Photo 1 of 2, Scene");

    expect(screen.getByText("Scene · 1 / 2")).toBeOnTheScreen();
  });

  it("adds a photo days later without changing the session", async () => {
    const device = await renderGallery([]);
    const sessionsBefore = await device.store.read(listSessions);

    await addFromLibrary(device, [{ capturedAt: "2027-06-12T08:00:00.000Z" }]);

    expect(screen.getByRole("button", { name: "Open photo 1 of 1" })).toBeOnTheScreen();
    expect(await device.store.read(listSessions)).toEqual(sessionsBefore);
  });
});

describe("viewer", () => {
  it("marks the photo that was swiped to", async () => {
    const device = await renderViewer([{}, {}]);
    fireEvent.press(screen.getByLabelText("Swipe to previous image"));

    await pressControl("radio", "Scene");

    expect(await listPhotos(device)).toMatchObject([
      { photoType: "scene" },
      { photoType: "progress" },
    ]);
  });

  it("hides its controls on a long press", async () => {
    await renderViewer([{}]);

    fireEvent(screen.getByLabelText("Viewer image"), "longPress");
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

    expect(
      within(screen.getByTestId("viewer-footer")).getByText(/Needs connection/),
    ).toBeOnTheScreen();
  });

  it("returns to the same photo after Values", async () => {
    await renderViewer([{}, {}]);
    fireEvent.press(screen.getByLabelText("Swipe to previous image"));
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
    await renderViewer([{ id: "first" }, { id: "last" }]);
    await pressButton("Delete photo");

    await pressButton("Delete");

    expect(screen.getByLabelText("Viewer image")).toHaveAccessibilityValue({ text: /first-full/ });
  });

  it("closes when the only photo is deleted", async () => {
    const device = await renderViewer([{}]);
    await pressButton("Delete photo");

    await pressButton("Delete");

    expect(screen.queryByLabelText("Viewer image")).toBeNull();
    expect(await listPhotos(device)).toEqual([]);
  });
});
