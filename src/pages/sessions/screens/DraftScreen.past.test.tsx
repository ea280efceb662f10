import { buildDraft } from "@test/builders/records";
import { advanceTime, fillField, pressButton, renderApp } from "@test/render-app";
import { readSessions, saveNewSession } from "@test/session-steps";
import type { TestDevice } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import noop from "lodash/noop";
import { findDraft } from "@/lib/database/repositories/session-draft-repository";

const openPastForm = async () => {
  const device = await renderApp("/");
  await pressButton("Log a past session");
  return device;
};

const changeDate = async (date: string) => {
  await pressButton(/09:00–10:00/);
  await fillField("Start date", date);
  await pressButton("Done");
};

const addPhotoFromMarch = async ({ services }: TestDevice) => {
  services.imagePicker.setNextResult([{ capturedAt: "2027-03-06T15:30:00.000Z" }]);
  await pressButton("Add photo");
  await pressButton(/Choose from library/);
  await advanceTime(500);
};

it("saves a past session on the chosen date", async () => {
  const device = await openPastForm();

  await changeDate("2027-06-01");
  await saveNewSession();

  expect(await readSessions(device)).toMatchObject([
    { startedAt: "2027-06-01T08:00:00.000Z", durationMin: 60 },
  ]);
});

it("leaves a running timer alone", async () => {
  await renderApp("/timer", { drafts: [buildDraft()] });
  await pressButton("Minimise");
  await pressButton("Log a past session");

  await saveNewSession();

  expect(screen.getByRole("button", { name: /Session running/ })).toBeOnTheScreen();
});

it("takes its date from a photo", async () => {
  const device = await openPastForm();

  await addPhotoFromMarch(device);

  expect(screen.getByText("6 Mar, 14:30–15:30")).toBeOnTheScreen();
});

it("keeps the user's date when a photo is added", async () => {
  const device = await openPastForm();
  await changeDate("2027-06-01");

  await addPhotoFromMarch(device);

  expect(screen.getByText("1 Jun, 09:00–10:00")).toBeOnTheScreen();
});

it("leaves no draft when it is closed untouched", async () => {
  const { store } = await openPastForm();

  await pressButton("Close");

  expect(await store.read((db) => findDraft(db, "past"))).toBeNull();
});

it("keeps its draft when it is closed while a photo is being added", async () => {
  const device = await openPastForm();
  jest.spyOn(device.services.images, "encodeJpegFile").mockReturnValue(new Promise(noop));
  await addPhotoFromMarch(device);

  await pressButton("Close");

  expect(screen.getByRole("button", { name: /Past session not saved/ })).toBeOnTheScreen();
});

it("can be continued from the bar when it is closed with changes", async () => {
  await openPastForm();
  await changeDate("2027-06-01");

  await pressButton("Close");
  await pressButton(/Past session not saved/);

  expect(await screen.findByText("1 Jun, 09:00–10:00")).toBeOnTheScreen();
});
