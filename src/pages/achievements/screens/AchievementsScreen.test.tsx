import { buildSessionOn, buildSessionsOn } from "@test/builders/practice";
import { buildSession } from "@test/builders/records";
import { pressButton, relaunchApp, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { deleteSession } from "@/lib/database/repositories/session-repository";

it("tells a new user how to earn the first badge", async () => {
  await renderApp("/achievements");

  expect(screen.getByText("Your first saved session earns one.")).toBeOnTheScreen();
});

it("shows a locked badge's condition and progress", async () => {
  await renderApp("/achievements", { sessions: buildSessionsOn(["2027-05-01", "2027-05-02"]) });

  expect(screen.getByLabelText("Full week, locked. 7-day streak. 2 of 7")).toBeOnTheScreen();
});

it("shows when a badge was earned", async () => {
  await renderApp("/achievements", { sessions: [buildSessionOn("2027-06-12")] });

  await pressButton(/^First mark, earned/);

  expect(screen.getByText("Earned 12 Jun 2027")).toBeOnTheScreen();
});

it("keeps a badge after the session that earned it is deleted", async () => {
  const session = buildSession();
  const device = await renderApp("/achievements", { sessions: [session] });
  await screen.findByText("1 of 27 earned");

  await device.store.write((db) => deleteSession(db, session.id));
  await relaunchApp(device, "/achievements");

  expect(screen.getByText("1 of 27 earned")).toBeOnTheScreen();
});
