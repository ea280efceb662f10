import { buildPhoto, buildSession } from "@test/builders/records";
import { pressButton, renderApp } from "@test/render-app";
import { TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";

const openConfirmation = async () => {
  const session = buildSession();
  const device = await renderApp("/settings/delete-account", {
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id })],
  });
  await pressButton("Delete my account");
  return device;
};

it("deletes the account on the server and signs out", async () => {
  const { api } = await openConfirmation();

  await pressButton("Delete for good");

  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  expect(api.accountsByEmail.has(TEST_EMAIL)).toBe(false);
});

it("erases the database and the photo files", async () => {
  const { services } = await openConfirmation();

  await pressButton("Delete for good");

  expect(services.databases.listDatabaseNames()).toEqual([]);
  expect(services.files.listPaths()).toEqual([]);
});

it("keeps the account when the confirmation is cancelled", async () => {
  const { api } = await openConfirmation();

  await pressButton("Cancel");

  expect(api.accountsByEmail.has(TEST_EMAIL)).toBe(true);
});

it("erases nothing when the server fails", async () => {
  const { api, services } = await openConfirmation();
  api.isUnavailable = true;

  await pressButton("Delete for good");

  expect(await screen.findByRole("alert")).toHaveTextContent(/having trouble/);
  expect(services.databases.listDatabaseNames()).toHaveLength(1);
});
