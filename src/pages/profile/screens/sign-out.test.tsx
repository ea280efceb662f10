import { buildSpot } from "@test/builders/records";
import { advanceTime, pressButton, renderApp } from "@test/render-app";
import { signInWithCode } from "@test/sign-in";
import { TEST_EMAIL } from "@test/test-device";
import { renderWithUnreadableTable } from "@test/unreadable-table";
import { act, screen } from "@testing-library/react-native";
import { goals as goalsTable } from "@/lib/database/schema/goals";

const OTHER_EMAIL = "tomas@example.com";

const renderWithUnsyncedSpot = () =>
  renderApp("/profile", { isOnline: false, spots: [buildSpot()] });

const signOutAndReconnect = async () => {
  const device = await renderWithUnsyncedSpot();
  await pressButton("Sign out");
  await pressButton("Sign out");
  act(() => device.services.connectivity.setOnline(true));
  return device;
};

it("warns with the count of unsynced records", async () => {
  await renderWithUnsyncedSpot();

  await pressButton("Sign out");

  // The profile and the spot.
  expect(screen.getByText(/^2 items have not been backed up/)).toBeOnTheScreen();
});

it("revokes the token", async () => {
  const { api } = await renderApp("/profile");

  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(api.getAccount(TEST_EMAIL).tokens.size).toBe(0);
});

it("uploads unsynced records when the same account signs in again", async () => {
  const device = await signOutAndReconnect();

  await signInWithCode(device);
  await advanceTime(1000);

  expect(device.api.getAccount(TEST_EMAIL).getRecords().spots).toHaveLength(1);
});

it("does not upload the records to another account", async () => {
  const device = await signOutAndReconnect();

  await signInWithCode(device, OTHER_EMAIL);
  await advanceTime(1000);

  expect(device.api.getAccount(OTHER_EMAIL).getRecords().spots).toEqual([]);
});

it("does not show the profile to another account", async () => {
  const device = await signOutAndReconnect();

  await signInWithCode(device, OTHER_EMAIL);

  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("");
});

it("warns when the unsynced records cannot be counted", async () => {
  await renderWithUnreadableTable("/profile", goalsTable);

  await pressButton("Sign out");

  expect(screen.getByText(/^Pochade could not check your backup/)).toBeOnTheScreen();
});
