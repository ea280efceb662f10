import { buildPhoto, buildSession } from "@test/builders/records";
import { advanceTime, fillField, pressButton, renderApp } from "@test/render-app";
import { readSessions } from "@test/session-steps";
import type { DeviceOptions } from "@test/test-device";
import { TEST_EMAIL } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";

const session = buildSession({ title: "Low tide" });

const openEditor = async (options: DeviceOptions = {}) => {
  const device = await renderApp("/sessions", { sessions: [session], ...options });
  await pressButton(/Low tide/);
  await pressButton("Edit session");
  return device;
};

it("shows the edit on the detail screen", async () => {
  await openEditor();

  await fillField("Title", "High tide");
  await pressButton("Save session");

  expect(await screen.findByRole("heading", { name: "High tide" })).toBeOnTheScreen();
});

it("recomputes the duration and XP from edited times", async () => {
  await openEditor();

  await pressButton(/09:00–09:30/);
  await fillField("End time", "10:40");
  await pressButton("Done");
  await pressButton("Save session");

  expect(await screen.findByText("100 min")).toBeOnTheScreen();
  expect(screen.getByText("+30")).toBeOnTheScreen();
});

it("asks before closing with changes", async () => {
  await openEditor();
  await fillField("Title", "High tide");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("High tide");
});

it("warns that starred photos leave the portfolio", async () => {
  await openEditor({
    photos: [
      buildPhoto({ sessionId: session.id, inPortfolio: true, portfolioOrder: "a0" }),
      buildPhoto({ sessionId: session.id }),
    ],
  });

  await pressButton("Delete session");

  expect(screen.getByText(/1 starred photo will leave your portfolio/)).toBeOnTheScreen();
});

it("keeps the session when the delete is cancelled", async () => {
  const device = await openEditor();

  await pressButton("Delete session");
  await pressButton("Cancel");

  expect(await readSessions(device)).toHaveLength(1);
});

it("returns to the list after a delete, without asking about changes", async () => {
  await openEditor();
  await fillField("Title", "High tide");

  await pressButton("Delete session");
  await pressButton("Delete");

  expect(await screen.findByRole("heading", { name: "Sessions" })).toBeOnTheScreen();
  expect(screen.queryByText("Low tide")).not.toBeOnTheScreen();
});

it("keeps an edit when another device deletes the session meanwhile", async () => {
  const device = await openEditor({ isOnline: false });
  await fillField("Title", "High tide");
  device.api.getAccount(TEST_EMAIL).pushChanges({
    sessions: [{ ...session, deleted: true, updatedAt: new Date().toISOString() }],
  });
  act(() => device.services.connectivity.setOnline(true));
  await advanceTime(1000);

  await pressButton("Save session");

  expect(await readSessions(device)).toMatchObject([{ title: "High tide" }]);
});
