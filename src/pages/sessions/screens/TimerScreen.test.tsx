import { buildDraft, buildSpot } from "@test/builders/records";
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from "@test/render-app";
import { readSessions, saveNewSession, setDeviceTime } from "@test/session-steps";
import { fireEvent, screen } from "@testing-library/react-native";

const spot = buildSpot({ name: "Harbour wall" });

it("starts one session on a double tap", async () => {
  await renderApp("/");
  const startButton = await screen.findByRole("button", { name: "Start session" });

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await flushUpdates();
  await pressButton("Minimise");

  expect(screen.getByRole("button", { name: /Session running/ })).toBeOnTheScreen();
});

it("keeps counting through a kill", async () => {
  const device = await renderApp("/");
  await pressButton("Start session");

  await relaunchApp(device);
  await setDeviceTime("11:07:05");

  expect(screen.getByRole("timer")).toHaveTextContent("1:07:05");
});

it("reopens after a kill", async () => {
  const device = await renderApp("/");
  await pressButton("Start session");

  await relaunchApp(device);

  expect(await screen.findByRole("button", { name: "End session" })).toBeOnTheScreen();
});

it("stays in the bar when a deep link launches the app", async () => {
  const device = await renderApp("/");
  await pressButton("Start session");

  await relaunchApp(device, "/challenges");

  expect(await screen.findByRole("button", { name: /Session running/ })).toBeOnTheScreen();
});

it("discards a session under a minute after a prompt", async () => {
  const device = await renderApp("/");
  await pressButton("Start session");

  await pressButton("End session");
  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: "Start session" })).toBeOnTheScreen();
  expect(await readSessions(device)).toEqual([]);
});

it("keeps a session under a minute running when the prompt is declined", async () => {
  await renderApp("/");
  await pressButton("Start session");

  await pressButton("End session");
  await pressButton("Keep going");
  await setDeviceTime("10:05");

  expect(screen.getByRole("timer")).toHaveTextContent("05:00");
});

it("discards a running session after a confirmation", async () => {
  await renderApp("/timer", { drafts: [buildDraft()] });

  await pressButton("Discard session");
  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: "Start session" })).toBeOnTheScreen();
});

it("saves the detected spot with the session", async () => {
  const device = await renderApp("/", { spots: [spot] });
  device.services.location.setPosition(spot);

  await pressButton("Start session");
  await setDeviceTime("10:25");
  await pressButton("End session");
  await saveNewSession();

  expect(await readSessions(device)).toMatchObject([{ spotId: spot.id, lat: 38.7, lng: -9.15 }]);
});

it("keeps the user's choice of no spot when the position arrives later", async () => {
  const { services } = await renderApp("/", { spots: [spot] });
  services.location.getCurrentPosition = () =>
    new Promise((resolve) => setTimeout(() => resolve({ ...spot, accuracyMeters: 10 }), 5000));
  await pressButton("Start session");

  await pressButton("Spot: No spot");
  await pressControl("radio", "No spot");
  await advanceTime(6000);

  expect(screen.getByRole("button", { name: "Spot: No spot" })).toBeOnTheScreen();
});

it("returns from the form to a paused timer", async () => {
  await renderApp("/timer", { drafts: [buildDraft()] });
  await pressButton("End session");
  await setDeviceTime("10:05");

  await pressButton("Not finished? Back to the timer");

  expect(await screen.findByRole("button", { name: "Resume" })).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("30:00");
});
