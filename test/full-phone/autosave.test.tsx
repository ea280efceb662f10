import { advanceTime, fillField, pressButton } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { ENDED_TIMER, renderWithRecords, setDiskFull, WRITE_FAILURE_MESSAGE } from "./fixture";

// Each failed write logs a warning.
beforeAll(() => jest.spyOn(console, "warn").mockImplementation());

describe("a session form whose autosave has failed", () => {
  const typeNotesOnFullDisk = async () => {
    const device = await renderWithRecords("/", { drafts: [ENDED_TIMER] });
    await screen.findByLabelText("Notes");
    setDiskFull(device, true);
    await fillField("Notes", "Windy");
    return device;
  };

  it("reports the failure", async () => {
    await typeNotesOnFullDisk();

    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it("does not repeat the report at each keystroke", async () => {
    await typeNotesOnFullDisk();
    await advanceTime(5000);

    await fillField("Notes", "Windy day");

    expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });

  it("asks before it closes", async () => {
    await typeNotesOnFullDisk();

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("closes without asking after a later autosave succeeds", async () => {
    setDiskFull(await typeNotesOnFullDisk(), false);
    await fillField("Title", "Red hull");

    await pressButton("Close");

    expect(screen.getByText("Session not saved yet")).toBeOnTheScreen();
  });

  it("shows the summary without asking after a save succeeds", async () => {
    setDiskFull(await typeNotesOnFullDisk(), false);

    await pressButton("Save session");

    expect(await screen.findByText("Session saved")).toBeOnTheScreen();
  });

  it("asks only once when the session is discarded", async () => {
    setDiskFull(await typeNotesOnFullDisk(), false);

    await pressButton("Discard session");
    await pressButton("Discard");

    expect(screen.getByRole("button", { name: "Start session" })).toBeOnTheScreen();
  });

  it("stores its text when it returns to the timer", async () => {
    setDiskFull(await typeNotesOnFullDisk(), false);

    await pressButton("Not finished? Back to the timer");
    await pressButton("End session");

    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Windy");
  });
});
