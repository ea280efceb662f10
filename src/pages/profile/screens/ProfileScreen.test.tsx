import { buildSession } from "@test/builders/records";
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from "@test/render-app";
import { TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";

it("shows the practised time in whole hours", async () => {
  await renderApp("/profile", {
    sessions: [buildSession({ durationMin: 100 }), buildSession({ durationMin: 55 })],
  });

  expect(await screen.findByText("2 h")).toBeOnTheScreen();
});

it("shows an edited name", async () => {
  await renderApp("/profile");
  await pressButton("Edit profile");
  await fillField("Your name", "Mara Silva");

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Mara Silva" })).toBeOnTheScreen();
});

it("asks before discarding an edit", async () => {
  await renderApp("/settings/profile");
  await pressControl("checkbox", "Ink");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("syncs the unit system", async () => {
  const { api } = await renderApp("/profile");
  await pressButton(/Units/);

  await pressControl("radio", /Imperial/);
  await advanceTime(1000);

  expect(api.getAccount(TEST_EMAIL).getUser().profile?.unitSystem).toBe("imperial");
});

it("keeps the dark appearance after a relaunch", async () => {
  const device = await renderApp("/profile");
  await pressButton(/Appearance/);
  await pressControl("radio", "Dark");

  await relaunchApp(device, "/profile");

  expect(await screen.findByRole("heading", { name: "Mara" })).toHaveStyle({ color: "#F3F0E8" });
});

it("shows when the subscription ends", async () => {
  await renderApp("/profile", { isPremium: true });

  expect(await screen.findByText("Until 12 Jun 2028")).toBeOnTheScreen();
});

it("shows a subscription that the server reports as expired", async () => {
  const device = await renderApp("/profile", { isPremium: true });
  device.api.setPremiumUntil(TEST_EMAIL, "2027-06-01T12:00:00.000Z");

  await relaunchApp(device, "/profile");

  expect(await screen.findByText("Premium ended on 1 Jun 2027")).toBeOnTheScreen();
});

describe("changing the password", () => {
  const changePassword = async () => {
    const device = await renderApp("/settings/password");
    await fillField("New password", "yellow ochre");
    await pressButton("Send me a code");
    await fillField("6-digit code", device.api.getLatestCode(TEST_EMAIL));
    return device;
  };

  it("sets it on the server", async () => {
    const { api } = await changePassword();

    expect(api.getAccount(TEST_EMAIL).password).toBe("yellow ochre");
  });

  it("keeps this device signed in", async () => {
    const device = await changePassword();

    await relaunchApp(device, "/profile");
    await advanceTime(1000);

    expect(screen.getByRole("heading", { name: "Mara" })).toBeOnTheScreen();
  });
});
