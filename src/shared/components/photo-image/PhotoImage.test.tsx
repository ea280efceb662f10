import { buildJpeg } from "@test/builders/jpeg";
import { buildPhoto } from "@test/builders/records";
import { flushUpdates } from "@test/render-app";
import { renderInAccount } from "@test/sync/render-in-account";
import { createSignedInDevice, TEST_EMAIL } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "./PhotoImage";

/** Renders, at full size, a photo whose file is on the server. */
const renderPhoto = async (overrides: Partial<LocalPhoto>, { isOnline }: { isOnline: boolean }) => {
  const photo = buildPhoto({ id: "harbour", uploadState: "done", ...overrides });
  const device = await createSignedInDevice({ isOnline });
  const server = device.api.getAccount(TEST_EMAIL);
  server.pushChanges({ photos: [photo] });
  server.storePhotoFile(photo.id, buildJpeg());
  await renderInAccount(device, <PhotoImage photo={photo} size="full" style={{ flex: 1 }} />);
  return device.services;
};

const getImage = () => screen.UNSAFE_getByType(Image);

it("downloads a full image that is not on the device", async () => {
  await renderPhoto({}, { isOnline: true });

  expect(getImage().props.source.uri).toMatch(/harbour-full\.jpg$/);
});

it("shows the thumbnail while the full image cannot be downloaded", async () => {
  await renderPhoto({ thumbnailPath: "thumbnail.jpg" }, { isOnline: false });

  expect(getImage().props.source.uri).toBe("file:///documents/thumbnail.jpg");
});

it("says that a photo with no local file needs a connection", async () => {
  await renderPhoto({}, { isOnline: false });

  expect(screen.getByText("Not on this phone yet. Needs connection.")).toBeOnTheScreen();
});

it("does not ask for a connection when the server fails while online", async () => {
  const device = await createSignedInDevice();
  device.api.isUnavailable = true;
  const photo = buildPhoto({ uploadState: "done" });

  await renderInAccount(device, <PhotoImage photo={photo} size="full" style={{ flex: 1 }} />);

  expect(screen.getByText("Not on this phone yet. Pochade keeps trying.")).toBeOnTheScreen();
});

it("downloads the photo after reconnecting", async () => {
  const { connectivity } = await renderPhoto({}, { isOnline: false });

  act(() => connectivity.setOnline(true));
  await flushUpdates();

  expect(getImage().props.source.uri).toMatch(/harbour-full\.jpg$/);
});

it("says when another device has not uploaded the photo yet", async () => {
  await renderPhoto({ uploadState: "pending" }, { isOnline: true });

  expect(screen.getByText("Waiting for your other device to back it up")).toBeOnTheScreen();
});

it("says when the local file cannot be decoded", async () => {
  await renderPhoto({ filePath: "corrupt.jpg" }, { isOnline: false });

  act(() => getImage().props.onError({ error: "cannot decode" }));

  expect(screen.getByText("This picture could not be opened")).toBeOnTheScreen();
});
