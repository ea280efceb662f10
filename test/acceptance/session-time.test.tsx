import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { buildSpot } from "@test/builders/records";
import { advanceTime, fillField, pressButton, relaunchApp, renderApp } from "@test/render-app";
import { saveNewSession, setDeviceTime } from "@test/session-steps";
import { screen } from "@testing-library/react-native";

const relaunchPausedSession = async () => {
  const device = await renderApp("/");
  await pressButton("Start session");
  await setDeviceTime("10:10");
  await pressButton("Pause");
  await relaunchApp(device);
  await setDeviceTime("10:40");
};

describe("a session that is paused at 10:10 and killed", () => {
  it("reopens paused at 10 minutes", async () => {
    await relaunchPausedSession();

    expect(screen.getByRole("timer")).toHaveTextContent("10:00");
    expect(screen.getByText("Paused at 10:10")).toBeOnTheScreen();
  });

  it("saves 25 minutes and 15 XP when resumed at 10:40 and ended at 10:55", async () => {
    await relaunchPausedSession();

    await pressButton("Resume");
    await setDeviceTime("10:55");
    await pressButton("End session");
    await saveNewSession();

    expect(screen.getByText("25 min")).toBeOnTheScreen();
    expect(screen.getByText("15 / 100 XP")).toBeOnTheScreen();
  });
});

describe("a session from Sunday 23:50 to Monday 00:20", () => {
  beforeEach(async () => {
    await renderApp("/");
    await setDeviceTime("23:50", "2027-06-13");
    await pressButton("Start session");
    await setDeviceTime("00:20:01", "2027-06-14");
    await pressButton("End session");
    await saveNewSession();
  });

  it("counts 30 minutes on Sunday", async () => {
    await pressButton("See all");

    expect(await screen.findByText("Oil · 30 min · No spot")).toBeOnTheScreen();
    expect(screen.getByText("Sun 13")).toBeOnTheScreen();
  });

  it("leaves the new week empty", async () => {
    expect(await screen.findByLabelText("Monday 14 June: no session")).toBeOnTheScreen();
  });
});

describe("a session during which the clock moves back an hour", () => {
  beforeEach(async () => {
    await renderApp("/");
    await pressButton("Start session");
    await setDeviceTime("09:25");
  });

  it("shows no negative time", () => {
    expect(screen.getByRole("timer")).toHaveTextContent("00:00");
  });

  it("asks for corrected times and does not offer to discard", async () => {
    await pressButton("End session");

    expect(
      await screen.findByText("The end is before the start. Please correct the times."),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Discard" })).not.toBeOnTheScreen();
  });

  it("saves once the start is corrected", async () => {
    await pressButton("End session");

    await fillField("Start time", "09:00");
    await pressButton("Done");
    await saveNewSession();

    expect(screen.getByText("25 min")).toBeOnTheScreen();
  });
});

describe("a session whose position request never settles", () => {
  beforeEach(async () => {
    const { services } = await renderApp("/", { spots: [buildSpot(CENTRAL_LISBON)] });
    services.location.setOutcome("pending");
    await pressButton("Start session");
  });

  it("starts its timer at once", async () => {
    await advanceTime(2500);

    expect(screen.getByRole("timer")).toHaveTextContent("00:02");
  });

  it("has no spot after the timeout", async () => {
    await advanceTime(30_000);

    expect(screen.getByRole("button", { name: "Spot: No spot" })).toBeOnTheScreen();
  });
});
