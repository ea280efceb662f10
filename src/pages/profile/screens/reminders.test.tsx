import { buildDraft, buildSession } from "@test/builders/records";
import { fillField, launchApp, pressButton, pressControl, renderApp } from "@test/render-app";
import { createSignedInDevice } from "@test/test-device";

const profile = { reminderTime: "19:00" };
const buildTodaySession = () => buildSession({ startedAt: "2027-06-12T07:00:00.000Z" });

it("schedules the reminder at the chosen time", async () => {
  const { services } = await renderApp("/profile");
  await pressButton(/Daily reminder/);
  await pressControl("switch", "Remind me");

  await fillField("Reminder time", "20:30");

  expect(services.notifications.scheduled[0]?.triggerAt).toEqual(
    new Date("2027-06-12T19:30:00.000Z"),
  );
});

it("cancels the reminder when it is switched off", async () => {
  const { services } = await renderApp("/profile", { profile });
  await pressButton(/Daily reminder/);

  await pressControl("switch", "Remind me");

  expect(services.notifications.scheduled).toEqual([]);
});

it("skips a day that has a session", async () => {
  const { services } = await renderApp("/profile", { profile, sessions: [buildTodaySession()] });

  expect(services.notifications.scheduled[0]?.triggerAt).toEqual(
    new Date("2027-06-13T18:00:00.000Z"),
  );
});

it("restores today's reminder when today's session is deleted", async () => {
  const session = buildTodaySession();
  const { services } = await renderApp(`/sessions/${session.id}/edit`, {
    profile,
    sessions: [session],
  });

  await pressButton("Delete session");
  await pressButton(/^Delete/);

  expect(services.notifications.scheduled[0]?.triggerAt).toEqual(
    new Date("2027-06-12T18:00:00.000Z"),
  );
});

it("cancels every notification at sign-out", async () => {
  const { services } = await renderApp("/profile", { profile, drafts: [buildDraft()] });

  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(services.notifications.scheduled).toEqual([]);
});

it("opens system settings when notifications are denied", async () => {
  const device = await createSignedInDevice({ profile });
  device.services.permissions.setStatus("notifications", "blocked");
  await launchApp(device, "/profile");

  await pressButton(/Off – allow in system settings/);

  expect(device.services.permissions.openedSettingsNames).toEqual(["notifications"]);
});

it("schedules 'Still painting?' three hours into a running timer", async () => {
  const { services } = await renderApp("/profile", {
    drafts: [buildDraft({ startedAt: "2027-06-12T08:30:00.000Z" })],
  });

  expect(services.notifications.scheduled).toMatchObject([
    { title: "Still painting?", triggerAt: new Date("2027-06-12T11:30:00.000Z") },
  ]);
});

it("requests the notification permission when the first timer starts", async () => {
  const device = await createSignedInDevice();
  device.services.permissions.setStatus("notifications", "undetermined");
  await launchApp(device);

  await pressButton("Start session");

  expect(device.services.permissions.promptedNames).toEqual(["notifications"]);
});
