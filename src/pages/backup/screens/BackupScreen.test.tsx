import { buildPhoto, buildSession } from "@test/builders/records";
import { advanceTime, launchApp, pressButton, relaunchApp, renderApp } from "@test/render-app";
import { createSignedInDevice, TEST_EMAIL } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";

const ALL_RETRIES_MS = 13 * 60_000;

const session = buildSession({ title: "Low tide" });
const records = { sessions: [session], photos: [buildPhoto({ sessionId: session.id })] };

const findHeading = (name: string) => screen.findByRole("heading", { name });

/** Launches the screen with a server that syncs records and answers 503 to uploads. */
const launchWithFailingUploads = async () => {
  const device = await createSignedInDevice(records);
  const workingFetch = device.services.fetch;
  const fetchSpy = jest
    .spyOn(device.services, "fetch")
    .mockImplementation(async (input, init) =>
      input instanceof Request && input.url.includes("/photos")
        ? new Response(null, { status: 503 })
        : workingFetch(input, init),
    );
  await launchApp(device, "/backup");
  return { repairServer: () => fetchSpy.mockRestore() };
};

it("shows when everything was last backed up", async () => {
  await renderApp("/backup", records);

  await advanceTime(1000);

  expect(await findHeading("Backed up")).toBeOnTheScreen();
  expect(await screen.findByText("Last full backup today, 10:00")).toBeOnTheScreen();
});

it("dates a backup from an earlier day", async () => {
  const device = await renderApp("/backup");
  act(() => device.services.connectivity.setOnline(false));
  jest.setSystemTime(new Date("2027-06-15T09:00:00.000Z"));

  await relaunchApp(device, "/backup");

  expect(await screen.findByText("Last full backup 12 Jun 2027, 10:00")).toBeOnTheScreen();
});

it("lists the photos that are waiting while offline", async () => {
  await renderApp("/backup", { ...records, isOnline: false });

  expect(await screen.findByText("Low tide")).toBeOnTheScreen();
  expect(screen.getByText("0 of 1 photo backed up")).toBeOnTheScreen();
});

it("disables Back up now while offline, and says why", async () => {
  await renderApp("/backup", { isOnline: false });

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Back up now" })).toBeDisabled();
});

it("backs up by itself after reconnecting", async () => {
  const { services } = await renderApp("/backup", { ...records, isOnline: false });

  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText("1 of 1 photo backed up")).toBeOnTheScreen();
});

it("shows no upload progress under the heading of a restore", async () => {
  const device = await createSignedInDevice(records);
  device.api.latencyMs = 5000;

  await launchApp(device, "/backup");

  expect(await findHeading("Restoring")).toBeOnTheScreen();
  expect(screen.queryByText(/of 1 photo backed up/)).not.toBeOnTheScreen();
});

it("says that the server is not answering", async () => {
  const device = await createSignedInDevice(records);
  device.api.isUnavailable = true;

  await launchApp(device, "/backup");

  expect(await screen.findByText("Pochade's server is not answering")).toBeOnTheScreen();
});

it("shows why an upload failed and when it is tried again", async () => {
  await launchWithFailingUploads();

  await advanceTime(31_000);

  expect(await screen.findByText("The server had a problem. Next try at 10:02.")).toBeOnTheScreen();
});

it.each(["failed – tap to retry", "Back up now"])(
  "uploads a failed photo after a tap on '%s'",
  async (buttonName) => {
    const { repairServer } = await launchWithFailingUploads();
    await advanceTime(ALL_RETRIES_MS);
    repairServer();

    await pressButton(buttonName);

    expect(await findHeading("Backed up")).toBeOnTheScreen();
  },
);

it("names a rejected record and gives the server's reason", async () => {
  const device = await createSignedInDevice(records);
  device.api.getAccount(TEST_EMAIL).rejectionReasons.set(session.id, "notes: is too long");

  await launchApp(device, "/backup");

  expect(await screen.findByText("Session · Low tide")).toBeOnTheScreen();
  expect(screen.getByText("notes: is too long")).toBeOnTheScreen();
});
