import {
  buildSessionWithPhotos,
  layOutFrames,
  listPhotos,
  performPan,
  SESSION_URL,
} from "@test/photo-screens";
import { launchApp, pressButton, renderApp } from "@test/render-app";
import { createSignedInDevice } from "@test/test-device";
import { fireEvent, screen } from "@testing-library/react-native";

const CROP_URL = "/photos/original/crop";
const ORIGINAL = { id: "original", width: 16, height: 12 };

/** The photo is shown at 400 x 300 points. */
const renderCrop = async () => {
  const device = await renderApp(CROP_URL, {
    ...buildSessionWithPhotos([ORIGINAL]),
    isOnline: false,
  });
  await layOutFrames();
  return device;
};

it("saves the area inside a dragged corner", async () => {
  const device = await renderCrop();
  await performPan("crop-topLeft", { translationX: 100, translationY: 150 });

  await pressButton("Save photo");

  expect(await listPhotos(device)).toMatchObject([{ width: 12, height: 6 }]);
});

it("moves a corner with a screen reader's action", async () => {
  await renderCrop();
  const corner = screen.getByRole("slider", { name: "Bottom left corner" });

  fireEvent(corner, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(corner).toHaveAccessibilityValue({ text: "5% across, 95% down" });
});

it("replaces a photo in its position, even in a session at its limit", async () => {
  const photos = [{ id: "first" }, { ...ORIGINAL, photoType: "finished" as const }, { id: "last" }];
  const device = await renderApp(SESSION_URL, {
    ...buildSessionWithPhotos(photos),
    isOnline: false,
  });
  await pressButton("Open photo 2 of 3");
  await pressButton("Crop");
  await pressButton("Rotate");

  await pressButton("Save photo");

  expect(screen.getByRole("heading", { name: "2 of 3" })).toBeOnTheScreen();
  expect(await listPhotos(device)).toMatchObject([
    { id: "first" },
    { width: 12, height: 16, photoType: "finished" },
    { id: "last" },
  ]);
});

it("has nothing to save after Reset", async () => {
  await renderCrop();
  await pressButton("Rotate");

  await pressButton("Reset");

  expect(screen.getByRole("button", { name: "Save photo" })).toBeDisabled();
});

it("asks before it discards an edit", async () => {
  await renderCrop();
  await pressButton("Rotate");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("keeps the original and the edit when the disk is full", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const device = await renderCrop();
  device.services.files.isDiskFull = true;
  await pressButton("Rotate");

  await pressButton("Save photo");

  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
  expect(screen.getByText("12 × 16 px")).toBeOnTheScreen();
  expect(await listPhotos(device)).toMatchObject([ORIGINAL]);
});

it("needs a connection when the full-size file is not on the phone", async () => {
  const device = await createSignedInDevice({
    ...buildSessionWithPhotos([{ ...ORIGINAL, uploadState: "done" }]),
    isOnline: false,
  });
  await device.services.files.deleteDirectory("accounts");

  await launchApp(device, CROP_URL);

  expect(await screen.findByText(/Needs connection/)).toBeOnTheScreen();
});

it("shows that an unknown photo does not exist", async () => {
  await renderApp(CROP_URL);

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
