import { addFromLibrary, buildTimerWithPhotos, listPhotos } from "@test/photo-screens";
import { pressButton, relaunchApp, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";

const NOT_AN_IMAGE = new Uint8Array([1, 2, 3]);

const renderTimer = (photoCount = 0, isPremium = false) =>
  renderApp("/timer", { ...buildTimerWithPhotos(times(photoCount, () => ({}))), isPremium });

const openCamera = async () => {
  await pressButton("Add photo");
  await pressButton(/Take a photo/);
};

const createPendingPromise = () => new Promise<never>(() => {});

describe("adding", () => {
  it("labels a camera photo with its minute in the session", async () => {
    const { services } = await renderTimer();
    services.imagePicker.setNextResult([{}]);

    await openCamera();

    expect(screen.getByRole("button", { name: "Photo 1 of 1, at 30 min" })).toBeOnTheScreen();
  });

  it("shows progress instead of the button, also in the form that follows the timer", async () => {
    const device = await renderTimer();
    jest.spyOn(device.services.images, "encodeJpegFile").mockImplementation(createPendingPromise);
    await addFromLibrary(device, [{}, {}]);

    await pressButton("End session");

    expect(await screen.findByText("Session details")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Adding 1 of 2" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  });

  it("names an unreadable image and adds the others", async () => {
    const device = await renderTimer();

    await addFromLibrary(device, [{}, { bytes: NOT_AN_IMAGE, fileName: "scan.heic" }, {}]);

    expect(
      screen.getByText("scan.heic could not be opened as a picture, or your phone is full."),
    ).toBeOnTheScreen();
    expect(await listPhotos(device)).toHaveLength(2);
  });

  it("says which photo a full phone could not save", async () => {
    const device = await renderTimer();
    device.services.files.isDiskFull = true;

    await addFromLibrary(device, [{}]);

    expect(
      screen.getByText("Photo 1 could not be saved. Your phone may be full."),
    ).toBeOnTheScreen();
  });

  it("says so when the system picker fails", async () => {
    const { services } = await renderTimer();
    jest.spyOn(services.imagePicker, "takePhoto").mockRejectedValue(new Error("no camera"));

    await openCamera();

    expect(screen.getByText(/could not hand over the photo/)).toBeOnTheScreen();
  });
});

describe("limits", () => {
  it("takes only as many library photos as the plan has room for", async () => {
    const device = await renderTimer(1);

    await addFromLibrary(device, [{}, {}, {}, {}]);

    expect(screen.getByText("3 of 3")).toBeOnTheScreen();
  });

  it("resumes after a purchase", async () => {
    await renderTimer(3);
    await pressButton("Add photo");

    await pressButton("Get Premium");

    expect(await screen.findByText("Room for 9 photos")).toBeOnTheScreen();
  });

  it("offers no source when the paywall is closed", async () => {
    await renderTimer(3);
    await pressButton("Add photo");

    await pressButton("Close");

    expect(screen.queryByText("Choose from library")).toBeNull();
  });

  it("gives a premium user's 13th photo a message, not the paywall", async () => {
    await renderTimer(12, true);

    await pressButton("Add photo");

    expect(screen.getByText(/A session holds up to 12 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Get Premium" })).toBeNull();
  });
});

describe("camera permission", () => {
  it("leaves only the library after the camera is denied", async () => {
    const { services } = await renderTimer();
    services.permissions.setStatus("camera", "undetermined");
    services.permissions.setAnswer("camera", "denied");

    await openCamera();

    expect(services.imagePicker.openedSources).toEqual([]);
    expect(screen.queryByText("Take a photo")).toBeNull();
    expect(screen.getByText("Choose from library")).toBeOnTheScreen();
  });

  it("leads to system settings when the camera is blocked", async () => {
    const { services } = await renderTimer();
    services.permissions.setStatus("camera", "blocked");
    await pressButton("Add photo");

    await pressButton("Settings");

    expect(services.permissions.openedSettingsNames).toEqual(["camera"]);
  });
});

describe("after Android kills the app", () => {
  const renderWithPendingCameraResult = async () => {
    const device = await renderTimer();
    const { imagePicker } = device.services;
    jest.spyOn(imagePicker, "takePhoto").mockImplementation(createPendingPromise);
    await openCamera();
    imagePicker.setPendingResult([{}]);
    return device;
  };

  it("attaches the open camera's photo once", async () => {
    const device = await renderWithPendingCameraResult();

    await relaunchApp(device);
    await relaunchApp(device);

    expect(await listPhotos(device)).toHaveLength(1);
  });

  it("resumes the session with the camera's photo in it", async () => {
    const device = await renderWithPendingCameraResult();

    await relaunchApp(device);

    expect(await screen.findByRole("button", { name: /^Photo 1 of 1/ })).toBeOnTheScreen();
  });

  it("ignores a pending result that this account did not request", async () => {
    const device = await renderTimer();
    device.services.imagePicker.setPendingResult([{}]);

    await relaunchApp(device);

    expect(await listPhotos(device)).toEqual([]);
  });
});
