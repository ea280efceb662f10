import { launchApp, pressButton, renderApp } from "@test/render-app";
import { createSignedInDevice } from "@test/test-device";
import { screen } from "@testing-library/react-native";

it("opens Home offline with a stored token", async () => {
  await renderApp("/", { isOnline: false });

  expect(await screen.findByText("Hello, Mara")).toBeOnTheScreen();
});

it("opens Home after a retry when the database first failed to open", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const device = await createSignedInDevice();
  jest.spyOn(device.services.databases, "openDatabase").mockRejectedValueOnce(new Error("locked"));
  await launchApp(device);

  await pressButton("Try again");

  expect(await screen.findByText("Hello, Mara")).toBeOnTheScreen();
  warn.mockRestore();
});

it("shows the error boundary when a screen throws", async () => {
  const error = jest.spyOn(console, "error").mockImplementation();
  const device = await createSignedInDevice({ profile: { reminderTime: "19:00" } });
  device.services.DateTimePicker = () => {
    throw new Error("render failed");
  };
  await launchApp(device, "/profile");

  await pressButton(/Daily reminder/);

  expect(await screen.findByText(/Your sessions and photos are safe/)).toBeOnTheScreen();
  error.mockRestore();
});

it("leads from an unknown link to Home", async () => {
  await renderApp("/no-such-screen");

  await pressButton("Go to Home");

  expect(await screen.findByText("Hello, Mara")).toBeOnTheScreen();
});
