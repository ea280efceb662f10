import { addFromLibrary, buildSessionWithPhotos, SESSION_URL } from "@test/photo-screens";
import { pressControl, renderApp } from "@test/render-app";
import { listSessions } from "@test/test-store";
import { screen } from "@testing-library/react-native";
import type { LocalPhoto } from "@/domain/records/photo";

const renderGallery = (photos: Partial<LocalPhoto>[]) =>
  renderApp(SESSION_URL, { ...buildSessionWithPhotos(photos), isOnline: false });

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
